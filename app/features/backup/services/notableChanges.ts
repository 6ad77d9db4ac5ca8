import { useBackupStatus } from '../backupStatus';

/** Keeps today's restore point, which still has the job, from being replaced by a later one. */
export async function noteJobDeleted(): Promise<void> {
  await useBackupStatus.setState(({ era }) => ({ era: era + 1 }));
}

/** A restore takes records away just as a delete does. */
export const noteRestore = noteJobDeleted;
