/** Even a pause of no length lets waiting taps and frames through. */
export function pause(ms = 0): Promise<undefined> {
  return new Promise((resolve) => setTimeout(() => resolve(undefined), ms));
}
