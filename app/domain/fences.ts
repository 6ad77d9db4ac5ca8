export interface Point {
  lat: number;
  lng: number;
}

export interface Fence extends Point {
  radiusM: number;
}

/** A place as a device measured it. */
export interface Position extends Point {
  /** Null when unknown. */
  accuracyM: number | null;
}

export interface Fix extends Position {
  at: number;
  mocked: boolean;
}

export const FENCE_RADIUS_M = { min: 50, max: 1000, usual: 150 } as const;
export const WORST_USABLE_ACCURACY_M = 100;
const OLDEST_USABLE_FIX_MS = 60_000;

const EARTH_RADIUS_M = 6_371_000;
const radians = (degrees: number) => (degrees * Math.PI) / 180;
const METERS_PER_DEGREE = radians(EARTH_RADIUS_M);

export function distanceM(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Devices write (0, 0) when they have no location. */
export function hasLocation<Place extends { lat?: number | null; lng?: number | null }>(
  place: Place | null | undefined,
): place is Place & Point {
  const { lat, lng } = place ?? {};
  if (typeof lat !== 'number' || typeof lng !== 'number') return false;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

export function isUsable(fix: Fix | null, now: number): boolean {
  if (!hasLocation(fix) || fix.accuracyM === null) return false;
  // A fix from the future was taken before the clock was set back, so its age is unknown.
  return fix.accuracyM <= WORST_USABLE_ACCURACY_M && Math.abs(now - fix.at) <= OLDEST_USABLE_FIX_MS;
}

export function isInside(fence: Fence, position: Position): boolean {
  const reachM = fence.radiusM + Math.min(position.accuracyM ?? 0, WORST_USABLE_ACCURACY_M);
  // Latitude alone rules out nearly every fence, with no trigonometry.
  return (
    Math.abs(fence.lat - position.lat) * METERS_PER_DEGREE <= reachM && distanceM(fence, position) <= reachM
  );
}

/** Of the fences that hold the position, the one with the nearest center. Pass active jobs only. */
export function nearestFence<Site extends Fence>(jobs: readonly Site[], position: Position): Site | null {
  let nearest: Site | null = null;
  for (const job of jobs) {
    if (isInside(job, position) && (!nearest || distanceM(job, position) < distanceM(nearest, position)))
      nearest = job;
  }
  return nearest;
}

const wrapLongitude = (degrees: number) => ((((degrees + 180) % 360) + 360) % 360) - 180;

/** Meters on a flat plan around a point, which is true enough across a job site. */
interface Offset {
  eastM: number;
  northM: number;
}

export function offsetBetween(from: Point, to: Point): Offset {
  return {
    eastM: wrapLongitude(to.lng - from.lng) * METERS_PER_DEGREE * Math.cos(radians(from.lat)),
    northM: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

export function movedBy(from: Point, { eastM, northM }: Offset): Point {
  return {
    lat: Math.max(-90, Math.min(90, from.lat + northM / METERS_PER_DEGREE)),
    lng: wrapLongitude(from.lng + eastM / (METERS_PER_DEGREE * Math.cos(radians(from.lat)))),
  };
}
