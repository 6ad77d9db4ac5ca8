import { act, fireEvent, screen } from '@testing-library/react-native';
import { lens } from 'expo-camera';
import { gps, isWatching, standAt } from 'expo-location';
import { launchApp, openTab, tap, type } from '@test/app';
import { aJob, aPhoto, at, metersNorth, SITE } from '@test/records';
import { seed, setClock } from '@test/seed';
import { expectPhotos, listPhotos } from '@test/shots';
import { database } from '@/database/connection';
import { files } from '@/device/files';
import { system } from '@/device/system';
import { useCrewMode } from '@/store/crewMode';

const NOW = at('2027-01-05 09:00');
const kitchen = aJob();
const roof = aJob({ name: 'Roof', ...metersNorth(5000), lastActivityAt: NOW - 1 });

const getFix = (position) => act(async () => standAt(position));

async function openCamera(records = { job: [kitchen, roof] }) {
  setClock(NOW);
  await seed(records);
  await launchApp();
  await openTab('Camera');
}

async function shoot(saved = '1 photo saved') {
  await tap('Take photo');
  await screen.findByText(saved);
}

/** The camera answers no tap until the function returned is called. */
function stallCamera() {
  let resume;
  const stall = new Promise((resolve) => (resume = resolve));
  lens.whileCapturing = () => stall;
  return () => act(async () => resume());
}

test('check 4: a photo taken inside the Kitchen fence appears under Kitchen with its coordinates', async () => {
  gps.position = { lat: 35.1236, lng: -97.5433, accuracyM: 8 };
  await openCamera();
  await screen.findByText("You're inside its fence");
  await shoot();

  await openTab('Jobs');
  expect(lens.running).toBeNull();
  await tap(/^Kitchen/);
  await tap('Progress photo, Jan 5, 2027, 9:00 AM');
  expect(await screen.findByText('35.12360, -97.54330 (±8 m)')).toBeTruthy();
  expect(screen.getByText('Filed by location')).toBeTruthy();
});

test('twenty quick taps are twenty photos, also when the user leaves at once', async () => {
  await openCamera();
  const resumeCamera = stallCamera();
  const shutter = await screen.findByRole('button', { name: 'Take photo' });
  await act(async () => Array.from({ length: 20 }, () => fireEvent.press(shutter)));
  await openTab('Jobs');
  await resumeCamera();

  await expectPhotos(Array(20).fill({ jobId: kitchen.id, state: 'ready', ...SITE, accuracyM: 5 }));
  const pictures = await Promise.all((await listPhotos()).map(({ filePath }) => files.readBase64(filePath)));
  expect(new Set(pictures).size).toBe(20);
  await screen.findByRole('tab', { name: 'Jobs', selected: true });
});

test('the back button leaves Camera only once the shot is taken', async () => {
  await openCamera();
  const resumeCamera = stallCamera();
  const intercept = jest.spyOn(system, 'interceptBack');
  await tap('Take photo');
  const [pressBack] = intercept.mock.lastCall;
  intercept.mockRestore();
  await act(async () => pressBack());
  expect(screen.getByRole('tab', { name: 'Camera' })).toBeSelected();

  await resumeCamera();
  await screen.findByRole('tab', { name: 'Jobs', selected: true });
  await expectPhotos([{ state: 'ready' }]);
  expect(lens.running).toBeNull();
});

test("a tap turns off the last photo's buttons until it is saved, and does not redraw the tags", async () => {
  await openCamera();
  await shoot();
  const lastPhotoButtons = (disabled) =>
    screen.findAllByRole('button', { name: /the last photo$/, disabled });
  await lastPhotoButtons(false);
  const drawnTag = screen.getByLabelText('Area').props;

  const resumeCamera = stallCamera();
  fireEvent.press(screen.getByLabelText('Take photo'));
  expect(screen.getByText(/^Saving photo 2/)).toBeTruthy();
  expect(screen.getByLabelText('Area').props === drawnTag).toBe(true);
  expect(await lastPhotoButtons(true)).toHaveLength(2);
  await resumeCamera();
  expect(await lastPhotoButtons(false)).toHaveLength(2);
});

test('a fix moves the shots of the last 10 seconds, and one tap moves earlier ones without coordinates', async () => {
  gps.position = { ...SITE, accuracyM: 400 };
  await openCamera();
  await screen.findByText('Last used · finding your location (±400 m)');
  await shoot();
  setClock(NOW + 11_000);
  await shoot('2 photos saved');

  await getFix(SITE);
  await screen.findByText('1 photo moved to Kitchen');
  const located = { jobId: kitchen.id, filedBy: 'fence', ...SITE };
  await expectPhotos([{ jobId: roof.id, filedBy: 'lastUsed', lat: null }, located]);
  await tap('Move 1 earlier photo to Kitchen');
  await expectPhotos([{ jobId: kitchen.id, filedBy: 'hand', lat: null }, located]);
});

