import { backupDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { FolderError, type Bytes } from '@/domain/backup/folder';
import type { Damage } from '@/domain/backup/reader';
import { isPlainName, isStoredPath } from '@/domain/backup/storedPath';
import type { Day } from '@/domain/calendar';
import { dayOf } from '@/domain/timeZone';
import { announceChanges } from './changes';
import { isDatabaseOpen, openBesideDamaged, withLiveConnection, withOwnConnection } from './connection';
import type { Connection } from './driver';
import { migrate, NewerDatabaseError } from './migrate';
import { FILE_COLUMNS, listNamedFiles, readSnapshot, type NamedFile, type Snapshot } from './snapshot';

/** The records that a user would miss. */
export const COUNTED_TABLES = [
  'job',
  'photo',
  'crewMember',
  'timeEntry',
  'dailyNote',
  'punchItem',
  'changeOrder',
  'report',
  'payrollExport',
] as const;

export interface Losses {
  counts: { table: (typeof COUNTED_TABLES)[number]; count: number }[];
  jobNames: string[];
}

async function readColumn(connection: Connection, sql: string): Promise<string[]> {
  return (await connection.getAllAsync<object>(sql, [])).map((row) => String(Object.values(row)[0]));
}

/** Tables by name, and triggers by their words too, since a trigger could write a path later. */
async function describeSchema(connection: Connection): Promise<string> {
  const parts = await readColumn(
    connection,
    `SELECT type || name || iif(type = 'trigger', sql, '') FROM sqlite_master
    WHERE type <> 'index' AND NOT (type = 'table' AND name GLOB 'sqlite_*') ORDER BY type, name`,
  );
  return parts.join().replace(/[\s"]/g, '');
}

async function isOurs(incoming: Connection): Promise<boolean> {
  const ours = await withOwnConnection(':memory:', (blank) =>
    migrate(blank).then(() => describeSchema(blank)),
  );
  if ((await describeSchema(incoming)) !== ours) return false;
  for (const [table, column] of Object.entries(FILE_COLUMNS)) {
    const paths = await readColumn(incoming, `SELECT ${column} FROM ${table} WHERE ${column} IS NOT NULL`);
    if (!paths.every(isStoredPath)) return false;
  }
  // Ids become parts of paths too, as in a photo's smaller copies.
  for (const table of ['job', ...Object.keys(FILE_COLUMNS)])
    if (!(await readColumn(incoming, `SELECT id FROM ${table}`)).every(isPlainName)) return false;
  return true;
}

async function isSound(incoming: Connection): Promise<boolean> {
  if ((await readColumn(incoming, 'PRAGMA integrity_check')).join() !== 'ok') return false;
  await migrate(incoming);
  const [timeZone] = await readColumn(incoming, 'SELECT timeZone FROM company');
  const orphans = await readColumn(incoming, 'PRAGMA foreign_key_check');
  return orphans.length === 0 && Boolean(timeZone && dayOf(0, timeZone));
}

function stepsFor(incoming: SQLiteDatabase) {
  return {
    /** Comes first. It also brings sound records up to date. */
    async findDamage(): Promise<Damage['part'] | null> {
      try {
        if (!(await isSound(incoming))) return 'records';
        if (!(await isOurs(incoming))) return 'foreign';
      } catch (error) {
        if (error instanceof NewerDatabaseError) throw new FolderError('newer');
        return 'records';
      }
      // The other phone's unfinished work on its files, and its subscription, mean nothing here.
      await incoming.execAsync(`PRAGMA foreign_keys = ON;
        DELETE FROM photo WHERE state <> 'ready'; DELETE FROM deletedPhoto;
        UPDATE payrollState SET unfinishedFolder = NULL; DELETE FROM entitlement`);
      return null;
    },

    /** The live records that these lack. Null when the phone has none at all. */
    async findLosses(): Promise<Losses | null> {
      const live = (sql: string) => withLiveConnection((connection) => readColumn(connection, sql));
      if (!isDatabaseOpen() || (await live('SELECT id FROM company')).length === 0) return null;
      const losses: Losses = { counts: [], jobNames: await live('SELECT name FROM job ORDER BY id') };
      for (const table of COUNTED_TABLES) {
        const ids = `SELECT id FROM ${table} ORDER BY id`;
        const kept = new Set(await readColumn(incoming, ids));
        const isLost = (await live(ids)).map((id) => !kept.has(id));
        if (isLost.includes(true)) losses.counts.push({ table, count: isLost.filter(Boolean).length });
        if (table === 'job') losses.jobNames = losses.jobNames.filter((_, index) => isLost[index]);
      }
      return losses;
    },

    listFiles: () => listNamedFiles(incoming),

    async findPhoto(id: string) {
      const [photo] = await incoming.getAllAsync<{ jobName: string; takenOn: Day }>(
        'SELECT job.name AS jobName, takenOn FROM photo JOIN job ON job.id = jobId WHERE photo.id = ?',
        [id],
      );
      return photo;
    },

    async setPath({ table, id }: NamedFile, path: string | null): Promise<void> {
      await incoming.getAllAsync(`UPDATE ${table} SET ${FILE_COLUMNS[table]} = ? WHERE id = ?`, [path, id]);
    },

    /** SQLite's backup is one transaction on the live database, so a kill leaves the old records or the new. */
    async swapIn(setAside: (outgoing: Snapshot) => Promise<void>): Promise<void> {
      const copyInto = (destDatabase: SQLiteDatabase) =>
        backupDatabaseAsync({ sourceDatabase: incoming, destDatabase });
      if (!isDatabaseOpen()) return openBesideDamaged(copyInto);
      await withLiveConnection(async (live) => {
        const outgoing = await readSnapshot(live, Date.now());
        if (outgoing) await setAside(outgoing);
        for (const row of await live.getAllAsync<Record<string, string | number>>(
          'SELECT * FROM entitlement',
          [],
        )) {
          const values = Object.values(row);
          await incoming.getAllAsync(
            `INSERT INTO entitlement (${Object.keys(row)}) VALUES (${values.map(() => '?')})`,
            values,
          );
        }
        await copyInto(live);
      });
      announceChanges(new Set(['everything']));
    },
  };
}

export type IncomingRecords = ReturnType<typeof stepsFor>;

/** Opens a restore point's database in memory, beside the live one. It is outside input. */
export async function withIncomingRecords<Value>(
  bytes: Bytes,
  work: (incoming: IncomingRecords) => Promise<Value>,
): Promise<Value> {
  const connection = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
  return work(stepsFor(connection)).finally(() => connection.closeAsync());
}
