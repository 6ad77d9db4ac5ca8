import { LIMITS } from '../limits';
import type { ReportFormat } from '../records/report';
import type { ComposedReport } from './compose';
import { hasNothing } from './facts';

export type Obstacle =
  | { kind: 'clashingEdits' | 'noChangeOrder' | 'nothingRecorded' }
  | { kind: 'tooManyPhotos' | 'textTooLong'; size: number; limit: number };

/** What has to be put right before the report can be previewed or exported. */
export function obstacleTo(format: ReportFormat, { facts, body, written }: ComposedReport): Obstacle | null {
  const length = body.text.length > LIMITS.reportBody ? [...body.text].length : 0;
  if (body.clashingLines.length > 0) return { kind: 'clashingEdits' };
  if (facts.audience === 'changeOrder' && !facts.change) return { kind: 'noChangeOrder' };
  if (hasNothing(facts) && body.text === written.text) return { kind: 'nothingRecorded' };
  if (format === 'csv') return null;
  if (facts.photos.length > LIMITS.reportPhotos)
    return { kind: 'tooManyPhotos', size: facts.photos.length, limit: LIMITS.reportPhotos };
  return length > LIMITS.reportBody ? { kind: 'textTooLong', size: length, limit: LIMITS.reportBody } : null;
}
