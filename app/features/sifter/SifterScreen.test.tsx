import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp, tap } from '@test/app';
import { aPicture } from '@test/pictures';
import { aJob, aPhoto, at, metersNorth, PRO, SITE } from '@test/records';
import { seed, setClock } from '@test/seed';
import { cameraRoll } from '@test/stand-ins/expo-media-library';
import { database } from '@/database/connection';
import { files } from '@/device/files';

const TUESDAY = at('2027-03-09 10:00');
const job = [
  aJob({ id: 'kitchen' }),
  aJob({ id: 'deck', name: 'Deck', ...metersNorth(200) }),
  aJob({ name: 'Shed', status: 'archived', ...metersNorth(9000) }),
];

let bytes;
beforeAll(async () => void (bytes = await aPicture({ width: 40, height: 30 })));
beforeEach(() => setClock(at('2027-03-10 12:00')));

const shoot = (filename, fields = {}) =>
  cameraRoll.add({ filename, bytes, capturedAt: TUESDAY, place: SITE, ...fields });
const filed = () => database().selectFrom('photo').selectAll().orderBy('takenAt').execute();
const offered = () =>
  screen
    .queryAllByRole('checkbox', { name: /jpg/ })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);

async function findPhotos(records = PRO, access = 'all') {
  cameraRoll.access = access;
  await seed({ job, ...records });
  await launchApp();
  await tap('Photo Sifter');
  await tap('Find photos');
}

test('photos are grouped by the nearest fence, and filed with their own time and place', async () => {
  const kitchen = shoot('kitchen.jpg', { place: metersNorth(90) });
  shoot('deck.jpg', { place: metersNorth(110), capturedAt: TUESDAY + 1 });
  shoot('texted.jpg', { place: null, capturedAt: null, savedAt: TUESDAY + 2 });
  shoot('zero.jpg', { place: { lat: 0, lng: 0 } });
  shoot('shed.jpg', { place: metersNorth(9000) });
  shoot('clip.mov', { mediaType: 'video' });
  await findPhotos({}, 'undetermined');
  await tap(/trial/i);
  await tap('Continue');

  await tap('Kitchen, 1 suggested photo', 'checkbox');
  await tap('Deck, 1 suggested photo', 'checkbox');
  await tap(/^texted/, 'checkbox');
  expect(screen.getByText('2 photos with no location')).toBeTruthy();
  expect(screen.getByText('1 photo was not taken at an active job.')).toBeTruthy();
  expect(cameraRoll.fetched.size).toBe(0);
  await tap('File 3 photos');
  await tap('Deck', 'radio');
  await screen.findByText('3 photos filed');

  expect(offered()).toEqual(['zero.jpg']);
  expect(await filed()).toMatchObject([
    {
      jobId: 'kitchen',
      takenAt: TUESDAY,
      timeSource: 'capture',
      ...metersNorth(90),
      sourceAssetId: kitchen.id,
    },
    { jobId: 'deck', filedBy: 'fence' },
    { jobId: 'deck', filedBy: 'hand', takenAt: TUESDAY + 2, timeSource: 'file', lat: null },
  ]);
});

test('the range is 30 whole days until another is chosen, and filed photos are skipped', async () => {
  shoot('first.jpg', { capturedAt: at('2027-02-09 00:00') });
  shoot('earlier.jpg', { capturedAt: at('2027-02-08 23:59') });
  shoot('years-ago.jpg', { capturedAt: at('2023-12-31 23:59') });
  const photo = [
    aPhoto({ jobId: 'kitchen', sourceAssetId: shoot('filed.jpg').id, takenAt: TUESDAY }),
    aPhoto({ jobId: 'kitchen', sourceAssetId: shoot('id-from-old-phone.jpg').id }),
  ];
  await findPhotos({ ...PRO, photo });
  await screen.findByText('1 photo was already filed.');
  expect(offered()).toEqual(['id-from-old-phone.jpg', 'first.jpg']);
  await tap('2023', 'radio');
  await screen.findByText('1 suggested photo');
  expect(offered()).toEqual(['years-ago.jpg']);
});

test('denied access says how to grant it, and limited access covers only the allowed photos', async () => {
  shoot('allowed.jpg', { allowed: true });
  shoot('hidden.jpg');
  await findPhotos(PRO, 'none');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  cameraRoll.access = 'limited';
  await tap('Find photos');
  await tap('Kitchen, 1 suggested photo', 'checkbox');
  await tap('Allow more photos');
  await screen.findByText('2 suggested photos');
  expect(screen.getByText('File 1 photo')).toBeTruthy();

  cameraRoll.access = 'none';
  await tap('Any date', 'radio');
  await screen.findByText("The app can't see your photos");
});

test('a scan shows results as it goes, and keeps them when cancelled', async () => {
  for (let index = 0; index < 620; index++)
    shoot(`${index}.jpg`, { capturedAt: TUESDAY - index, place: metersNorth(index % 600 ? 5000 : 0) });
  let resume;
  const held = new Promise((resolve) => (resume = resolve));
  cameraRoll.beforeLocation = ({ filename }) => filename === '30.jpg' && held;
  await findPhotos();
  await screen.findByText('1 suggested photo');
  await tap('Cancel');
  await screen.findByText(/^Stopped after/);
  await act(async () => resume());
  expect(offered()).toEqual(['0.jpg']);

  await tap('Look through them all');
  await screen.findByText('618 photos were not taken at an active job.');
  expect(offered()).toEqual(['0.jpg', '600.jpg']);
});

test('bad pictures are named and stop nothing, and a full disk leaves the rest ready to file', async () => {
  shoot('good.jpg');
  shoot('broken.jpg', { bytes: Buffer.from('not a picture') });
  shoot('gone.jpg');
  shoot('last.jpg');
  cameraRoll.beforeLocation = async ({ filename }) => {
    if (filename === 'gone.jpg') throw new Error('FileNotFoundException');
  };
  await findPhotos();
  await tap(/^Kitchen, 3/, 'checkbox');
  jest.spyOn(files, 'copyIn').mockRejectedValueOnce(new Error('ENOSPC'));
  await tap('File 3 photos');
  await screen.findByText('This phone is out of space');
  await tap('OK');
  expect(await filed()).toEqual([]);

  await tap(/^Unmatched/, 'checkbox');
  await tap('File 4 photos');
  await tap('Kitchen', 'radio');
  await screen.findByText(/^broken.jpg can't be read/);
  expect(screen.getByText(/^gone.jpg couldn't be opened/)).toBeTruthy();
  expect(await filed()).toHaveLength(2);
});
