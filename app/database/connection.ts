import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createDb } from './driver';
import { migrate } from './migrate';
import type { Db } from './schema';

export const DATABASE_NAME = 'records.db';

let live: { connection: SQLiteDatabase; db: Db } | undefined;

export async function openDatabase(): Promise<void> {
  if (live) return;
  const connection = await openDatabaseAsync(DATABASE_NAME);
  try {
    await connection.execAsync('PRAGMA busy_timeout = 5000');
    // WAL comes after the version check, since turning it on writes to the file.
    await migrate(connection);
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
    );
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  live = { connection, db: createDb(connection) };
}

export async function closeDatabase(): Promise<void> {
  const closing = live;
  live = undefined;
  await closing?.db.destroy();
  await closing?.connection.closeAsync();
}

export function database(): Db {
  if (!live) throw new Error('The database is not open');
  return live.db;
}

/** Inside, use only the `db` given: `database()` would wait for this transaction forever. */
export function inTransaction<Value>(work: (db: Db) => Promise<Value>): Promise<Value> {
  return database().transaction().execute(work);
}
