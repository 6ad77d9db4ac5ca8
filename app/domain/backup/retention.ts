import type { Day } from '../calendar';

export const DAYS_KEPT = 7;

/**
 * Of points in the order made, those to keep. A day is a run of points with one date, and dates are
 * never put in order, so a wrong clock loses nothing. A day keeps the last point of each era.
 */
export function pointsToKeep<Point extends { date: Day; era: number }>(
  points: Point[],
  days: number,
): Point[] {
  const kept: Point[] = [];
  let daysSeen = 0;
  for (const point of [...points].reverse()) {
    const [later] = kept;
    if (later?.date !== point.date && ++daysSeen > days) break;
    if (later?.date !== point.date || later.era !== point.era) kept.unshift(point);
  }
  return kept;
}
