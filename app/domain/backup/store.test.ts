import { memoryFolder, sha256 } from '@test/memoryFolder';
import { aJob, aPhoto, at } from '@test/records';
import { openNodePhone } from '../../../scripts/lib/restorePoint';
import { sumOf } from '../collections';
import { FolderError } from './folder';
import { createBackupReader, deleteInstall } from './reader';

const job = aJob();

async function aPhone(photoCount: number) {
  const cloud = new Map<string, Uint8Array>();
  const stored = new Map<string, Uint8Array>();
  const folder = memoryFolder(cloud);
  const phone = await openNodePhone(folder, (path) => stored.get(path));
  const reader = createBackupReader(folder, sha256);

  async function shoot(count: number, content = (id: string) => id) {
    const photo = Array.from({ length: count }, () => aPhoto({ jobId: job.id }));
    photo.forEach(({ id, filePath }) => stored.set(filePath, Buffer.from(`picture ${content(id)}`)));
    await phone.add({ photo });
  }
  await phone.add({ job: [job] });
  await shoot(photoCount);

  const named = (test: (path: string, text: string) => boolean) =>
    [...cloud].filter(([path, bytes]) => test(path, Buffer.from(bytes).toString())).map(([path]) => path);
  return {
    ...phone,
    ...{ cloud, stored, folder, reader, shoot },
    backUp: (day: number) => phone.backUp(at(`2027-01-${String(day).padStart(2, '0')} 17:00`)),
    points: async () => (await reader.list()).installs.flat(),
    pictures: () => named((_, text) => text.startsWith('picture')),
    manifests: () => named((path) => path.endsWith('.json')),
  };
}

test('a point has the date, size and counts, and its manifest is written last', async () => {
  const phone = await aPhone(3);
  await phone.backUp(5);
  const [manifest, ...rest] = [...phone.cloud].reverse();
  const sizeBytes = sumOf(rest, ([, bytes]) => bytes.length);
  expect(manifest[0]).toBe('Jobsite Photo Log 0a1b2c3d/points/00001-2027-01-05.json');
  expect(await phone.points()).toMatchObject([
    { date: '2027-01-05', jobCount: 1, photoCount: 3, sizeBytes, folderBytes: sizeBytes },
  ]);
});

test('storage that is off lists as unavailable', async () => {
  const phone = await aPhone(0);
  phone.folder.isAvailable = async () => false;
  expect(await phone.reader.list()).toBe('unavailable');
});

test('each content is kept once, and the calls for a day depend only on what is new', async () => {
  const callsWith = async (already: number) => {
    const phone = await aPhone(already);
    await phone.backUp(5);
    await phone.shoot(2);
    await phone.shoot(2, () => 'twins');
    const spies = ['list', 'read', 'write', 'remove'].map((call) => jest.spyOn(phone.folder, call));
    await phone.backUp(6);
    expect(phone.pictures()).toHaveLength(already + 3);
    return spies.map(({ mock }) => mock.calls.length);
  };
  expect(await callsWith(120)).toEqual(await callsWith(6));
});

test('a deleted photo stays until no kept point names it', async () => {
  const phone = await aPhone(2);
  await phone.backUp(1);
  await phone.connection.execAsync('DELETE FROM photo WHERE rowid = 1');
  for (let day = 2; day <= 7; day++) await phone.backUp(day);
  expect(phone.pictures()).toHaveLength(2);
  await phone.backUp(8);
  expect([phone.pictures().length, phone.manifests().length]).toEqual([1, 7]);
  const fileBytes = sumOf([...phone.cloud], ([path, bytes]) => (path.includes('/files/') ? bytes.length : 0));
  expect((await phone.points())[0].folderBytes).toBe(fileBytes);
});

test('older files are rechecked in turn, and a bad one is written again', async () => {
  const phone = await aPhone(9);
  await phone.backUp(1);
  phone.cloud.set(phone.pictures()[8], Buffer.from('rot'));
  for (const day of [2, 3, 4]) await phone.backUp(day);
  expect(phone.pictures()).toHaveLength(9);
});

