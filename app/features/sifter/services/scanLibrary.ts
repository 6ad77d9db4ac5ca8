import { database } from '@/database/connection';
import { listJobs } from '@/database/jobs';
import { photoLibrary } from '@/device/photoLibrary';
import type { LibraryPhoto, ListedPhoto } from '@/device/photoLibrary.types';
import { addDays, type DayRange } from '@/domain/calendar';
import { hasLocation, nearestFence } from '@/domain/fences';
import { startOfDay } from '@/domain/timeZone';
import type { Findings, FoundPhoto } from '../types';
import { notYetFiled } from './notYetFiled';

// Small, since Android opens each file to read its location.
const BATCH_SIZE = 12;
const REPORT_EVERY_MS = 400;

export const NO_FINDINGS: Findings = {
  photos: [],
  checked: 0,
  total: 0,
  leftOut: { otherDates: 0, alreadyFiled: 0, elsewhere: 0 },
};

interface ScanOptions {
  /** Null is any date. */
  range: DayRange | null;
  timeZone: string;
  signal: AbortSignal;
  onProgress(soFar: Findings): void;
}

/** Looks for work photos, until the library ends or the signal aborts. */
export async function scanLibrary({ range, timeZone, signal, onProgress }: ScanOptions): Promise<Findings> {
  const jobs = await listJobs(database(), 'active');
  const span = range && {
    from: startOfDay(range.start, timeZone),
    before: startOfDay(addDays(range.end, 1), timeZone),
  };
  const listed: ListedPhoto[] = [];
  const found = new Map<string, FoundPhoto>();
  const leftOut = { ...NO_FINDINGS.leftOut };
  let checked = 0;
  let reportedAt = -Infinity;
  const findings = () => ({
    photos: [...found.values()],
    checked,
    total: listed.length,
    leftOut: { ...leftOut },
  });

  function offer(photo: LibraryPhoto) {
    const { place } = photo;
    const job = hasLocation(place) ? nearestFence(jobs, { ...place, accuracyM: null }) : null;
    if (hasLocation(place) && !job) leftOut.elsewhere++;
    else found.set(photo.id, { ...photo, job });
  }

  async function checkBatch() {
    const batch = await Promise.all(listed.slice(checked, checked + BATCH_SIZE).map((read) => read()));
    const inRange = batch.filter(({ takenAt }) => !span || (takenAt >= span.from && takenAt < span.before));
    const unfiled = await notYetFiled(inRange);
    unfiled.forEach(offer);
    leftOut.otherDates += batch.length - inRange.length;
    leftOut.alreadyFiled += inRange.length - unfiled.length;
    checked += batch.length;
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    onProgress(findings());
  }

  // One batch for each page listed brings early results, and a true total soon after.
  for await (const page of photoLibrary.list(span, timeZone)) {
    if (signal.aborted) break;
    page.forEach((photo) => listed.push(photo));
    await checkBatch();
  }
  while (checked < listed.length && !signal.aborted) await checkBatch();
  return findings();
}
