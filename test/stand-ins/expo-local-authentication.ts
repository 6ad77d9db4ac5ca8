export const phoneLock = { isSet: true, ownerIsHolding: true };

export const SecurityLevel = { NONE: 0, SECRET: 1 };

export const getEnrolledLevelAsync = async () =>
  phoneLock.isSet ? SecurityLevel.SECRET : SecurityLevel.NONE;

export async function authenticateAsync() {
  if (!phoneLock.isSet) return { success: false, error: 'not_enrolled' };
  return phoneLock.ownerIsHolding ? { success: true } : { success: false, error: 'user_cancel' };
}

export function resetStandIn() {
  Object.assign(phoneLock, { isSet: true, ownerIsHolding: true });
}
