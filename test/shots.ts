import { renderHook, waitFor } from '@testing-library/react-native';
import { putInCache } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { sql } from 'kysely';
import { database } from '@/database/connection';
import { files } from '@/device/files';
import { takeShot } from '@/features/camera/services/takeShot';
import { arrivingPhotoIds } from '@/features/photos/services/pendingPhotos';
import { usePhotoUpkeep } from '@/features/photos/usePhotoUpkeep';
import { aPicture } from './pictures';
import { aJob, metersNorth, SITE, ZONE } from './records';

export const kitchen = aJob();
export const roof = aJob({ name: 'Roof', ...metersNorth(5000) });
export const FIX = { ...SITE, accuracyM: 5 };
export const FOREVER = new Promise(() => {});
export const MEASURED = { state: 'ready', width: 640, sha256: expect.stringMatching(/^[\da-f]{64}$/) };

export const cachedPicture = async () => putInCache(await aPicture());

export const shoot = (picture = cachedPicture(), fix = null) =>
  takeShot(
    { banner: { job: roof, filedBy: 'lastUsed' }, fix, pickedThisVisit: false },
    { category: 'damage', area: 'North slope', timeZone: ZONE },
    picture,
  );

export const listPhotos = () => database().selectFrom('photo').selectAll().orderBy('rowid').execute();
export const listFiles = async () => [...(await files.list('photos')), ...(await files.list('copies'))];
export const eventually = (check) => waitFor(check, { timeout: 15_000 });
export const expectPhotos = (photos) =>
  eventually(async () => expect(await listPhotos()).toMatchObject(photos));

/** Pictures that belong to no photo yet. */
export function listLoosePictures() {
  const cache = new Directory(Paths.cache, 'Camera');
  return [...Paths.document.list(), ...(cache.exists ? cache.list() : [])]
    .map(({ name }) => name)
    .filter((name) => name.endsWith('.jpg'));
}

export function startAgain() {
  arrivingPhotoIds.clear();
  renderHook(usePhotoUpkeep);
}

const WRITES = ['INSERT', 'UPDATE', 'DELETE'];
const run = (statement) => sql.raw(statement).execute(database());

export async function fillDisk() {
  for (const write of WRITES)
    await run(
      `CREATE TRIGGER no${write} BEFORE ${write} ON photo BEGIN SELECT raise(ABORT, 'database or disk is full'); END`,
    );
}

export async function freeSpace() {
  for (const write of WRITES) await run(`DROP TRIGGER no${write}`);
}
