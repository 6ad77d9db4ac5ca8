import { PaywallScreen } from '@/features/subscription/PaywallScreen';
import type { ScreensOf } from '@/types/routes';
import type { CoreRoutes } from '@/types/routes/core';
import { JobTabs } from '../JobTabs';

export const coreScreens: Partial<ScreensOf<CoreRoutes>> = { JobDetail: JobTabs, Paywall: PaywallScreen };
