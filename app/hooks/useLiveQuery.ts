import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { watchTables } from '@/database/changes';
import { database } from '@/database/connection';
import type { Db, TableName } from '@/database/schema';

type Answer<Value> = { key: string; value: Value } | { key: string; error: unknown };

/**
 * Runs a query, and again whenever one of the tables changes. A covered screen catches up when it
 * shows again. The result is undefined until these arguments, which must be JSON, have an answer.
 */
export function useLiveQuery<Args extends unknown[], Value>(
  tables: readonly TableName[],
  query: (db: Db, ...args: Args) => Promise<Value>,
  ...args: NoInfer<Args>
): Value | undefined {
  const navigation = use(NavigationContext);
  const key = JSON.stringify([tables, args]);
  const [answer, setAnswer] = useState<Answer<Value>>();
  const load = useEffectEvent(() => query(database(), ...args));
  const watch = useEffectEvent((onChange: () => void) => watchTables(tables, onChange));

  useEffect(() => {
    let wanted = true;
    let stale = true;
    let loading = false;

    async function catchUp() {
      if (loading) return;
      loading = true;
      while (wanted && stale) {
        stale = false;
        try {
          const value = await load();
          if (wanted) setAnswer({ key, value });
        } catch (error) {
          if (wanted) setAnswer({ key, error });
        }
      }
      loading = false;
    }

    void catchUp();
    const stopWatchingFocus = navigation?.addListener('focus', catchUp);
    const stopWatchingTables = watch(() => {
      stale = true;
      if (navigation?.isFocused() ?? true) void catchUp();
    });
    return () => {
      wanted = false;
      stopWatchingFocus?.();
      stopWatchingTables();
    };
  }, [key, navigation]);

  if (answer?.key !== key) return undefined;
  if ('error' in answer) throw answer.error;
  return answer.value;
}
