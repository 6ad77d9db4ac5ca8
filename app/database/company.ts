import { latestWeekday } from '@/domain/calendar';
import type { Company } from '@/domain/records/company';
import { DEFAULT_RULES } from '@/domain/records/pay';
import { dayOf } from '@/domain/timeZone';
import type { Db } from './schema';

const MONDAY = 1;

/** Null until first run is finished. */
export async function findCompany(db: Db): Promise<Company | null> {
  return (await db.selectFrom('company').selectAll().executeTakeFirst()) ?? null;
}

export function getCompany(db: Db): Promise<Company> {
  return db.selectFrom('company').selectAll().executeTakeFirstOrThrow();
}

export async function createCompany(db: Db, company: Company): Promise<void> {
  const payPeriodAnchor = latestWeekday(dayOf(company.createdAt, company.timeZone), MONDAY);
  await db
    .insertInto('company')
    .values({ ...company, id: 1 })
    .execute();
  await db
    .insertInto('payRules')
    .values({ ...DEFAULT_RULES, payPeriodAnchor })
    .execute();
}

export async function updateCompany(db: Db, changes: Partial<Company>): Promise<void> {
  await db.updateTable('company').set(changes).execute();
}
