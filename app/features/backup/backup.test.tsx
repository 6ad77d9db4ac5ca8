import { act, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, runRegisteredTasks } from 'expo-background-task';
import { androidDrive, folderPicker } from 'expo-file-system';
import { setOnline } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { iCloud } from 'react-native-cloud-storage';
import { launchApp, openTab, tap } from '@test/app';
import { addJob, addPhotos, backUpOn, listPoints, reinstall, turnOnCloud } from '@test/backup';
import { at } from '@test/records';
import { setClock } from '@test/seed';
import { closeDatabase } from '@/database/connection';
import { useBackupStatus } from './backupStatus';

let kitchen;
beforeEach(async () => {
  setClock(at('2027-01-05 07:00'));
  kitchen = await addJob('Kitchen');
});

const dates = async () => (await listPoints()).map(({ date }) => date);

function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  return act(async () => listening.forEach(([, listener]) => listener('active')));
}

test('it waits for a connection, then runs once a day: at launch, on a return, and in the background', async () => {
  await turnOnCloud();
  setOnline(false);
  await launchApp();
  await openTab('Settings');
  await screen.findByText('Waiting for a connection');
  expect(await dates()).toEqual([]);

  await act(async () => setOnline(true));
  await screen.findByText('Last backup: Jan 5, 2027, 7:00 AM');
  await screen.findByText('Everything is backed up');

  setClock(at('2027-01-05 12:00'));
  await act(() => addPhotos(kitchen.id, 2));
  await act(runRegisteredTasks);
  await screen.findByText('Not backed up yet: 2 photos');

  setClock(at('2027-01-06 06:30'));
  await returnToForeground();
  await screen.findByText('Last backup: Jan 6, 2027, 6:30 AM');

  await act(async () => screen.unmount());
  await closeDatabase();
  setClock(at('2027-01-07 02:00'));
  expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(await dates()).toEqual(['2027-01-07', '2027-01-06', '2027-01-05']);
});

test('after three days with no backup Jobs says so, and each refusal gets guidance until one works', async () => {
  useBackupStatus.setState({ atRiskSince: at('2027-01-02 07:00') });
  await launchApp();
  await screen.findByText('No backup for 3 days');
  await tap('Open Backup');
  await screen.findByText('Backups are off');

  if (Platform.OS === 'ios') {
    Object.assign(iCloud, { signedIn: true, cutsWritesShort: true });
    await tap('Back up now');
    await screen.findByText("The app can't use the folder");
    iCloud.cutsWritesShort = false;
  } else {
    folderPicker.uri = androidDrive.addFolder('phone');
    await tap('Back up now');
    await screen.findByText('On this phone only');
    expect(useBackupStatus.getState().atRiskSince).toBe(at('2027-01-02 07:00'));

    folderPicker.uri = androidDrive.addFolder('cloud');
    androidDrive.full = true;
    await tap(/^Backs up to “Backups”/);
    await screen.findByText("There isn't enough space");
    await tap('OK');
    androidDrive.full = false;
  }

  await tap(Platform.OS === 'ios' ? 'Back up now' : /^Backs up to “Backups”/);
  await waitFor(() => expect(useBackupStatus.getState().atRiskSince).toBeNull());
  await screen.findByText('1 job, 1 photo');
});

test("an earlier install's backups go only when the user deletes them", async () => {
  await turnOnCloud();
  await backUpOn('2027-01-04');
  await reinstall();
  await turnOnCloud();
  await addJob('Porch');
  await backUpOn('2027-01-05');

  await launchApp();
  await openTab('Settings');
  await tap('Restore points and new phone');
  await screen.findByText(/^Another phone or an earlier install · \d+ KB$/);
  await tap('Delete these backups');
  await tap('Delete');
  await screen.findByText(/^This phone/);
  expect(await dates()).toEqual(['2027-01-05']);
});
