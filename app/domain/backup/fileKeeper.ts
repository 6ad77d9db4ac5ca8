import { FolderError, joinPath, type Bytes, type Folder, type Step } from './folder';
import type { Ledger, StoredFile } from './ledger';
import { addressOf } from './manifest';
import { createBackupReader, type Sha256 } from './reader';

const RECHECKED_EACH_RUN = 3;

/** Reads from app storage. Null when the file has gone. */
export type ReadFile = (path: string) => Promise<Bytes | null>;

/** Puts the files of one point into the install's folder: each content once, and one file at a time. */
export function createFileKeeper(folder: Folder, ledger: Ledger, sha256: Sha256, pointNumber: number) {
  const { readWhole } = createBackupReader(folder, sha256);

  async function check(file: StoredFile): Promise<'whole' | 'bad' | 'slow'> {
    const finding = await readWhole(ledger.install, addressOf(file)).then(
      (bytes) => (bytes ? ('whole' as const) : ('bad' as const)),
      (error: unknown) => {
        // iCloud cannot tell an empty file from one that it is still fetching.
        if (error instanceof FolderError && error.problem === 'slow') return 'slow' as const;
        throw error;
      },
    );
    file.checkedFor = finding === 'whole' ? pointNumber : null;
    await ledger.setChecked(file.id, file.checkedFor);
    return finding;
  }

  async function keep(bytes: Bytes, path?: string): Promise<StoredFile> {
    const file = await ledger.enterFile(await sha256(bytes), bytes.length, path);
    if (file.checkedFor !== null && (await check(file)) === 'whole') return file;
    await folder.write(joinPath(ledger.install, addressOf(file)), bytes);
    const finding = await check(file);
    if (finding !== 'whole') throw new FolderError(finding === 'slow' ? 'slow' : 'refused');
    return file;
  }

  /** Gives the paths that are stored, each with its file. */
  async function keepAll(paths: string[], read: ReadFile, step: Step): Promise<[string, StoredFile][]> {
    const known = await ledger.filesByPath();
    const stored = () =>
      paths.flatMap<[string, StoredFile]>((path) => {
        const file = known.get(path);
        return file?.checkedFor ? [[path, file]] : [];
      });

    async function secure(path: string) {
      const file = known.get(path);
      const finding = file ? await check(file) : 'bad';
      // One unreadable file must not keep all the others from being backed up.
      const bytes = finding === 'whole' ? null : await read(path).catch(() => null);
      if (bytes) known.set(path, await keep(bytes, path));
      return finding;
    }

    const longestUnchecked = stored().sort(([, a], [, b]) => Number(a.checkedFor) - Number(b.checkedFor));
    const waiting = paths.filter((path) => !known.get(path)?.checkedFor);
    for (const [index, path] of waiting.entries()) {
      await step(index, waiting.length);
      await secure(path);
    }

    // Bad files come in runs, so each one found starts the count again.
    let wholeInARow = 0;
    for (const [path] of longestUnchecked) {
      await step(waiting.length, waiting.length);
      const finding = await secure(path);
      wholeInARow = finding === 'whole' ? wholeInARow + 1 : 0;
      if (finding === 'slow' || wholeInARow === RECHECKED_EACH_RUN) break;
    }
    return stored();
  }

  return { keep, keepAll };
}
