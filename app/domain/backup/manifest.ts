import * as z from 'zod/mini';
import { LANGUAGES } from '../records/language';
import { FolderError, type Bytes } from './folder';

export const FORMAT = 1;
export const INSTALL_PREFIX = 'Jobsite Photo Log ';
export const POINTS = 'points';
export const FILES = 'files';

const count = z.int().check(z.gte(0));

/** Where a file is in its install's folder. Its name is its SHA-256. */
const address = z.string().check(z.regex(/^files\/\d+\/\d+\/[0-9a-f]{64}$/));

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  number: count,
  date: z.iso.date(),
  time: z.iso.time({ precision: -1 }),
  company: z.string(),
  jobCount: count,
  photoCount: count,
  sizeBytes: count,
  /** The size of the install's whole folder, with the points that are kept beside this one. */
  folderBytes: count,
  settings: z.object({
    theme: z.enum(['system', 'light', 'dark']),
    language: z.catch(z.enum(['system', ...LANGUAGES]), 'system'),
  }),
  database: address,
  fileList: address,
});

export type Manifest = z.infer<typeof manifestSchema>;

const formatSchema = z.object({ format: z.number() });
const fileListSchema = z.array(z.tuple([z.string(), address]));

export const encodeJson = (value: unknown): Bytes => new TextEncoder().encode(JSON.stringify(value));

function decodeJson(bytes: Bytes | null): unknown {
  try {
    return bytes && JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

/** Null unless it is whole. */
export function parseManifest(bytes: Bytes | null): Manifest | null {
  const json = decodeJson(bytes);
  if ((formatSchema.safeParse(json).data?.format ?? 0) > FORMAT) throw new FolderError('newer');
  return manifestSchema.safeParse(json).data ?? null;
}

/** Each file's address, by its path in app storage. Null unless the list is whole. */
export function parseFileList(bytes: Bytes | null): Map<string, string> | null {
  const { data } = fileListSchema.safeParse(decodeJson(bytes));
  return data ? new Map(data) : null;
}

export const manifestName = ({ number, date }: Pick<Manifest, 'number' | 'date'>) =>
  `${String(number).padStart(5, '0')}-${date}.json`;

const PER_FOLDER = 50;

/** Files fill small numbered folders in turn, so a day's backup lists only the last few. */
export function addressOf({ id, sha256 }: { id: number; sha256: string }): string {
  const shelf = Math.floor(id / PER_FOLDER);
  return `${FILES}/${Math.floor(shelf / PER_FOLDER)}/${shelf % PER_FOLDER}/${sha256}`;
}
