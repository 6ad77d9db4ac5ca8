import type { PayRate, PayRules } from '@/domain/records/pay';
import type { ColumnKinds } from './columns';

export interface PayrollTables {
  payRules: PayRules;
  payRate: PayRate;
}

export const payrollColumns: ColumnKinds = { seventhDay: 'boolean' };
