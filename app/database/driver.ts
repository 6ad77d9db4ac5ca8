import type { SQLiteBindValue } from 'expo-sqlite';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  TableNode,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type OperationNode,
} from 'kysely';
import { createLock } from '@/domain/lock';
import { announceChanges, REACH_OF_DELETES, type Changed } from './changes';
import { COLUMN_KINDS, type Db, type TableName, type Tables } from './schema';

/** The part of expo-sqlite's database that queries need. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, parameters: SQLiteBindValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
}

/** SQLite rolls back by itself on a full disk, and a second rollback's error would hide that one. */
export async function rollBack(connection: Connection): Promise<void> {
  if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
}

const tableOf = (node?: OperationNode) =>
  node && TableNode.is(node) ? (node.table.identifier.name as TableName) : undefined;

function changedBy({ query }: CompiledQuery): Changed[] {
  if (query.kind === 'DeleteQueryNode') {
    const table = tableOf(query.from.froms[0]);
    return (table && REACH_OF_DELETES[table]) ?? ['everything'];
  }
  if (query.kind !== 'InsertQueryNode' && query.kind !== 'UpdateQueryNode') return [];
  const table = tableOf(query.kind === 'InsertQueryNode' ? query.into : query.table);
  return table ? [table] : [];
}

function decodeColumns(rows: Record<string, unknown>[]): void {
  for (const name of Object.keys(rows[0] ?? {})) {
    const kind = COLUMN_KINDS[name];
    if (!kind) continue;
    for (const row of rows) {
      if (row[name] !== null)
        row[name] = kind === 'boolean' ? row[name] === 1 : JSON.parse(String(row[name]));
    }
  }
}

function createDriver(connection: Connection): Driver {
  const lock = createLock();
  let changed = new Set<Changed>();

  const queries: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery) {
      const parameters = query.parameters as SQLiteBindValue[];
      const rows = await connection.getAllAsync<Record<string, unknown>>(query.sql, parameters);
      for (const table of changedBy(query)) changed.add(table);
      decodeColumns(rows);
      return { rows: rows as Row[] };
    },
    async *streamQuery(query) {
      yield await this.executeQuery(query);
    },
  };

  return {
    init: async () => {},
    async acquireConnection() {
      await lock.acquire();
      return queries;
    },
    async releaseConnection() {
      const finished = changed;
      changed = new Set();
      lock.release();
      if (finished.size > 0) announceChanges(finished);
    },
    beginTransaction: () => connection.execAsync('BEGIN'),
    commitTransaction: () => connection.execAsync('COMMIT'),
    rollbackTransaction: () => rollBack(connection),
    destroy: () => lock.run(async () => {}),
  };
}

/** Kysely over one connection, which takes one query or transaction at a time. */
export function createDb(connection: Connection): Db {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => createDriver(connection),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}
