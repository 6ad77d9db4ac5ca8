import { MarkupScreen } from '@/features/markup/MarkupScreen';
import { SifterScreen } from '@/features/sifter/SifterScreen';
import type { ScreensOf } from '@/types/routes';
import type { ToolRoutes } from '@/types/routes/tools';

export const toolScreens: ScreensOf<ToolRoutes> = { Markup: MarkupScreen, Sifter: SifterScreen };
