import { BackupScreen } from '@/features/backup/BackupScreen';
import type { ScreensOf } from '@/types/routes';
import type { BackupRoutes } from '@/types/routes/backup';

export const backupScreens: ScreensOf<BackupRoutes> = { Backup: BackupScreen };
