import type { ScreensOf } from '@/types/routes';
import type { BackupRoutes } from '@/types/routes/backup';

export const backupScreens: Partial<ScreensOf<BackupRoutes>> = {};
