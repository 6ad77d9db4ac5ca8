import { launchApp, tap, type } from '@test/app';
import { aCrewMember, aJob, anEntry, aNote, aPhoto, at, metersNorth, SITE } from '@test/records';
import { seed } from '@test/seed';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gps } from '@test/stand-ins/expo-location';
import { setOnline } from '@test/stand-ins/expo-network';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { database } from '@/database/connection';
import { countJobRecords, listJobsByActivity } from '@/database/jobs';
import { files } from '@/device/files';

const jobs = () => listJobsByActivity(database(), null);
const [kitchen, roof, dana] = [aJob(), aJob({ name: 'Roof', ...metersNorth(5000) }), aCrewMember()];
const shift = (job, from, to) =>
  anEntry({
    crewId: dana.id,
    jobId: job.id,
    clockIn: at(`2026-06-01 ${from}`),
    clockOut: to ? at(`2026-06-01 ${to}`) : null,
  });

async function startNewJob() {
  await seed();
  await launchApp();
  await tap('Add job');
}

const pressAndHold = (map) =>
  act(async () =>
    fireEvent(map, 'longPress', { nativeEvent: { coordinate: { latitude: 36, longitude: -98 } } }),
  );

async function editKitchen(records) {
  await seed({ job: [kitchen, roof], crewMember: [dana], ...records });
  await launchApp();
  await tap(/^Kitchen/);
  await tap('Edit job');
}

test('check 3: a job pinned at the current location appears in Jobs', async () => {
  await startNewJob();
  await type('Job name', 'Kitchen');
  await tap('Save');
  await screen.findByRole('button', { name: /^Kitchen, You're here/ });
  expect(await jobs()).toMatchObject([{ name: 'Kitchen', ...SITE, radiusM: 150 }]);
});

test('the map shows only where it can, and the plan takes over offline', async () => {
  await startNewJob();
  await screen.findByLabelText('The pin and its 150 m fence');
  const maps = screen.UNSAFE_queryAllByType(MapView);
  expect(maps).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  for (const map of maps) {
    await pressAndHold(map);
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('36.00000, -98.00000');
  }
  act(() => setOnline(false));
  expect(screen.getByRole('img', { name: 'The pin and its 150 m fence' })).toBeOnTheScreen();
});

test('with location denied, a long press on the map sets the first pin', async () => {
  gps.permission = 'denied';
  await startNewJob();
  if (Platform.OS === 'android') return expect(screen.getByText('No pin yet')).toBeOnTheScreen();
  await pressAndHold(await screen.findByLabelText('No pin yet'));
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('36.00000, -98.00000');
});

test('from the office: bad input is named and kept, and pasted coordinates work', async () => {
  gps.permission = 'denied';
  await startNewJob();
  await type('Job name', 'x'.repeat(81));
  await type('Fence radius (meters)', '20');
  await tap('Save');
  await screen.findByText('Keep this to 80 characters. It has 81 now.');
  screen.getByText('Type a number from 50 to 1,000.');
  screen.getByText(/^Set the pin/);
  expect(screen.getByLabelText('Job name')).toHaveDisplayValue('x'.repeat(81));

  await type('Job name', "O'Neil; DROP TABLE job");
  await type('Fence radius (meters)', ' 1,000 m');
  await type('Coordinates', '40.5° N, 105.25° W');
  await type('Reference lines', ' Permit  R-114 \r\n\r\n[1]');
  await tap('Save');
  expect(await jobs()).toMatchObject([
    {
      name: "O'Neil; DROP TABLE job",
      lat: 40.5,
      lng: -105.25,
      radiusM: 1000,
      referenceLines: ['Permit R-114', '[1]'],
    },
  ]);
});

test('a job with someone on the clock is neither deleted nor archived', async () => {
  await editKitchen({ timeEntry: [shift(kitchen, '07:00')] });
  await tap('Delete job');
  await screen.findByText('Someone is on the clock here');
  await tap('OK');
  await tap('Archived', 'radio');
  await tap('Save');
  await screen.findByText('Someone is on the clock here');
  expect(await jobs()).toMatchObject([{ status: 'active' }, { status: 'active' }]);
});

test('Delete lists what would go, offers Archive, and then takes records and files', async () => {
  const photo = aPhoto({ jobId: kitchen.id });
  await files.write(photo.filePath, 'picture');
  await editKitchen({
    photo: [photo],
    timeEntry: [shift(kitchen, '07:00', '13:00'), shift(roof, '13:00', '17:00')],
    dailyNote: [aNote({ jobId: kitchen.id, date: '2026-06-01', text: 'Demo' })],
  });
  await tap('Delete job');
  await screen.findByText('Dana Ortiz loses 6.00 h, and overtime on 2.00 h at other jobs');
  for (const line of ['1 photo', '1 time entry', '1 note']) screen.getByText(line);
  await tap('Archive instead');

  await tap(/^Kitchen, Archived/);
  await tap('Edit job');
  await tap('Delete job');
  await tap('Delete for good');
  expect(await jobs()).toMatchObject([{ name: 'Roof' }]);
  expect(await countJobRecords(database(), kitchen.id)).toMatchObject({ photos: 0, entries: 0, notes: 0 });
  await waitFor(async () => expect(await files.sizeOf(photo.filePath)).toBeNull());
});
