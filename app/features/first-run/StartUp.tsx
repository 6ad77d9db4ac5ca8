import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { openDatabase } from '@/database/connection';
import { loadPersistedStores } from '@/store/createPersistedStore';
import { loadFonts } from '@/theme/fonts';
import { StartUpTrouble } from './components/StartUpTrouble';

void preventAutoHideAsync();

/** Keeps the splash screen up until the database is open, or there are words for why it is not. */
export function StartUp({ children }: { children: ReactNode }) {
  const [opening, setOpening] = useState<PromiseSettledResult<void>>();
  const [tries, setTries] = useState(1);

  useEffect(() => {
    // The app works with the system's font and the default settings, so only the database can stop it.
    void Promise.allSettled([openDatabase(), loadFonts(), loadPersistedStores()]).then(([result]) =>
      setOpening(result),
    );
  }, [tries]);

  useEffect(() => {
    if (opening) hide();
  }, [opening]);

  if (opening?.status === 'rejected')
    return <StartUpTrouble error={opening.reason} onRetry={() => setTries(tries + 1)} />;
  return opening ? children : null;
}
