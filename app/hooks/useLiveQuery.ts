import { NavigationContext } from '@react-navigation/native';
import isEqual from 'fast-deep-equal/es6';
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
  const load = useEffectEvent(async () => query(database(), ...args));
  const watch = useEffectEvent((onChange: () => void) => watchTables(tables, onChange));

  useEffect(() => {
    let wanted = true;
    let stale = true;
    let loading = false;
    let shown: Answer<Value> | undefined;

    async function catchUp() {
      if (loading) return;
      loading = true;
      while (wanted && stale) {
        stale = false;
        const latest = await load().then(
          (value) => ({ key, value }),
          (error: unknown) => ({ key, error }),
        );
        // Most changes to a table leave most answers as they were, and drawing costs more than asking.
        if (wanted && !isEqual(latest, shown)) setAnswer((shown = latest));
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
