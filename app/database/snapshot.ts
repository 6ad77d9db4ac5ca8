import type { Bytes } from '@/domain/backup/folder';
import type { Day } from '@/domain/calendar';
import { wallClockOf } from '@/domain/timeZone';
import type { Connection } from './driver';
import { readInPages } from './paging';

/** Every column that names a file in app storage. */
export const FILE_COLUMNS = {
  company: 'logoPath',
  photo: 'filePath',
  report: 'filePath',
  payrollExport: 'filePath',
} as const;

export interface NamedFile {
  table: keyof typeof FILE_COLUMNS;
  id: string;
  path: string;
}

export async function listNamedFiles(connection: Connection): Promise<NamedFile[]> {
  const byTable: NamedFile[][] = [];
  for (const [table, column] of Object.entries(FILE_COLUMNS)) {
    const columns = `'${table}' AS "table", CAST(id AS TEXT) AS id, ${column} AS path`;
    const filter = table === 'photo' ? "state = 'ready'" : `${column} IS NOT NULL`;
    byTable.push(await readInPages(connection, columns, table, filter));
  }
  return byTable.flat();
}

export interface Snapshot {
  database: Bytes;
  files: NamedFile[];
  about: { date: Day; time: string; company: string; jobCount: number; photoCount: number };
}

/** Null before first run. Nothing may write through this connection meanwhile. */
export async function readSnapshot(
  connection: Connection & { serializeAsync(): Promise<Uint8Array> },
  now: number,
): Promise<Snapshot | null> {
  const [company] = await connection.getAllAsync<{ name: string; timeZone: string; jobCount: number }>(
    'SELECT name, timeZone, (SELECT count(*) FROM job) AS jobCount FROM company',
    [],
  );
  if (!company) return null;
  const files = await listNamedFiles(connection);
  const database = (await connection.serializeAsync()) as Bytes;
  // These two bytes of the header say "WAL", and SQLite will not open such a database in memory.
  database.fill(1, 18, 20);
  const { day, time } = wallClockOf(now, company.timeZone);
  return {
    database,
    files,
    about: {
      date: day,
      time,
      company: company.name,
      jobCount: company.jobCount,
      photoCount: files.filter(({ table }) => table === 'photo').length,
    },
  };
}
