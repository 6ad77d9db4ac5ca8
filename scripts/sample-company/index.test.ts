import { at, insertRecords } from '@test/records';
import { openSqlJs } from '@test/sqlJsConnection';
import { createDb } from '@/database/driver';
import { migrate } from '@/database/migrate';
import { groupBy } from '@/domain/collections';
import { sampleCompany } from '.';

test('the sample company is one that the app could have recorded by today', async () => {
  const { records, files } = await sampleCompany('2027-03-16');
  const connection = await openSqlJs();
  await migrate(connection);
  await insertRecords(createDb(connection), records);
  expect(await connection.getAllAsync('PRAGMA foreign_key_check')).toEqual([]);

  const instants = JSON.stringify(records)
    .match(/(?<=":)\d{13}\b/g)
    .map(Number);
  expect(Math.max(...instants)).toBeLessThan(at('2027-03-16 00:00'));
  for (const entries of groupBy(records.timeEntry, (entry) => entry.crewId).values()) {
    const punches = entries.flatMap((entry) => [entry.clockIn, entry.clockOut]);
    expect(punches).toEqual([...punches].sort());
  }
  expect(records.photo.map((photo) => files[photo.filePath].length)).toEqual(
    records.photo.map((photo) => photo.sizeBytes),
  );
});