test('a late fix still reaches a shot after the user has left Camera', async () => {
  gps.position = null;
  await openCamera();
  await shoot();
  await openTab('Settings');
  await getFix(SITE);
  await expectPhotos([{ jobId: kitchen.id, filedBy: 'fence', ...SITE }]);
  expect(isWatching()).toBe(false);
});

test('a pick beats the fence until the user leaves Camera', async () => {
  gps.position = null;
  await openCamera();
  await tap('Switch job');
  await tap('Roof', 'radio');
  await shoot();
  await getFix(SITE);
  await screen.findByText('You picked it · 5.0 km away');

  await openTab('Jobs');
  await openTab('Camera');
  await shoot();
  await expectPhotos([
    { jobId: roof.id, filedBy: 'hand', ...SITE },
    { jobId: kitchen.id, filedBy: 'fence' },
  ]);
});

test('Switch lists the nearest job first, ahead of the one worked on last', async () => {
  await openCamera();
  await screen.findByText("You're inside its fence");
  await tap('Switch job');
  const choices = await screen.findAllByRole('radio', { name: /^(Kitchen|Roof)/ });
  expect(choices).toEqual(['Kitchen', 'Roof'].map((name) => screen.getByRole('radio', { name })));
});

test('outside every fence, a new job needs only a name and takes the shots just made', async () => {
  gps.position = metersNorth(400);
  await openCamera({ job: [kitchen] });
  await screen.findByText('Last used · 400 m away');
  await shoot();
  await tap('New job here');
  await type('Job name', ' Deck ');
  await tap('Create job');
  await screen.findByText("You're inside its fence");

  const deck = await database().selectFrom('job').selectAll().where('name', '=', 'Deck').executeTakeFirst();
  expect(deck).toMatchObject({ ...metersNorth(400), photoCount: 1 });
});

test('category and area hold between shots, and a note goes on the last one', async () => {
  await openCamera({ job: [kitchen], photo: [aPhoto({ jobId: kitchen.id, area: 'Pantry' })] });
  await tap('Flash off');
  await tap('Zoom in');
  expect(lens.running.flash).toBe('auto');
  expect(lens.running.zoom).toBeGreaterThan(0);
  await tap('Category: Progress');
  await tap('Damage', 'radio');
  await tap('Area');
  await tap('Pantry', 'checkbox');
  await shoot();
  await shoot('2 photos saved');
  await tap('Note on the last photo');
  await type('Note', 'Soft subfloor');
  await tap('Save');

  const tags = { category: 'damage', area: 'Pantry' };
  await expectPhotos([{}, { ...tags, note: '' }, { ...tags, note: 'Soft subfloor' }]);
});

test('Crew mode can shoot, but cannot add a job, open a photo or reach an earlier one', async () => {
  useCrewMode.setState({ on: true });
  gps.position = metersNorth(400);
  await openCamera();
  await shoot();
  await screen.findByLabelText('Note on the last photo');
  expect(screen.queryByLabelText(/New job here|Open the last photo/)).toBeNull();

  await openTab('Time Clock');
  await openTab('Camera');
  expect(screen.queryByLabelText('Note on the last photo')).toBeNull();
});

test.each([
  ['denied', 'Location is off for this app'],
  ['approximate', 'Precise location is off'],
])('with location %s, shots go to the chosen job, and settings are a tap away', async (permission, words) => {
  gps.permission = permission;
  await openCamera();
  await shoot();
  await tap('Switch job');
  await tap('Kitchen', 'radio');
  await tap('Move 1 earlier photo to Kitchen');
  await shoot('2 photos saved');
  await expectPhotos(Array(2).fill({ jobId: kitchen.id, filedBy: 'hand', lat: null }));
  await tap(words);
  expect(await screen.findByLabelText('Open settings')).toBeTruthy();
});

test('each permission is asked for with a reason, and losing the camera gets plain words', async () => {
  Object.assign(lens, { permission: 'undetermined', starts: false });
  gps.permission = 'undetermined';
  await openCamera();
  await tap('Allow camera');
  await tap('Allow location');
  await screen.findByText("The camera couldn't start");
  lens.starts = true;
  await tap('Try again');
  await shoot();

  lens.permission = 'denied';
  await shoot("A photo wasn't taken");
  await tap('OK');
  await screen.findByText('The camera is off for this app');
  expect(screen.getByLabelText('Open settings')).toBeTruthy();
  await expectPhotos([{ state: 'ready' }]);
});
