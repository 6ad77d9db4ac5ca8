import { act, screen } from '@testing-library/react-native';
import { Directory, folderPicker, Paths } from 'expo-file-system';
import { databases } from 'expo-sqlite';
import { Platform } from 'react-native';
import { iCloud } from 'react-native-cloud-storage';
import { launchApp, tap, type } from '@test/app';
import { addJob, backUpOn, listPoints, noStep, phoneContents, reinstall, turnOnCloud } from '@test/backup';
import { openSqlJs } from '@test/sqlJsConnection';
import { closeDatabase, openDatabase } from '@/database/connection';
import { sandboxFolder } from '@/device/folders/sandboxFolder';
import { copyEverything } from '@/features/backup/services/folders';

async function backUpAKitchen() {
  await turnOnCloud();
  await addJob('Kitchen', 2);
  await backUpOn('2027-01-05');
  return phoneContents();
}

async function launchAfterReinstall() {
  await reinstall();
  iCloud.evict();
  await launchApp();
  if (Platform.OS === 'android') await tap('I have a backup');
}

test('a fresh install lists the restore points, and Restore loads the jobs and photos', async () => {
  const contents = await backUpAKitchen();
  await launchAfterReinstall();
  await screen.findByText('1 job, 2 photos');
  await tap('Restore Jan 5, 2027, 5:00 PM');
  await screen.findByText('Kitchen');
  expect((await phoneContents()).hashes).toEqual(contents.hashes);
});

test('Start fresh leaves the restore points, and going back keeps the name typed', async () => {
  await backUpAKitchen();
  await launchAfterReinstall();
  await tap('Start fresh');
  await type('Company name', ' Peña  Roofing ');
  await tap('Back');
  await tap('Start fresh');
  await tap('Get started');
  await screen.findByText(/No jobs yet/);
  expect((await phoneContents()).rows.company).toMatchObject([{ name: 'Peña Roofing' }]);
  expect(await listPoints()).toMatchObject([{ jobCount: 1 }]);
});

test('with cloud off there is guidance and no code, and setup goes on', async () => {
  await launchApp();
  await screen.findByText(/Turn on cloud storage for this app in system settings to enable backups/);
  expect(screen.queryByText(/ERR|error/)).toBeNull();
  await tap('Continue');
  expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('a backup that iCloud lists late is still offered', async () => {
    await backUpAKitchen();
    const items = [...iCloud.items];
    iCloud.items.clear();
    await launchAfterReinstall();
    await screen.findByText(/No backup found so far/);
    items.forEach((item) => iCloud.items.set(...item));
    expect(await screen.findByText('1 job, 2 photos')).toBeOnTheScreen();
  });

  test('an iPhone restores from a picked folder, and says when it holds no backup', async () => {
    const [stick, empty] = ['Stick', 'Empty'].map((name) => Paths.cache.createDirectory(name));
    await addJob('Kitchen');
    await copyEverything(sandboxFolder(new Directory(stick.uri)), noStep);
    await launchAfterReinstall();

    folderPicker.uri = empty.uri;
    await tap('I have a backup');
    await screen.findByText('No backup in that folder');
    await tap('OK');
    folderPicker.uri = stick.uri;
    await tap('I have a backup');
    await tap(/^Restore /);
    expect(await screen.findByText('Kitchen')).toBeOnTheScreen();
  });
}

async function launchOnDatabase(change: (bytes: Uint8Array) => void) {
  const bytes = await databases.get('records.db').serializeAsync();
  change(bytes);
  await closeDatabase();
  const file = await openSqlJs(bytes);
  databases.set('records.db', file);
  await launchApp();
  return { file, writes: jest.spyOn(file, 'replaceWith') };
}

test('a database that will not open offers the restore list, and is left where it is', async () => {
  const contents = await backUpAKitchen();
  const { file, writes } = await launchOnDatabase((bytes) => bytes.fill(7, 100));
  await screen.findByText("Your records couldn't be opened");
  await tap(/^Restore /);
  await screen.findByText('Kitchen');

  await act(async () => screen.unmount());
  await closeDatabase();
  await openDatabase();
  expect((await phoneContents()).hashes).toEqual(contents.hashes);
  expect(databases.get('records.db')).toBe(file);
  expect(writes).not.toHaveBeenCalled();
});

test('a database from a newer version asks for an update, and offers nothing that would replace it', async () => {
  const LAST_BYTE_OF_VERSION = 63;
  await launchOnDatabase((bytes) => (bytes[LAST_BYTE_OF_VERSION] = 200));
  await screen.findByText('Update the app');
  expect(screen.queryByRole('button')).toBeNull();
});
