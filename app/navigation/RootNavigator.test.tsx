import { launchApp, openTab, tap } from '@test/app';
import { aJob } from '@test/records';
import { seed } from '@test/seed';
import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { database } from '@/database/connection';

const renameTable = (from, to) => sql.raw(`ALTER TABLE ${from} RENAME TO ${to}`).execute(database());

test('a screen that throws says so, and offers another try and a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await seed({ job: [aJob()] });
  await launchApp();
  await renameTable('dailyNote', 'unreadable');
  await tap('Daily Log');
  await screen.findByText("This screen couldn't open");
  await tap('Back');
  await tap('Daily Log');
  await renameTable('unreadable', 'dailyNote');
  await tap('Try again');
  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await seed();
  await launchApp();
  await openTab('Settings');
  await tap(/^Language/);
  expect(screen.queryAllByRole('tab')).toEqual([]);
  await tap('Close');
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});
