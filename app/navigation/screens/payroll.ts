import { KeptExportsScreen } from '@/features/payroll/KeptExportsScreen';
import { PayrollExportScreen } from '@/features/payroll/PayrollExportScreen';
import { ProviderSetupScreen } from '@/features/payroll/ProviderSetupScreen';
import { CrewCorrectionScreen } from '@/features/timesheet/CrewCorrectionScreen';
import { EntryEditScreen } from '@/features/timesheet/EntryEditScreen';
import { MissedClockOutScreen } from '@/features/timesheet/MissedClockOutScreen';
import { PayRulesScreen } from '@/features/timesheet/PayRulesScreen';
import { RateEditScreen } from '@/features/timesheet/RateEditScreen';
import { TimesheetScreen } from '@/features/timesheet/TimesheetScreen';
import type { ScreensOf } from '@/types/routes';
import type { PayrollRoutes } from '@/types/routes/payroll';

export const payrollScreens: ScreensOf<PayrollRoutes> = {
  Timesheet: TimesheetScreen,
  EntryEdit: EntryEditScreen,
  CrewCorrection: CrewCorrectionScreen,
  MissedClockOut: MissedClockOutScreen,
  PayRules: PayRulesScreen,
  RateEdit: RateEditScreen,
  PayrollExport: PayrollExportScreen,
  KeptExports: KeptExportsScreen,
  ProviderSetup: ProviderSetupScreen,
};
