import type { ScreensOf } from '@/types/routes';
import type { ReportRoutes } from '@/types/routes/reports';

export const reportScreens: Partial<ScreensOf<ReportRoutes>> = {};
