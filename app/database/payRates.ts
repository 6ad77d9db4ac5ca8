import type { PayRate } from '@/domain/records/pay';
import type { Db } from './schema';

/** Everyone's rates, or one person's. Each person's come earliest first. */
export function listRates(db: Db, crewId?: string): Promise<PayRate[]> {
  return db
    .selectFrom('payRate')
    .selectAll()
    .where((where) => where.and({ crewId }))
    .orderBy('crewId')
    .orderBy('effectiveFrom')
    .execute();
}

/** Takes the place of that person's rates from the same day or a later one. */
export async function putRate(db: Db, rate: PayRate): Promise<void> {
  await db
    .deleteFrom('payRate')
    .where('crewId', '=', rate.crewId)
    .where('effectiveFrom', '>=', rate.effectiveFrom)
    .execute();
  await db.insertInto('payRate').values(rate).execute();
}
