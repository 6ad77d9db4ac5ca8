import type { ScreensOf } from '@/types/routes';
import type { ToolRoutes } from '@/types/routes/tools';

export const toolScreens: Partial<ScreensOf<ToolRoutes>> = {};
