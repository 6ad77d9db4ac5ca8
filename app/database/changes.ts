import type { TableName } from './schema';

/** A delete can cascade, and a restore replaces all tables, so both count as `everything`. */
export type Changed = TableName | 'everything';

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
