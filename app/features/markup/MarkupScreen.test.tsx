import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { launchApp, tap, type } from '@test/app';
import { aPicture } from '@test/pictures';
import { aJob, aPhoto } from '@test/records';
import { seed } from '@test/seed';
import { database } from '@/database/connection';
import { findPhoto } from '@/database/photos';
import { files } from '@/device/files';
import { SkiaPad } from './components/SkiaPad';

const EARLIER = { type: 'pen', colour: 'blue', points: [{ x: 0.5, y: 0.5 }] };

/** The picture comes out 400 by 300 on screen. */
async function openEditor(fields = {}) {
  const photo = aPhoto({ id: 'photo', jobId: 'job', ...fields });
  const original = new Uint8Array(await aPicture());
  await seed({ job: [aJob({ id: 'job' })], photo: [photo] });
  await files.write(photo.filePath, original);
  await launchApp();
  await tap(/^Kitchen/);
  await tap(/Jan 5/);
  await tap('Markup');
  fireEvent(await screen.findByLabelText(/^Photo with/), 'layout', {
    nativeEvent: { layout: { width: 432, height: 600 } },
  });
  return original;
}

async function drag(...path: [number, number][]) {
  const [first, ...rest] = path.map(([x, y]) => ({ x, y }));
  const { gesture } = screen.UNSAFE_getByType(SkiaPad).findByType(GestureDetector).props;
  await act(async () =>
    fireGestureHandler(gesture, [
      { ...first, state: State.BEGAN },
      { ...first, state: State.ACTIVE },
      ...rest,
      { state: State.END },
    ]),
  );
}

async function saved() {
  await tap('Save');
  await screen.findByRole('button', { name: 'Markup' });
  return findPhoto(database(), 'photo');
}

test('each tool saves its mark as fractions of the picture, and the original is untouched', async () => {
  const original = await openEditor();
  await drag([40, 30], [80, 90], [500, -20]);
  await tap('Arrow', 'radio');
  await tap('Yellow', 'radio');
  await drag([200, 150], [202, 151]);
  await drag([0, 0], [10, 200], [100, 150]);
  await tap('Rectangle', 'radio');
  await drag([200, 150], [300, 300]);
  await tap('Text', 'radio');
  await tap('Blue', 'radio');
  await drag([100, 75]);
  await tap('Add');
  await screen.findByText('Fill this in.');
  await type('Text on the photo', ' Leak  here ');
  await tap('Add');

  const photo = await saved();
  expect(
    photo.markup.map(({ type, colour, points, text }) => [type, colour, points.flatMap(Object.values), text]),
  ).toEqual([
    ['pen', 'red', [0.1, 0.1, 0.2, 0.3, 1, 0], undefined],
    ['arrow', 'yellow', [0, 0, 0.25, 0.5], undefined],
    ['rectangle', 'yellow', [0.5, 0.5, 0.75, 1], undefined],
    ['text', 'blue', [0.25, 0.25], 'Leak here'],
  ]);
  expect(photo).toMatchObject({ width: 640, height: 480 });
  expect(await files.readBytes(photo.filePath)).toEqual(original);
});

test('undo reaches marks saved earlier, and a new mark ends redo', async () => {
  await openEditor({ markup: [EARLIER] });
  await drag([40, 30], [80, 90]);
  await tap('Undo');
  await tap('Undo');
  expect(screen.getByLabelText('Photo with 0 marks')).toBeTruthy();
  await tap('Redo');
  await drag([400, 300]);
  expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
  expect((await saved()).markup).toEqual([EARLIER, { type: 'pen', colour: 'red', points: [{ x: 1, y: 1 }] }]);
});

test('leaving with unsaved marks or text asks first', async () => {
  await openEditor({ markup: [EARLIER] });
  await tap('Text', 'radio');
  await drag([40, 30]);
  await type('Text on the photo', 'Leak');
  await tap('Close');
  await tap('Keep editing');
  await tap('Add');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Photo with 2 marks')).toBeTruthy();
  await tap('Back');
  await tap('Discard changes');
  await screen.findByRole('button', { name: 'Markup' });
  expect((await findPhoto(database(), 'photo')).markup).toEqual([EARLIER]);
});
