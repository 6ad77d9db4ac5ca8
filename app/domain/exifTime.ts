import { instantsAt } from './timeZone';

/**
 * The instant of an EXIF date such as `2021:04:11 15:47:53`, or null for a blank or impossible one.
 * With no offset it is read in the given zone, so that it shows as the camera's clock did.
 */
export function instantOfExif(dateTime: unknown, offset: unknown, timeZone: string): number | null {
  const [, date, time, seconds] = /^(\d{4}\D\d\d\D\d\d)\D(\d\d:\d\d):(\d\d)/.exec(String(dateTime)) ?? [];
  const day = date?.replace(/\D/g, '-');
  if (!day || !time || Number.isNaN(Date.parse(`${day}T${time}Z`))) return null;
  const byOffset = /^[+-]\d\d:\d\d$/.test(String(offset)) && Date.parse(`${day}T${time}${offset}`);
  return (byOffset || instantsAt(day, time, timeZone)[0]) + Number(seconds) * 1000;
}
