import { withIncomingRecords, type IncomingRecords, type Losses } from '@/database/incoming';
import type { NamedFile } from '@/database/snapshot';
import { sha256 } from '@/device/sha256';
import { FolderError, type Folder, type Step } from '@/domain/backup/folder';
import { createBackupReader, type Damage, type Download, type RestorePoint } from '@/domain/backup/reader';
import { accept, refuse, type Result } from '@/domain/result';
import { usePreferences } from '@/store/preferences';
import { insteadOfBackup } from './backUp';
import { fetchFiles } from './fetchFiles';
import { noteRestore } from './notableChanges';
import { clearLeftovers, dropSetAside, openSetAside, setAside, type SetAside } from './setAside';

/** What the user is asked on the way. A no leaves everything as it was. */
export interface RestoreQuestions {
  acceptLosses(losses: Losses): Promise<boolean>;
  acceptBadFiles(bad: NamedFile[], findPhoto: IncomingRecords['findPhoto']): Promise<boolean>;
}

export type RestoreResult = Result<null, Damage | { kind: 'declined' }>;

function checkAndSwap(download: Download, questions: RestoreQuestions, step: Step): Promise<RestoreResult> {
  return withIncomingRecords(download.database, async (incoming): Promise<RestoreResult> => {
    const part = await incoming.findDamage();
    if (part) return refuse({ kind: 'damaged', part });
    const losses = await incoming.findLosses();
    if (losses && !(await questions.acceptLosses(losses))) return refuse({ kind: 'declined' });

    const bad = await fetchFiles(incoming, download, step);
    if (bad.length > 0 && !(await questions.acceptBadFiles(bad, incoming.findPhoto)))
      return refuse({ kind: 'declined' });
    // A photo without its file still has a time, a place and a note. A logo has nothing.
    for (const file of bad) if (file.table === 'company') await incoming.setPath(file, null);

    await noteRestore();
    await incoming.swapIn(setAside);
    usePreferences.setState(download.settings);
    return accept(null);
  });
}

// The outcome is settled by now, and the next backup clears whatever this cannot.
const tidyUp = () => clearLeftovers().catch(() => {});

export function restorePoint(folder: Folder, point: RestorePoint, questions: RestoreQuestions, step: Step) {
  return insteadOfBackup(async (): Promise<RestoreResult> => {
    try {
      const download = await createBackupReader(folder, sha256).download(point);
      const result = download.ok ? await checkAndSwap(download.value, questions, step) : download;
      await tidyUp();
      return result;
    } catch (error) {
      // When the folder is at fault, what was fetched stays for the next try.
      if (!(error instanceof FolderError)) await tidyUp();
      throw error;
    }
  });
}

/** An undo is a restore like any other, so it can be undone in its turn. */
export function undoRestore(entry: SetAside, questions: RestoreQuestions, step: Step) {
  return insteadOfBackup(async () => {
    try {
      const result = await checkAndSwap(await openSetAside(entry), questions, step);
      if (result.ok) await dropSetAside(entry);
      return result;
    } finally {
      await tidyUp();
    }
  });
}
