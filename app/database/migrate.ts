import { rollBack, type Connection } from './driver';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {}

async function readVersion(connection: Connection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Brings a database up to date in one transaction, so an interruption leaves it as it was. */
export async function migrate(connection: Connection, migrations = MIGRATIONS): Promise<void> {
  const version = await readVersion(connection);
  if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === migrations.length) return;
  // The same on every platform, since SQLite cannot restore into a WAL database from another page size.
  if (version === 0) await connection.execAsync('PRAGMA page_size = 4096');
  try {
    await connection.execAsync(
      `BEGIN IMMEDIATE; ${migrations.slice(version).join(';')}; PRAGMA user_version = ${migrations.length}; COMMIT`,
    );
  } catch (error) {
    await rollBack(connection);
    throw error;
  }
}
