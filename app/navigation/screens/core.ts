import { CrewEditScreen } from '@/features/crew/CrewEditScreen';
import { CrewScreen } from '@/features/crew/CrewScreen';
import { DailyLogScreen } from '@/features/daily-log/DailyLogScreen';
import { JobEditScreen } from '@/features/jobs/JobEditScreen';
import { CompanyEditScreen } from '@/features/settings/CompanyEditScreen';
import { PaywallScreen } from '@/features/subscription/PaywallScreen';
import type { ScreensOf } from '@/types/routes';
import type { CoreRoutes } from '@/types/routes/core';
import { JobTabs } from '../JobTabs';

export const coreScreens: ScreensOf<CoreRoutes> = {
  JobDetail: JobTabs,
  JobEdit: JobEditScreen,
  Crew: CrewScreen,
  CrewEdit: CrewEditScreen,
  DailyLog: DailyLogScreen,
  CompanyEdit: CompanyEditScreen,
  Paywall: PaywallScreen,
};
