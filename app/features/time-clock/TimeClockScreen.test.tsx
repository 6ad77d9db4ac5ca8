import { launchApp, openTab, tap, type } from '@test/app';
import { aCrewMember, aJob, anEntry, at, metersNorth, SITE } from '@test/records';
import { seed, setClock } from '@test/seed';
import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { phoneLock } from '@test/stand-ins/expo-local-authentication';
import { gps, isWatching, standAt } from '@test/stand-ins/expo-location';
import { setOnline } from '@test/stand-ins/expo-network';
import { Linking, Platform } from 'react-native';
import { database } from '@/database/connection';
import { listOpenEntries, selectEntries } from '@/database/timeEntries';

const kitchen = aJob();
const roof = aJob({ name: 'Roof', ...metersNorth(5000), lastActivityAt: 0 });
const [dana, luis] = [aCrewMember(), aCrewMember({ name: 'Luis Peña' })];
const onTheClock = async () =>
  (await listOpenEntries(database())).map((entry) => `${entry.crewName} ${entry.jobName}`).sort();

async function openTimeClock(records = {}) {
  await seed({ job: [roof, kitchen], crewMember: [dana, luis], ...records });
  await launchApp();
  await openTab('Time Clock');
}

async function clockDanaIn() {
  await tap(/^Dana/, 'checkbox');
  await tap('Clock in');
}

test('check 12: offline, everyone clocks in at the job they stand on, with a buzz and Undo', async () => {
  setOnline(false);
  standAt(roof);
  await openTimeClock();
  await tap('Everyone (2)', 'checkbox');
  await tap('Clock in');
  await screen.findByText('Dana Ortiz and Luis Peña clocked in');
  expect(await onTheClock()).toEqual(['Dana Ortiz Roof', 'Luis Peña Roof']);
  expect(notificationAsync).toHaveBeenCalledWith('success');
  await tap('Undo');
  expect(await onTheClock()).toEqual([]);
  await openTab('Settings');
  expect(isWatching()).toBe(false);
});

test('check 5: 400 m away is refused with the distance', async () => {
  standAt(metersNorth(400));
  await openTimeClock();
  await clockDanaIn();
  await screen.findByText("You're 400 m from the job site.");
  expect(await onTheClock()).toEqual([]);
});

test('check 7: a second job is blocked, and a switch is offered', async () => {
  await openTimeClock({
    timeEntry: [anEntry({ crewId: dana.id, jobId: roof.id, clockIn: Date.now() - 60_000 })],
  });
  await clockDanaIn();
  await screen.findByText('Already clocked in at another job');
  expect(await onTheClock()).toEqual(['Dana Ortiz Roof']);
  await tap('Switch job');
  expect(await onTheClock()).toEqual(['Dana Ortiz Kitchen']);
});

describe('the morning after a missed clock-out', () => {
  const leftOpen = (person, time, job = kitchen) =>
    anEntry({ crewId: person.id, jobId: job.id, clockIn: at(time) });
  beforeEach(() => setClock(at('2027-01-06 07:00')));

  test('one correction closes the crew that started together, and not the night shift', async () => {
    const sam = aCrewMember({ name: 'Sam Night' });
    await openTimeClock({
      crewMember: [dana, luis, sam],
      timeEntry: [
        leftOpen(dana, '2027-01-05 07:00'),
        leftOpen(luis, '2027-01-05 07:20'),
        leftOpen(sam, '2027-01-05 23:00'),
      ],
    });
    await screen.findByText('Dana Ortiz and Luis Peña have been on the clock for over 16 hours.');
    await tap('Set the clock-out time');
    await tap('Forgot to punch', 'radio');
    await tap('Set clock-out');
    const clockOut = at('2027-01-05 15:30');
    expect(await selectEntries(database(), (where) => where.and([]))).toMatchObject([
      { crewId: dana.id, clockOut },
      { crewId: luis.id, clockOut },
      { crewId: sam.id, clockOut: null },
    ]);
  });

  test.each([kitchen, roof])(
    'clocking in leads to the open shift at $name, never to a switch',
    async (job) => {
      await openTimeClock({ timeEntry: [leftOpen(dana, '2027-01-05 07:00', job)] });
      await tap('Everyone (2)', 'checkbox');
      await tap('Clock in');
      await screen.findByText('The last shift is still open');
      expect(await onTheClock()).toEqual([`Dana Ortiz ${job.name}`, 'Luis Peña Kitchen']);
      await tap('Set the clock-out time');
      await tap('Forgot to punch', 'radio');
      await tap('Set clock-out');
      expect(await onTheClock()).toEqual(['Luis Peña Kitchen']);
    },
  );

  test('Crew mode says how to go on, and offers no correction', async () => {
    await openTimeClock({ timeEntry: [leftOpen(dana, '2027-01-05 07:00')] });
    await tap('Crew mode');
    await tap('Start Crew mode');
    await clockDanaIn();
    await screen.findByText(/^Clock out, then clock in again/);
    expect(screen.queryByText('Set the clock-out time', { includeHiddenElements: true })).toBeNull();
  });
});