test('a folder that has lost its latest point is checked and filled again', async () => {
  const phone = await aPhone(9);
  await phone.backUp(1);
  [...phone.manifests(), phone.pictures()[8]].forEach((path) => phone.cloud.delete(path));
  await phone.backUp(2);
  expect(phone.pictures()).toHaveLength(9);
});

test('a photo whose file has gone from the phone stays in later points', async () => {
  const phone = await aPhone(1);
  const [[path, bytes]] = phone.stored;
  await phone.backUp(1);
  await phone.shoot(1);
  phone.stored.clear();
  for (let day = 2; day <= 9; day++) await phone.backUp(day);
  const { value } = await phone.reader.download((await phone.points())[0]);
  expect(await value.read(path)).toEqual(bytes);
});

test('a drive that does not give a file back whole makes no point', async () => {
  const phone = await aPhone(1);
  phone.folder.write = async (path) => void phone.cloud.set(path, new Uint8Array());
  await expect(phone.backUp(1)).rejects.toMatchObject({ problem: 'refused' });
  expect(phone.manifests()).toEqual([]);
});

test('when a listing fails and hides an old manifest, its files stay', async () => {
  const phone = await aPhone(1);
  await phone.backUp(1);
  await phone.connection.execAsync('DELETE FROM photo');
  const working = { ...phone.folder };
  phone.folder.list = async () => [];
  phone.folder.remove = async (path) => (path.endsWith('.json') ? undefined : working.remove(path));
  await phone.backUp(1);
  expect([phone.manifests().length, phone.pictures().length]).toEqual([2, 1]);

  Object.assign(phone.folder, working);
  await phone.backUp(1);
  expect([phone.manifests().length, phone.pictures().length]).toEqual([1, 0]);
});

test('a point without a whole manifest does not exist, and one that cannot be read yet is owned up to', async () => {
  const phone = await aPhone(1);
  for (const day of [1, 2]) await phone.backUp(day);
  const latest = phone.manifests()[1];
  const onlyTheFirst = [[{ date: '2027-01-01' }]];

  phone.cloud.set(latest, phone.cloud.get(latest).slice(0, -1));
  expect(await phone.reader.list()).toMatchObject({ installs: onlyTheFirst, problem: null });
  phone.cloud.set(latest, Buffer.from('{"format":2}'));
  expect(await phone.reader.list()).toMatchObject({ installs: onlyTheFirst, problem: 'newer' });
  phone.folder.read = (path) =>
    path === latest ? Promise.reject(new FolderError('slow')) : Promise.resolve(phone.cloud.get(path));
  expect(await phone.reader.list()).toMatchObject({ installs: onlyTheFirst, problem: 'slow' });
});

test('a manifest that points outside its folder is no point', async () => {
  const phone = await aPhone(0);
  await phone.backUp(1);
  const [point] = await phone.points();
  phone.cloud.set(
    phone.manifests()[0],
    Buffer.from(JSON.stringify({ ...point, database: `../${point.database}` })),
  );
  expect(await phone.points()).toEqual([]);
});

test("an install's folder can be picked itself, and deleting it takes nothing else", async () => {
  const phone = await aPhone(1);
  await phone.backUp(1);
  const inside = new Map([...phone.cloud].map(([path, bytes]) => [path.replace(/^[^/]+\//, ''), bytes]));
  inside.set('Notes.txt', Buffer.from('mine'));
  const reader = createBackupReader(memoryFolder(inside), sha256);
  const [[point]] = (await reader.list()).installs;
  expect((await reader.download(point)).ok).toBe(true);

  await deleteInstall(memoryFolder(inside), point.install, async () => {});
  expect([...inside.keys()]).toEqual(['Notes.txt']);
});

test("an install inside an earlier one's folder is found, and outlives the earlier one's deletion", async () => {
  const phone = await aPhone(1);
  await phone.backUp(1);
  const [{ install }] = await phone.points();
  for (const [path, bytes] of [...phone.cloud]) phone.cloud.set(`${install}/${path}`, bytes);
  expect(await phone.points()).toHaveLength(2);

  await deleteInstall(phone.folder, install, async () => {});
  expect(await phone.points()).toMatchObject([{ install: `${install}/${install}` }]);
  expect(phone.pictures()).toHaveLength(1);
});
