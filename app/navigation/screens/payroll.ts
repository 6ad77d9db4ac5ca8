import type { ScreensOf } from '@/types/routes';
import type { PayrollRoutes } from '@/types/routes/payroll';

export const payrollScreens: Partial<ScreensOf<PayrollRoutes>> = {};
