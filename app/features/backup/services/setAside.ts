import { isDatabaseOpen, readAtOneInstant } from '@/database/connection';
import { listNamedFiles, type NamedFile, type Snapshot } from '@/database/snapshot';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import type { Download } from '@/domain/backup/reader';
import { DAYS_KEPT } from '@/domain/backup/retention';
import { SET_ASIDE_FOLDER } from '@/domain/backup/storedPath';
import { DAY_MS } from '@/domain/calendar';
import { removePhotoFiles } from '@/features/photos/services/photoCopies';
import { usePreferences, type Preferences } from '@/store/preferences';

/** Records that a restore replaced. They and their files stay on the phone for a week, for Undo. */
export type SetAside = Snapshot['about'] & { id: string; at: number; settings: Preferences };

type Part = 'files.json' | 'records.db' | 'about.json';

const pathOf = (id: string, part: Part) => `${SET_ASIDE_FOLDER}/${id}/${part}`;

async function readJson<Value>(id: string, part: Part): Promise<Value | null> {
  const path = pathOf(id, part);
  return (await files.sizeOf(path)) === null ? null : JSON.parse(await files.readText(path));
}

const readFileList = async (id: string) => (await readJson<NamedFile[]>(id, 'files.json')) ?? [];

/** Notes files that may end up with no record, so that `clearLeftovers` finds them even after a kill. */
export async function noteFiles(named: NamedFile[]): Promise<string> {
  const id = newId();
  await files.write(pathOf(id, 'files.json'), JSON.stringify(named, ['table', 'id', 'path']));
  return id;
}

export async function setAside({ about, database, files: named }: Snapshot): Promise<void> {
  const id = await noteFiles(named);
  const entry: SetAside = { ...about, id, at: Date.now(), settings: usePreferences.getState() };
  await files.write(pathOf(id, 'records.db'), database);
  await files.write(pathOf(id, 'about.json'), JSON.stringify(entry));
}

/** Latest first. */
export async function listSetAside(): Promise<SetAside[]> {
  const ids = await files.list(SET_ASIDE_FOLDER);
  const entries = await Promise.all(ids.map((id) => readJson<SetAside>(id, 'about.json')));
  return entries.filter((entry) => entry !== null).sort((a, b) => b.at - a.at);
}

/** Of deleted records, those whose files can go now. The ones that Undo needs go when it lapses. */
export async function notNeededForUndo<Row extends { filePath: string }>(
  deleted: readonly Row[],
): Promise<Row[]> {
  const lists = await Promise.all((await listSetAside()).map(({ id }) => readFileList(id)));
  const needed = new Set(lists.flat().map(({ path }) => path));
  return deleted.filter(({ filePath }) => !needed.has(filePath));
}

export async function openSetAside({ id, settings }: SetAside): Promise<Download> {
  const database = await files.readBytes(pathOf(id, 'records.db'));
  return { database, settings, hashOf: () => undefined, read: async () => null };
}

export const dropSetAside = ({ id }: SetAside) => files.remove(pathOf(id, 'about.json'));

/** Removes what stopped restores and dropped records left: the files that nothing names any more. */
export async function clearLeftovers(): Promise<void> {
  const kept = (await listSetAside()).map(({ id }) => id);
  const leftovers = (await files.list(SET_ASIDE_FOLDER)).filter((id) => !kept.includes(id));
  if (leftovers.length === 0) return;

  const live = isDatabaseOpen() ? await readAtOneInstant(listNamedFiles) : [];
  const inUse = new Set(
    [live, ...(await Promise.all(kept.map(readFileList)))].flat().map(({ path }) => path),
  );
  for (const leftover of leftovers) {
    for (const { table, id, path } of await readFileList(leftover)) {
      if (inUse.has(path)) continue;
      await (table === 'photo' ? removePhotoFiles([{ id, filePath: path }]) : files.remove(path));
    }
    await files.remove(`${SET_ASIDE_FOLDER}/${leftover}`);
  }
}

export async function dropOldSetAside(): Promise<void> {
  for (const entry of await listSetAside())
    if (Date.now() - entry.at > DAYS_KEPT * DAY_MS) await dropSetAside(entry);
  await clearLeftovers();
}
