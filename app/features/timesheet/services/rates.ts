import { getCompany } from '@/database/company';
import { listRates, putRate } from '@/database/payRates';
import type { Db } from '@/database/schema';
import { rateOn } from '@/domain/payroll/schedule';
import { FROM_THE_BEGINNING } from '@/domain/records/pay';
import { dayOf } from '@/domain/timeZone';

/** Today's rate in cents. */
export async function currentRate(db: Db, crewId: string): Promise<number | null> {
  const { timeZone } = await getCompany(db);
  return rateOn(await listRates(db, crewId), dayOf(Date.now(), timeZone));
}

/** True once a person has had a rate, even one that has ended. Any change is then a dated one. */
export async function hasHadRate(db: Db, crewId: string): Promise<boolean> {
  return (await listRates(db, crewId)).length > 0;
}

/** A first rate applies from the beginning. */
export async function setFirstRate(db: Db, crewId: string, cents: number): Promise<void> {
  if (await hasHadRate(db, crewId)) throw new Error('A first rate would rewrite past pay');
  await putRate(db, { crewId, effectiveFrom: FROM_THE_BEGINNING, hourlyRate: cents });
}
