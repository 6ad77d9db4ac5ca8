import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export async function phoneHasLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Asks for the phone's own face, fingerprint or passcode. A phone with no lock has nothing to ask. */
export async function passesPhoneLock(promptMessage: string): Promise<boolean> {
  return !(await phoneHasLock()) || (await authenticateAsync({ promptMessage })).success;
}
