import { memoryFolder, sha256 } from '@test/memoryFolder';
import { insertRecords, type Records } from '@test/records';
import { openSqlJs } from '@test/sqlJsConnection';
import { openLedger } from '@/database/backupLedger';
import { createDb } from '@/database/driver';
import { migrate } from '@/database/migrate';
import { readSnapshot } from '@/database/snapshot';
import type { Bytes, Folder } from '@/domain/backup/folder';
import { INSTALL_PREFIX } from '@/domain/backup/manifest';
import { DAYS_KEPT } from '@/domain/backup/retention';
import { createBackupStore } from '@/domain/backup/store';
import type { FolderFiles } from './pickedFolder';

/** A phone in Node: its database, and the app's own backup code over a folder. */
export async function openNodePhone(folder: Folder, readFile: (path: string) => Uint8Array | undefined) {
  const connection = await openSqlJs();
  await migrate(connection);
  const ledger = await openLedger(await openSqlJs(), `${INSTALL_PREFIX}0a1b2c3d`);
  const store = createBackupStore(folder, ledger, sha256, async () => {});

  return {
    connection,
    add: (records: Records) => insertRecords(createDb(connection), records),
    async backUp(now: number): Promise<void> {
      const snapshot = await readSnapshot(connection, now);
      if (!snapshot) throw new Error('Add records first');
      await store.upload(snapshot.about.date, {
        ...snapshot,
        era: 0,
        settings: { theme: 'system', language: 'system' },
        read: async (path) => (readFile(path) as Bytes | undefined) ?? null,
      });
      await store.prune(DAYS_KEPT);
    },
  };
}

/** What a backup folder holds after one backup of these records. */
export async function writeRestorePoint(
  records: Records,
  files: Record<string, Uint8Array>,
  now = Date.now(),
) {
  const written: FolderFiles = new Map();
  const phone = await openNodePhone(memoryFolder(written), (path) => files[path]);
  await phone.add(records);
  await phone.backUp(now);
  return written;
}
