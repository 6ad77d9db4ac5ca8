import { useEffect, useState, type ReactNode } from 'react';
import { openDatabase } from '@/database/connection';
import { loadPersistedStores } from '@/store/createPersistedStore';
import { loadFonts } from '@/theme/fonts';

export function StartUp({ children }: { children: ReactNode }) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([loadFonts(), loadPersistedStores(), openDatabase()]).then(() => setReady(true));
  }, []);
  return ready ? children : null;
}
