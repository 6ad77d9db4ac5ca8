import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, tap, type } from '@test/app';
import { aPicture } from '@test/pictures';
import { aJob, aPhoto, at, metersNorth, SITE } from '@test/records';
import { seed } from '@test/seed';
import { database } from '@/database/connection';
import { findPhoto } from '@/database/photos';
import { files } from '@/device/files';

const kitchen = aJob();
const roof = aJob({ name: 'Roof', ...metersNorth(5000) });
const inKitchen = (category, wallTime, fields = {}) =>
  aPhoto({ jobId: kitchen.id, category, takenAt: at(wallTime), sha256: 'measured', ...fields });
const before = inKitchen('before', '2026-03-02 08:00', { favorite: true, area: 'Pantry' });
const damage = inKitchen('damage', '2026-03-03 09:00');
const after = inKitchen('after', '2026-03-03 15:00', { favorite: true });

const expectPhoto = ({ id }, fields) =>
  waitFor(async () => expect(await findPhoto(database(), id)).toMatchObject(fields));
const expectCells = (categories) =>
  waitFor(() =>
    expect(
      screen.queryAllByLabelText(/ photo, /).map(({ props }) => props.accessibilityLabel.split(' ')[0]),
    ).toEqual(categories),
  );

beforeEach(async () => {
  await seed({ job: [kitchen, roof], photo: [before, damage, after] });
  for (const { filePath } of [damage, after]) await files.write(filePath, await aPicture());
  await launchApp();
  await tap(/^Kitchen/);
});

test('filters narrow the grid and Next, and a photo whose file is missing keeps its record', async () => {
  await expectCells(['After', 'Damage', 'Before']);
  await tap('Damage', 'checkbox');
  await expectCells(['Damage']);
  await tap('Favorites', 'checkbox');
  await tap('Show all photos');
  await tap('Favorites', 'checkbox');
  await expectCells(['After', 'Before']);

  await tap(/^After photo/);
  await tap('Next photo');
  await screen.findByText("This picture can't be opened");
  expect(screen.getByDisplayValue('Pantry')).toBeTruthy();
});

test('Photo Detail keeps what was typed, on the right photo, however it is left', async () => {
  await tap(/^After photo/);
  await type('Note', 'x'.repeat(2001));
  await tap('Next photo');
  await screen.findByText('Keep this to 2,000 characters. It has 2,001 now.');
  await type('Note', 'Tile is in ');
  await tap(/^Private/, 'switch');
  await tap('Next photo');
  await expectPhoto(after, { note: 'Tile is in', isPrivate: true });

  await screen.findByText('Mar 3, 2026, 9:00 AM');
  await type('Area', ' pantry');
  await tap('Favorite', 'checkbox');
  await tap('Punch', 'radio');
  await tap('Back');
  await expectPhoto(damage, {
    area: 'Pantry',
    note: '',
    favorite: true,
    category: 'punch',
    isPrivate: false,
  });
  await expectCells(['After', 'Punch', 'Before']);
});

test('selected photos change, move and go together', async () => {
  await tap('Select');
  await tap(/^Select day.*Mar 3/);
  await tap('Area');
  fireEvent.changeText(await screen.findByPlaceholderText(/north slope/), 'Sink wall');
  await tap('Save');
  await expectPhoto(damage, { area: 'Sink wall' });

  await tap('Select');
  await tap(/^After photo, Sink wall/, 'checkbox');
  await tap('Move');
  await tap('Roof', 'radio');
  await expectPhoto(after, { jobId: roof.id, filedBy: 'hand', ...SITE });

  await tap('Select');
  await tap(/^Damage photo/, 'checkbox');
  await tap(/^Before photo/, 'checkbox');
  await tap('Delete');
  await tap('Delete photos');
  await screen.findByText('2 photos deleted');
  await screen.findByText('No photos yet');
  expect([await files.list('photos'), await files.list('copies')]).toEqual([[`${after.id}.jpg`], [after.id]]);
});
