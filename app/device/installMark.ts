import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'install';
// Readable by the background task while the phone is locked, and left behind by a phone-to-phone transfer.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A word that only this device can read back. On iOS it outlives a reinstall. */
export const installMark = {
  read: (): Promise<string | null> => getItemAsync(KEY, OPTIONS),
  write: (mark: string): Promise<void> => setItemAsync(KEY, mark, OPTIONS),
};
