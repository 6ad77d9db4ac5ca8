import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { enUS } from 'date-fns/locale/en-US';
import { offsetAt } from '../timeZone';

// Intl is slow on phones, and a zone has one name for each offset.
const names = new Map<string, string>();

/** Such as "CST", or "GMT+1" where there is no such name. */
export function zoneNameAt(instant: number, timeZone: string): string {
  const key = timeZone + offsetAt(instant, timeZone);
  const zoneName = names.get(key) ?? formatInTimeZone(instant, timeZone, 'zzz', { locale: enUS });
  names.set(key, zoneName);
  return zoneName;
}
