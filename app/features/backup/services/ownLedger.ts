import { deleteDatabaseAsync } from 'expo-sqlite';
import { openLedger, readInstall } from '@/database/backupLedger';
import { withOwnConnection } from '@/database/connection';
import { newId } from '@/device/ids';
import { installMark } from '@/device/installMark';
import type { Ledger } from '@/domain/backup/ledger';
import { INSTALL_PREFIX } from '@/domain/backup/manifest';

const LEDGER_NAME = 'backup-ledger.db';

export const newInstallName = () => INSTALL_PREFIX + newId().slice(0, 8);

/** From the next backup on, this install writes a new folder, and leaves its present one as it is. */
export const leaveOwnFolder = () => installMark.write('none');

/**
 * A folder is this install's only while the ledger and the device's mark both name it. A reinstall loses
 * the ledger and a phone-to-phone transfer loses the mark, so neither can touch the earlier folder.
 */
export async function withOwnLedger<Value>(work: (ledger: Ledger) => Promise<Value>): Promise<Value> {
  try {
    return await withOwnConnection(LEDGER_NAME, async (connection) => {
      let install = await readInstall(connection);
      if (!install || install !== (await installMark.read())) {
        install = newInstallName();
        await installMark.write(install);
      }
      return work(await openLedger(connection, install));
    });
  } catch (error) {
    // A damaged ledger would stop every backup from now on.
    if (/malformed|not a database/.test(String(error))) await deleteDatabaseAsync(LEDGER_NAME);
    throw error;
  }
}
