import { openSqlJs } from '@test/sqlJsConnection';
import { rollBack } from './driver';
import { migrate, NewerDatabaseError } from './migrate';

const FIRST = "CREATE TABLE note (text); INSERT INTO note VALUES ('kept')";
const STEPS = ['ALTER TABLE note ADD area', "UPDATE note SET area = 'Roof'", 'CREATE TABLE later (id)'];
const BOTH = [FIRST, STEPS.join(';')];

async function atFirstVersion() {
  const connection = await openSqlJs();
  await migrate(connection, [FIRST]);
  return { connection, bytes: await connection.serializeAsync() };
}

test('each migration runs once, in order', async () => {
  const { connection } = await atFirstVersion();
  await migrate(connection, BOTH);
  await migrate(connection, BOTH);
  expect(await connection.getAllAsync('SELECT * FROM note, pragma_user_version')).toEqual([
    { text: 'kept', area: 'Roof', user_version: 2 },
  ]);
});

test('a kill after any statement leaves the old version, and the next start finishes', async () => {
  for (let reached = 1; reached <= STEPS.length + 2; reached++) {
    const { connection, bytes } = await atFirstVersion();
    await new Promise<void>((die) => {
      const execAsync = async (sql: string) => {
        await connection.execAsync(sql.split(';').slice(0, reached).join(';'));
        die();
        await new Promise(() => {});
      };
      void migrate({ ...connection, execAsync }, BOTH);
    });
    // What SQLite does, at the next open, with a transaction that never committed.
    await rollBack(connection);
    const onDisk = await connection.serializeAsync();
    expect(Buffer.compare(onDisk, bytes)).toBe(0);

    const restarted = await openSqlJs(onDisk);
    await migrate(restarted, BOTH);
    expect(await restarted.getAllAsync('SELECT * FROM note')).toEqual([{ text: 'kept', area: 'Roof' }]);
  }
});

test.each([
  ['a statement that fails', 'INSERT INTO missing VALUES (1)', /no such table/],
  ['a full disk', 'INSERT INTO later VALUES (zeroblob(100000))', /disk is full/],
])('%s undoes the whole migration, and is the error reported', async (_what, statement, message) => {
  const { connection, bytes } = await atFirstVersion();
  await connection.execAsync('PRAGMA max_page_count = 5');
  await expect(migrate(connection, [...BOTH, statement])).rejects.toThrow(message);
  expect(await connection.isInTransactionAsync()).toBe(false);
  expect(Buffer.compare(await connection.serializeAsync(), bytes)).toBe(0);
});

test('a database from a newer version is refused, untouched', async () => {
  const { connection, bytes } = await atFirstVersion();
  await expect(migrate(connection, [])).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(Buffer.compare(await connection.serializeAsync(), bytes)).toBe(0);
});
