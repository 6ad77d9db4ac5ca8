import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchTables } from '@/database/changes';
import { openDatabase } from '@/database/connection';
import { COUNTED_TABLES } from '@/database/incoming';
import { defineBackgroundTask } from '@/device/backgroundTask';
import { watchOnline } from '@/device/network';
import { MINUTE_MS } from '@/domain/calendar';
import { loadPersistedStores } from '@/store/createPersistedStore';
import { useBackupStatus } from './backupStatus';
import { backUpIfDue, stopBackup } from './services/backUp';
import { createQuiet } from './services/steps';

/** For a phone that stays open on site past midnight, and for a drive that was only slow. */
const LOOK_AGAIN_MS = 15 * MINUTE_MS;

const USERS_TABLES = [...COUNTED_TABLES, 'company', 'break', 'payRules', 'payRate'] as const;

const scheduleBackgroundBackup = defineBackgroundTask('daily-backup', async () => {
  if (!useBackupStatus.persist.hasHydrated()) await loadPersistedStores();
  await openDatabase();
  return backUpIfDue();
});

function noteChange(): void {
  const { changed, atRiskSince } = useBackupStatus.getState();
  // A time in the future was read from a wrong clock, and would hold the reminder off.
  const since = Math.min(atRiskSince ?? Infinity, Date.now());
  if (!changed || since !== atRiskSince) useBackupStatus.setState({ changed: true, atRiskSince: since });
}

/** Backs up once a day. Between files it waits while the user moves about, shoots or punches. */
export function useAutomaticBackup(): void {
  const navigation = useNavigation();

  useEffect(() => {
    const quiet = createQuiet();
    const backUp = () => void backUpIfDue(quiet).catch(() => {});
    if (!useBackupStatus.getState().last) noteChange();
    backUp();
    // The user can forbid background work, and launches still back up then.
    scheduleBackgroundBackup().catch(() => {});

    const timer = setInterval(backUp, LOOK_AGAIN_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      quiet.disturb();
      backUp();
    });
    const watches = [
      watchOnline((online) => online && backUp()),
      watchTables(USERS_TABLES, noteChange),
      watchTables(USERS_TABLES, quiet.disturb),
      navigation.addListener('state', quiet.disturb),
    ];
    return () => {
      clearInterval(timer);
      foreground.remove();
      watches.forEach((stop) => stop());
      stopBackup();
    };
  }, [navigation]);
}
