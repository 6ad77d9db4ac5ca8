import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createLock } from '@/domain/lock';
import { createDb } from './driver';
import { migrate } from './migrate';
import type { Db } from './schema';

/** How many databases would not open. Each is left as it is, and the one restored after it takes the next name. */
const DAMAGED_COUNT = 'damagedDatabases';

const countDamaged = async () => Number(await AsyncStorage.getItem(DAMAGED_COUNT));
const nameAfter = (damaged: number) => (damaged === 0 ? 'records.db' : `records-${damaged + 1}.db`);

let live: { name: string; connection: SQLiteDatabase; db: Db; hasWal: boolean } | undefined;

// The background task and a launch can both ask at once.
const opening = createLock();

export function openDatabase(): Promise<void> {
  return opening.run(async () => {
    if (live) return;
    const name = nameAfter(await countDamaged());
    const connection = await openDatabaseAsync(name);
    try {
      await connection.execAsync('PRAGMA busy_timeout = 5000');
      await migrate(connection);
      // Damage here would break the first screen, from which there is no way to the restore list.
      await connection.execAsync(`SELECT * FROM company; SELECT * FROM job LIMIT 1;
        PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON`);
      // WAL comes last, since turning it on writes to the file. A browser has none.
      const [mode] = await connection.getAllAsync<{ journal_mode: string }>('PRAGMA journal_mode = WAL', []);
      live = { name, connection, db: createDb(connection), hasWal: mode?.journal_mode === 'wal' };
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  });
}

export async function closeDatabase(): Promise<void> {
  const closing = live;
  live = undefined;
  await closing?.db.destroy();
  await closing?.connection.closeAsync();
}

export const isDatabaseOpen = () => live !== undefined;

function opened() {
  if (!live) throw new Error('The database is not open');
  return live;
}

export const database = (): Db => opened().db;

/** Inside, use only the `db` given: `database()` would wait for this transaction forever. */
export function inTransaction<Value>(work: (db: Db) => Promise<Value>): Promise<Value> {
  return database().transaction().execute(work);
}

type ConnectionWork<Value> = (connection: SQLiteDatabase) => Promise<Value>;

export async function withOwnConnection<Value>(name: string, work: ConnectionWork<Value>): Promise<Value> {
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  return work(connection).finally(() => connection.closeAsync());
}

/** Every query waits until the work is done. */
export function withLiveConnection<Value>(work: ConnectionWork<Value>): Promise<Value> {
  const { db, connection } = opened();
  return db.connection().execute(() => work(connection));
}

/** Reads the records as they stand at one instant. With WAL, shots and punches carry on meanwhile. */
export function readAtOneInstant<Value>(read: ConnectionWork<Value>): Promise<Value> {
  const { name, hasWal } = opened();
  if (!hasWal) return withLiveConnection(read);
  return withOwnConnection(name, async (reader) => {
    await reader.execAsync('PRAGMA busy_timeout = 5000; BEGIN');
    return read(reader);
  });
}

/** Goes on with a new database, once it is filled, and leaves the one that would not open untouched. */
export async function openBesideDamaged(fill: ConnectionWork<void>): Promise<void> {
  const damaged = (await countDamaged()) + 1;
  await withOwnConnection(nameAfter(damaged), fill);
  await AsyncStorage.setItem(DAMAGED_COUNT, String(damaged));
  await openDatabase();
}
