import type { Day } from '@/domain/calendar';
import type { PayrollState, Provider, ProviderSetup } from '@/domain/records/pay';
import type { Db } from './schema';

const UNTOUCHED: PayrollState = {
  rulesChosen: false,
  rulesConfirmed: false,
  lastFormat: 'csv',
  unfinishedFolder: null,
};

export async function getPayrollState(db: Db): Promise<PayrollState> {
  return (await db.selectFrom('payrollState').selectAll().executeTakeFirst()) ?? UNTOUCHED;
}

export async function updatePayrollState(db: Db, changes: Partial<PayrollState>): Promise<void> {
  await db
    .insertInto('payrollState')
    .values({ ...UNTOUCHED, ...changes, id: 1 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
}

export function listProviderSetups(db: Db): Promise<ProviderSetup[]> {
  return db.selectFrom('providerSetup').selectAll().execute();
}

/** Null until the user has confirmed one. */
export async function findProviderSetup(db: Db, provider: Provider): Promise<ProviderSetup | null> {
  return (await listProviderSetups(db)).find((setup) => setup.provider === provider) ?? null;
}

export async function putProviderSetup(
  db: Db,
  { provider, accountCodes, workers }: ProviderSetup,
): Promise<void> {
  await db
    .replaceInto('providerSetup')
    .values({ provider, accountCodes: JSON.stringify(accountCodes), workers: JSON.stringify(workers) })
    .execute();
}

export async function listPassedFindings(db: Db, periodStart: Day): Promise<Set<string>> {
  const passed = await db
    .selectFrom('passedFinding')
    .select('findingKey')
    .where('periodStart', '=', periodStart)
    .execute();
  return new Set(passed.map(({ findingKey }) => findingKey));
}

export async function passFindings(db: Db, periodStart: Day, keys: string[]): Promise<void> {
  await db
    .replaceInto('passedFinding')
    .values(keys.map((findingKey) => ({ periodStart, findingKey })))
    .execute();
}

export async function forgetPassedFindings(db: Db, periodStart: Day): Promise<void> {
  await db.deleteFrom('passedFinding').where('periodStart', '=', periodStart).execute();
}
