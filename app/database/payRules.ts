import type { RuleHistory } from '@/domain/payroll/schedule';
import type { PayRules } from '@/domain/records/pay';
import type { Db } from './schema';

export async function getRuleHistory(db: Db): Promise<RuleHistory> {
  const [first, ...later] = await db.selectFrom('payRules').selectAll().orderBy('effectiveFrom').execute();
  if (!first) throw new Error('There are no pay rules before first run');
  return [first, ...later];
}

/** Takes the place of any rules from the same day or a later one. */
export async function putRules(db: Db, rules: PayRules): Promise<void> {
  await db.deleteFrom('payRules').where('effectiveFrom', '>=', rules.effectiveFrom).execute();
  await db.insertInto('payRules').values(rules).execute();
}
