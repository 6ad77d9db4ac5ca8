import { instantOfExif } from './exifTime';

test.each([
  ['2021:04:11 15:47:53', '+02:00', '2021-04-11T13:47:53Z'],
  ['2021:04:11 15:47:53', undefined, '2021-04-11T20:47:53Z'],
  ['2021-01-11T15:47:53', '   :  ', '2021-01-11T21:47:53Z'],
])('%s with the offset %s is %s', (dateTime, offset, utc) => {
  expect(instantOfExif(dateTime, offset, 'America/Chicago')).toBe(Date.parse(utc));
});

test.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  ', '2021:13:01 10:00:00'])(
  '%s is no date',
  (dateTime) => {
    expect(instantOfExif(dateTime, undefined, 'America/Chicago')).toBeNull();
  },
);
