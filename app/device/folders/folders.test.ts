import AsyncStorage from '@react-native-async-storage/async-storage';
import { androidDrive, Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { iCloud } from 'react-native-cloud-storage';
import { aDirectoryHandle } from '@test/directoryHandle';
import { androidFolder } from './androidFolder';
import { browserFolder } from './browserFolder';
import { iCloudFolder } from './iCloudFolder';
import { sandboxFolder } from './sandboxFolder';

const bytesOf = (text: string) => new Uint8Array(Buffer.from(text));
const textAt = async (folder, path) => Buffer.from(await folder.read(path)).toString();

function onAndroid(where: 'phone' | 'cloud') {
  const uri = androidDrive.addFolder(where);
  return {
    open: () => androidFolder(new Directory(`${uri}/`)),
    turnOff: () => (androidDrive.granted = false),
  };
}

const VERSIONS = {
  ios: {
    'iCloud Drive'() {
      iCloud.signedIn = true;
      return { open: iCloudFolder, turnOff: () => (iCloud.onForApp = false) };
    },
    'the sandbox'() {
      const root = new Directory(Paths.document, 'My backups');
      root.create();
      return { open: () => sandboxFolder(root), turnOff: () => root.delete() };
    },
  },
  android: {
    "Android's own storage": () => onAndroid('phone'),
    'a cloud drive on Android': () => onAndroid('cloud'),
    'a browser'() {
      const root = aDirectoryHandle();
      return { open: () => browserFolder(root), turnOff: () => (root.permission = 'prompt') };
    },
  },
};

describe.each(Object.entries(VERSIONS[Platform.OS]))('a folder in %s', (_name, setUp) => {
  let storage, folder;
  beforeEach(() => {
    storage = setUp();
    folder = storage.open();
  });

  test('has nothing at first, and does not mind being asked', async () => {
    expect([await folder.list(''), await folder.list('a/b'), await folder.read('a/b')]).toEqual([
      [],
      [],
      null,
    ]);
    await folder.remove('a/b');
    expect(await folder.list('')).toEqual([]);
  });

  test('gives back every byte under the same names, also after a reinstall', async () => {
    const everyByte = Uint8Array.from({ length: 256 }, (_, index) => index);
    await folder.write('Peña (2)/files/one', everyByte);
    await folder.write('Peña (2)/files/two 14.32.jpg', bytesOf('two'));
    await folder.write('Peña (2)/points/1.json', bytesOf('{}'));
    iCloud.evict();
    await AsyncStorage.clear();

    const later = storage.open();
    expect(await later.list('')).toEqual(['Peña (2)']);
    expect((await later.list('Peña (2)')).sort()).toEqual(['files', 'points']);
    expect((await later.list('Peña (2)/files')).sort()).toEqual(['one', 'two 14.32.jpg']);
    expect([...(await later.read('Peña (2)/files/one'))]).toEqual([...everyByte]);
    expect(await textAt(later, 'Peña (2)/files/two 14.32.jpg')).toBe('two');
    expect(Paths.cache.list()).toEqual([]);
  });

  test('replaces a file, with no old tail and no second copy', async () => {
    await folder.write('a/file', bytesOf('a much longer text'));
    iCloud.evict();
    await storage.open().write('a/file', bytesOf('short'));
    expect(await storage.open().list('a')).toEqual(['file']);
    expect(await textAt(storage.open(), 'a/file')).toBe('short');
  });

  test('removes a file or a whole folder, and nothing beside it', async () => {
    for (const path of ['a/one', 'a/two', 'b/c/three', 'bb/four']) await folder.write(path, bytesOf(path));
    iCloud.evict();
    await folder.remove('a/one');
    await folder.remove('b');
    expect((await folder.list('')).sort()).toEqual(['a', 'bb']);
    expect(await folder.list('a')).toEqual(['two']);
    expect(await folder.read('b/c/three')).toBeNull();

    await folder.write('b/c/five', bytesOf('five'));
    expect(await folder.list('b/c')).toEqual(['five']);
  });

  test('says when it is turned off', async () => {
    expect(await folder.isAvailable()).toBe(true);
    storage.turnOff();
    expect(await folder.isAvailable()).toBe(false);
  });
});

if (Platform.OS === 'ios') {
  test.each([
    ['a call that hangs', { hangs: true }],
    ['a download that never comes', { fetches: false }],
  ])('in iCloud, %s ends as slow', async (_what, fault) => {
    iCloud.signedIn = true;
    await iCloudFolder().write('file', bytesOf('text'));
    Object.assign(iCloud, fault).evict();
    jest.useFakeTimers();
    const reading = iCloudFolder()
      .read('file')
      .catch(({ problem }) => problem);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await reading).toBe('slow');
  });
} else {
  test.each(['phone', 'cloud'] as const)(
    'a listing that fails on a %s drive makes no "name (1)"',
    async (where) => {
      const { open } = onAndroid(where);
      await open().write('files/one', bytesOf('one'));
      for (const failing of ['Backups', 'files']) {
        androidDrive.listingFails = (name) => name === failing;
        await expect(open().write('files/one', bytesOf('two'))).rejects.toMatchObject({ problem: 'slow' });
      }
      expect(androidDrive.allNames()).toEqual(['Backups', 'files', 'one']);
    },
  );

  test('a full drive is called full, and the part that it took is written again', async () => {
    const folder = onAndroid('cloud').open();
    await folder.write('other', bytesOf('other'));
    androidDrive.full = true;
    await expect(folder.write('file', bytesOf('whole text'))).rejects.toMatchObject({ problem: 'full' });
    androidDrive.full = false;
    await folder.write('file', bytesOf('whole text'));
    expect([(await folder.list('')).sort(), await textAt(folder, 'file')]).toEqual([
      ['file', 'other'],
      'whole text',
    ]);
  });

  test('a write to a cloud drive does not walk the files in other folders', async () => {
    const { open } = onAndroid('cloud');
    const folder = open();
    for (let count = 0; count < 40; count++) await folder.write(`files/old/${count}`, bytesOf('old'));
    androidDrive.blockingLookups = 0;
    await open().write('files/new/one', bytesOf('new'));
    expect(androidDrive.blockingLookups).toBeLessThan(10);
  });
}
