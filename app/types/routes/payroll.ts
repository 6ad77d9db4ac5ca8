import type { Day } from '@/domain/calendar';
import type { Provider } from '@/domain/records/pay';

export type PayrollRoutes = {
  /** With an entry, it opens on that entry's period with the entry highlighted. */
  Timesheet: { entryId?: string } | undefined;
  EntryEdit: { entryId: string };
  CrewCorrection: { day: Day; jobId?: string };
  MissedClockOut: { entryId: string };
  PayRules: undefined;
  RateEdit: { crewId: string };
  /** `day` is any day of the pay period. */
  PayrollExport: { day: Day };
  KeptExports: undefined;
  /** With a day, it also lists inactive people who have time in that pay period. */
  ProviderSetup: { provider: Provider; day?: Day };
};