test('a fix that never comes, then a poor one, asks to wait and shows the accuracy', async () => {
  standAt(null);
  await openTimeClock();
  await clockDanaIn();
  await screen.findByText('Please wait for a better fix.');
  await tap('OK');
  act(() => standAt({ ...SITE, accuracyM: 340 }));
  await screen.findByText(/within 340 m now/);
  act(() => standAt({ ...SITE, accuracyM: 30 }));
  await tap('Clock in');
  expect(await onTheClock()).toEqual(['Dana Ortiz Kitchen']);
});

test.each([
  [{ permission: 'denied' }, 'Location is off for this app'],
  [{ permission: 'approximate' }, 'Precise location is off'],
  [{ servicesOn: false }, "This phone's location is off"],
])('%j blocks clock-in, with a link to settings', async (state, words) => {
  Object.assign(gps, state);
  Linking.openSettings.mockClear();
  await openTimeClock();
  await clockDanaIn();
  await screen.findByRole('heading', { name: words });
  await tap('Open settings');
  // Android's page for an app has no switch for the phone's location.
  const opens = state.servicesOn === false && Platform.OS === 'android' ? 'sendIntent' : 'openSettings';
  expect(Linking[opens]).toHaveBeenCalledTimes(1);
  expect(await onTheClock()).toEqual([]);
});

test('location is asked for only after a line on why', async () => {
  gps.permission = 'undetermined';
  await openTimeClock();
  await screen.findByText(/lets the crew clock in/);
  expect(gps.permission).toBe('undetermined');
  await tap('Allow location');
  await screen.findByText('Inside the fence');
});

test("Crew mode takes one name at a time, and the phone's unlock to leave", async () => {
  await openTimeClock();
  await tap('Crew mode');
  await tap('Start Crew mode');
  expect(screen.queryByRole('button', { name: /Timesheet|Add crew|^Crew$/ })).toBeNull();
  await tap(/^Luis/, 'checkbox');
  await clockDanaIn();
  expect(await onTheClock()).toEqual(['Dana Ortiz Kitchen']);

  phoneLock.ownerIsHolding = false;
  await tap('Leave Crew mode');
  expect(screen.getAllByRole('tab')).toHaveLength(2);
  phoneLock.ownerIsHolding = true;
  await tap('Leave Crew mode');
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('the crew editor reads "22,50", and keeps someone active while on the clock', async () => {
  await openTimeClock({ crewMember: [] });
  await tap('Add crew');
  await type('Name', ' Dana   Ortiz ');
  await type('Hourly rate', '22,50');
  await tap('Save');
  await clockDanaIn();
  await tap('Crew');
  await tap('Dana Ortiz');
  await screen.findByText('$22.50');
  await tap(/^Active/, 'switch');
  await tap('Save');
  await screen.findByText('Dana Ortiz is on the clock');
});
