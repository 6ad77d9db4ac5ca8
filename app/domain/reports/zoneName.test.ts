import { zoneNameAt } from './zoneName';

test.each([
  ['America/Chicago', '2027-01-15', 'CST'],
  ['America/Chicago', '2027-07-15', 'CDT'],
  ['America/St_Johns', '2027-01-15', 'GMT-3:30'],
  ['America/Bogota', '2027-01-15', 'GMT-5'],
])('%s on %s is %s, without the formatToParts that iOS gets wrong', (timeZone, day, name) => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  expect(zoneNameAt(Date.parse(day), timeZone)).toBe(name);
  expect(formatToParts).not.toHaveBeenCalled();
});
