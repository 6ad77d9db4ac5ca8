import { offsetAt } from '../timeZone';

// Intl is slow on phones, and a zone has one name for each offset.
const names = new Map<string, string>();

// Not `formatToParts`, which on iOS cuts "GMT-6" down to "GMT".
const askIntl = (instant: number, timeZone: string) =>
  new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' }).format(instant).replace(/^.*\s/, '');

/** Such as "CST", or "GMT+1" where there is no such name. */
export function zoneNameAt(instant: number, timeZone: string): string {
  const key = timeZone + offsetAt(instant, timeZone);
  const zoneName = names.get(key) ?? askIntl(instant, timeZone);
  names.set(key, zoneName);
  return zoneName;
}
