import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { databases } from 'expo-sqlite';
import { noStep, phoneContents, YES } from '@test/backup';
import { memoryFolder } from '@test/memoryFolder';
import { openSqlJs } from '@test/sqlJsConnection';
import { closeDatabase, openDatabase, withLiveConnection } from '@/database/connection';
import { MIGRATIONS } from '@/database/migrations';
import { FORMAT } from '@/domain/backup/manifest';
import { findPointsIn } from './folders';
import { restorePoint } from './restore';

const FIXTURES = join(__dirname, '../../../../test/fixtures');
const versions = readdirSync(FIXTURES).filter((name) => name.startsWith('database-'));

const listColumns = () =>
  withLiveConnection((connection) =>
    connection.getAllAsync(`SELECT part.name AS part, field.name FROM sqlite_master part
      LEFT JOIN pragma_table_info(part.name) field ORDER BY 1, 2`),
  );

test('this version has its fixtures, from scripts/fixtures.ts', () => {
  expect(versions).toContain(`database-${MIGRATIONS.length}-backup-${FORMAT}`);
});

describe.each(versions)('%s', (version) => {
  const at = (...names: string[]) => join(FIXTURES, version, ...names);
  const contents = JSON.parse(readFileSync(at('contents.json'), 'utf8'));

  test('its database opens with every row, and ends up shaped like a new one', async () => {
    const columns = await listColumns();
    await closeDatabase();
    databases.set('records.db', await openSqlJs(readFileSync(at('records.db'))));
    await openDatabase();
    expect((await phoneContents()).rows).toMatchObject(contents.rows);
    expect(await listColumns()).toEqual(columns);
  });

  test('its restore point brings back every row and file', async () => {
    const paths = readdirSync(at('backup'), { recursive: true }).filter((path) =>
      statSync(at('backup', path)).isFile(),
    );
    const folder = memoryFolder(
      new Map(
        paths.map((path) => [path.replaceAll('\\', '/'), new Uint8Array(readFileSync(at('backup', path)))]),
      ),
    );
    const [[point]] = (await findPointsIn({ folder })).installs;
    expect(await restorePoint(folder, point, YES, noStep)).toEqual({ ok: true, value: null });
    expect(await phoneContents()).toMatchObject(contents);
  });
});
