import type { ColumnType, Generated } from 'kysely';
import type { Day } from '@/domain/calendar';
import type {
  Correction,
  PayRate,
  PayrollExport,
  PayrollState,
  PayRules,
  ProviderSetup,
  Shift,
} from '@/domain/records/pay';
import type { ColumnKinds, TableOf } from './columns';

type ShiftColumn = ColumnType<Shift | null, string | null, never>;

export interface PayrollTables {
  payRules: PayRules;
  payRate: PayRate;
  correction: Omit<Correction, 'id' | 'shiftBefore' | 'shiftAfter'> & {
    id: Generated<number>;
    shiftBefore: ShiftColumn;
    shiftAfter: ShiftColumn;
  };
  payrollState: PayrollState & { id: 1 };
  providerSetup: TableOf<ProviderSetup>;
  /** `serial` gives the order in which they were made, whatever the phone's clock said. */
  payrollExport: TableOf<PayrollExport> & { serial: Generated<number> };
  passedFinding: { periodStart: Day; findingKey: string };
}

export const payrollColumns: ColumnKinds = {
  seventhDay: 'boolean',
  shiftBefore: 'json',
  shiftAfter: 'json',
  rulesChosen: 'boolean',
  rulesConfirmed: 'boolean',
  accountCodes: 'json',
  workers: 'json',
  exportedPeople: 'json',
};
