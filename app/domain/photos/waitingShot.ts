import * as z from 'zod/mini';
import { MINUTE_MS } from '../calendar';
import { FILED_BY, PHOTO_CATEGORIES } from '../records/photo';

const LONGEST_FILE_NAME = 255;

// A picture can wait through an app update, so the order of these fields is a stored format.
const waitingShot = z.object({
  id: z.string(),
  jobId: z.nullable(z.string()),
  filedBy: z.enum(FILED_BY),
  takenAt: z.coerce.number(),
  lat: z.nullable(z.coerce.number()),
  lng: z.nullable(z.coerce.number()),
  accuracyM: z.nullable(z.coerce.number()),
  category: z.enum(PHOTO_CATEGORIES),
  area: z.nullable(z.string()),
});
const FIELDS = z.keyof(waitingShot).options;

/** A shot that has a picture but no row yet. */
export type WaitingShot = z.infer<typeof waitingShot>;

// Libraries that take a URI would decode a percent sign.
const escape = (value: string | number | null) => encodeURIComponent(value ?? '').replaceAll('%', '=');
const unescape = (text = '') => decodeURIComponent(text.replaceAll('=', '%')) || null;

/**
 * A full disk refuses a row or a new folder, but still renames a file. So the picture waits at the top
 * of storage, under a name that says where it belongs. An area too long for the name is cut short.
 */
export function waitingPath(shot: WaitingShot): string {
  const name = `shot,${FIELDS.map((field) => escape(shot[field])).join()}.jpg`;
  if (name.length <= LONGEST_FILE_NAME || !shot.area) return name;
  return waitingPath({ ...shot, area: [...shot.area].slice(0, -1).join('').trimEnd() });
}

/** Undefined for any other file. */
export function shotWaitingAt(path: string): WaitingShot | undefined {
  const values = /^shot,(.*)\.jpg$/.exec(path)?.[1]?.split(',');
  if (!values) return;
  const fields = FIELDS.map((field, index) => [field, unescape(values[index])]);
  return waitingShot.safeParse(Object.fromEntries(fields)).data;
}

/** For a picture of which only the time is known. */
export const untracedShot = (id: string, takenAt: number): WaitingShot => ({
  id,
  jobId: null,
  filedBy: 'lastUsed',
  takenAt,
  lat: null,
  lng: null,
  accuracyM: null,
  category: 'progress',
  area: null,
});

/** The camera answers taps in turn, so a picture is for the earliest recent tap that still has none. */
export function tapBehind<Tap extends { takenAt: number }>(
  savedAt: number,
  taps: Iterable<Tap>,
): Tap | undefined {
  // Some phones keep a file's time in whole seconds.
  return [...taps]
    .sort((a, b) => a.takenAt - b.takenAt)
    .find(({ takenAt }) => takenAt < savedAt + 1000 && takenAt > savedAt - MINUTE_MS);
}
