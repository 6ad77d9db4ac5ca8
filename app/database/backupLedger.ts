import { IN_DOUBT, type Ledger, type OwnPoint, type StoredFile } from '@/domain/backup/ledger';
import type { Connection } from './driver';
import { migrate } from './migrate';
import { readInPages } from './paging';

// A database apart from the records, so that no restore replaces it and no backup carries it.
const LEDGER_MIGRATIONS = [
  `CREATE TABLE install (name TEXT NOT NULL);
  CREATE TABLE point (number INTEGER PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE file (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    sha256 TEXT NOT NULL UNIQUE,
    sizeBytes INTEGER NOT NULL,
    checkedFor INTEGER
  );
  CREATE TABLE source (path TEXT NOT NULL PRIMARY KEY, fileId INTEGER NOT NULL);
  CREATE INDEX sourceByFile ON source (fileId);
  CREATE TRIGGER fileForgotten AFTER DELETE ON file BEGIN DELETE FROM source WHERE fileId = old.id; END`,
];

/** The name of the folder that this ledger describes. Null when it is new. */
export async function readInstall(connection: Connection): Promise<string | null> {
  await migrate(connection, LEDGER_MIGRATIONS);
  const [row] = await connection.getAllAsync<{ name: string }>('SELECT name FROM install', []);
  return row?.name ?? null;
}

/** The ledger of this install's folder. What it held about any other folder is forgotten. */
export async function openLedger(connection: Connection, install: string): Promise<Ledger> {
  const run = async (sql: string, ...values: (string | number | null)[]) =>
    void (await connection.getAllAsync(sql, values));
  const listFiles = () => readInPages<StoredFile>(connection, '*', 'file');

  if ((await readInstall(connection)) !== install) {
    await connection.execAsync('DELETE FROM install; DELETE FROM point; DELETE FROM file');
    await run('INSERT INTO install VALUES (?)', install);
  }

  return {
    install,
    async listPoints() {
      const rows = await readInPages<{ json: string }>(connection, 'json', 'point');
      return rows.map(({ json }): OwnPoint => JSON.parse(json));
    },
    savePoint: (point) => run('REPLACE INTO point VALUES (?, ?)', point.number, JSON.stringify(point)),
    forgetPoint: (number) => run('DELETE FROM point WHERE number = ?', number),
    listFiles,
    async filesByPath() {
      const byId = new Map((await listFiles()).map((file) => [file.id, file]));
      const byPath = new Map<string, StoredFile>();
      for (const source of await readInPages<{ path: string; fileId: number }>(connection, '*', 'source')) {
        const file = byId.get(source.fileId);
        if (file) byPath.set(source.path, file);
      }
      return byPath;
    },
    async enterFile(sha256, sizeBytes, path) {
      const [file] = await connection.getAllAsync<StoredFile>(
        `INSERT INTO file (sha256, sizeBytes) VALUES (?, ?)
        ON CONFLICT (sha256) DO UPDATE SET sizeBytes = excluded.sizeBytes RETURNING *`,
        [sha256, sizeBytes],
      );
      if (!file) throw new Error('The ledger took no row');
      if (path) await run('REPLACE INTO source VALUES (?, ?)', path, file.id);
      return file;
    },
    setChecked: (id, checkedFor) => run('UPDATE file SET checkedFor = ? WHERE id = ?', checkedFor, id),
    doubtFiles: (exceptFor = IN_DOUBT) =>
      run('UPDATE file SET checkedFor = ? WHERE checkedFor <> ?', IN_DOUBT, exceptFor),
    forgetFile: (id) => run('DELETE FROM file WHERE id = ?', id),
  };
}
