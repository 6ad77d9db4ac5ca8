import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { launchApp, openTab, tap, type } from '@test/app';
import { at, PRO } from '@test/records';
import { seed, setClock } from '@test/seed';
import { aShift, recordsOf } from '@test/shifts';
import { act, screen } from '@testing-library/react-native';
import { sharedFiles } from 'expo-sharing';
import { Platform } from 'react-native';
import { database } from '@/database/connection';
import { findEntry } from './services/corrections';

const monday = aShift('2027-01-04 07:00-17:00 12:00-12:30');
const SETTLED = { payrollState: [{ id: 1, rulesChosen: true, rulesConfirmed: true, lastFormat: 'csv' }] };

async function openTimesheet(records, now = '2027-01-08 16:00') {
  setClock(at(now));
  await seed(records);
  await launchApp();
  await openTab('Time Clock');
  await tap('Timesheet');
}

async function pickTime(label, time) {
  await tap(new RegExp(`^${label}: `));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByProps({ mode: 'time' }).props;
  await act(async () => picker.onValueChange({}, new Date(`2001-01-15T${time}:00Z`)));
  if (Platform.OS === 'ios') await tap('Done');
}

test('a free user exports by way of the Paywall, corrects the entry and sees what changed', async () => {
  await openTimesheet(recordsOf(monday));
  for (const tile of ['Worked 9.50', 'Regular 8.00', 'Overtime 1.50']) await screen.findByLabelText(tile);

  await tap('Export payroll');
  await tap('Export');
  await tap('Start free trial');
  await screen.findByText('Workweek starts on Monday');
  await tap('Yes, export');
  await screen.findByText('Share an earlier export again');
  expect(sharedFiles).toEqual([
    {
      name: 'payroll-2027-01-04-to-2027-01-10.csv',
      mimeType: 'text/csv',
      text: '\uFEFFname,date,job,regular hours,overtime hours,break minutes\r\nDana Ortiz,2027-01-04,Kitchen,8.00,1.50,30\r\n',
    },
  ]);

  await tap('Back');
  await tap(/^Dana Ortiz, Mon, Jan 4/);
  await pickTime('Clock-out', '17:30');
  await tap('Save correction');
  await screen.findByText('Fill this in.');
  await type('Reason', 'Cleanup');
  await tap('Save correction');
  await screen.findByText(/Dana Ortiz: \+0.50 overtime/);
});

test('in the repeated hour, editing one end leaves the other where it was', async () => {
  const night = aShift('2026-11-01 00:30-01:30', { clockOut: Date.parse('2026-11-01T01:30:20-06:00') });
  await openTimesheet(recordsOf(night), '2026-11-01 09:00');
  await tap(/12:30 AM – 1:30 AM \(second time\)/);
  await pickTime('Clock-in', '01:45');
  await screen.findByText('0.75 h worked');
  await tap('Forgot to punch', 'radio');
  await tap('Save correction');
  await screen.findByLabelText('Worked 0.75');
  expect((await findEntry(database(), night.id)).clockOut).toBe(night.clockOut);
});

test('lunch is added for everyone at once', async () => {
  await openTimesheet(
    recordsOf(aShift('2027-01-08 07:00-15:00'), aShift('2027-01-08 07:00-15:00', { name: 'Ben' })),
  );
  await tap('Missed time');
  await tap('A break', 'radio');
  await tap('Everyone', 'checkbox');
  await type('Reason', 'Nobody punched lunch');
  await tap('Add break');
  expect(await screen.findByLabelText('Worked 15.00')).toBeTruthy();
});

test('a later change of rules starts with this workweek, after showing the difference', async () => {
  await openTimesheet({ ...recordsOf(monday, aShift('2026-12-28 07:00-17:00')), ...SETTLED });
  await tap(/^Pay rules: Overtime after 8 h a day/);
  await tap('US federal', 'radio');
  await tap('Save rules');
  await screen.findByText('Dana Ortiz: +1.50 regular · −1.50 overtime');
  await tap('Apply the change');
  await screen.findByLabelText('Overtime 0.00');
  await tap('Previous pay period');
  expect(await screen.findByLabelText('Overtime 2.00')).toBeTruthy();
});

test("a provider's codes are asked for when it is first chosen, and checked", async () => {
  await openTimesheet({ ...recordsOf(monday), ...SETTLED, ...PRO });
  await tap('Export payroll');
  await tap(/^Format/);
  await tap('ADP Workforce Now', 'radio');
  await type('Company code', ' k7q ');
  await type('File number, Dana Ortiz', '21-4');
  await tap('Confirm and save');
  await screen.findByText('Use digits only.');
  await type('File number, Dana Ortiz', '000214');
  await tap('Confirm and save');
  await tap('Export');
  await screen.findByText('Share an earlier export again');
  expect(sharedFiles).toMatchObject([
    { name: 'PRK7QEPI.csv', text: expect.stringContaining('K7Q,270110,000214,8.00,1.50,,') },
  ]);
});
