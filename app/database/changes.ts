import type { TableName } from './schema';

/** A restore replaces all tables, so it counts as `everything`. */
export type Changed = TableName | 'everything';

/** A delete can cascade anywhere. Those that Undo makes are spelled out, to keep it from rereading every job. */
export const REACH_OF_DELETES: Partial<Record<TableName, TableName[]>> = {
  break: ['break'],
  timeEntry: ['timeEntry', 'break', 'correction'],
};

const watchers = new Set<(changed: ReadonlySet<Changed>) => void>();

export function announceChanges(changed: ReadonlySet<Changed>): void {
  for (const watcher of [...watchers]) watcher(changed);
}

export function watchTables(tables: readonly TableName[], onChange: () => void): () => void {
  const watcher = (changed: ReadonlySet<Changed>) => {
    if (changed.has('everything') || tables.some((table) => changed.has(table))) onChange();
  };
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}
