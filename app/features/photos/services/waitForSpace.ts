import { create } from 'zustand';
import { files } from '@/device/files';
import { isStorageFull } from '@/device/storageFull';
import { pause } from '@/domain/pause';

const ROOM_FOR_A_SHOT_BYTES = 20_000_000;
export const RETRY_MS = 1000;

/** How many shots were taken but found the disk full. They keep trying. */
export const useShotsWaitingForSpace = create(() => 0);

const waits = new Set<readonly string[]>();

const countWaitingShots = () => useShotsWaitingForSpace.setState(new Set([...waits].flat()).size);

// The camera words a full disk like any other failure.
export const isOutOfSpace = async (error: unknown) =>
  isStorageFull(error) || (await files.freeBytes()) < ROOM_FOR_A_SHOT_BYTES;

/** Repeats the write for as long as the disk is full. */
export async function whenThereIsSpace<Value>(
  shotIds: readonly string[],
  write: () => Promise<Value>,
): Promise<Value> {
  try {
    for (;;) {
      try {
        return await write();
      } catch (error) {
        if (!(await isOutOfSpace(error))) throw error;
      }
      waits.add(shotIds);
      countWaitingShots();
      await pause(RETRY_MS);
    }
  } finally {
    if (waits.delete(shotIds)) countWaitingShots();
  }
}
