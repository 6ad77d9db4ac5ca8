export interface Arrival {
  /** The time that the location service gave the fix. */
  stampedAt: number;
  /** The phone's clock when the app received it. */
  arrivedAt: number;
}

const PACE_TOLERANCE_MS = 400;

/**
 * When a fix was taken, by the phone's clock. Satellites stamp their own time, so on a phone set five
 * minutes fast every fix would look too old. Stamps that keep pace with their arrival are live.
 */
export function timeOfFix(latest: Arrival, previous: Arrival | undefined): number {
  if (!previous) return latest.stampedAt;
  const stampGap = latest.stampedAt - previous.stampedAt;
  const arrivalGap = latest.arrivedAt - previous.arrivedAt;
  const isLive = stampGap > 2 * PACE_TOLERANCE_MS && Math.abs(stampGap - arrivalGap) <= PACE_TOLERANCE_MS;
  return isLive ? latest.arrivedAt : latest.stampedAt;
}
