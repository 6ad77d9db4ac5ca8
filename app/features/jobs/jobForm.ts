import * as z from 'zod/mini';
import { coordinatesText, readCoordinates } from '@/domain/coordinates';
import { FENCE_RADIUS_M } from '@/domain/fences';
import { LIMITS } from '@/domain/limits';
import type { Job } from '@/domain/records/job';
import { oneLine } from '@/domain/text';
import { i18n } from '@/locales/i18n';
import { optionalLine, requiredLine, requiredNumber, tooLongMessage, typedInput } from '@/utils/inputs';

export const jobForm = z.object({
  name: requiredLine(LIMITS.jobName),
  clientName: optionalLine(),
  address: optionalLine(),
  pin: typedInput(
    (typed, reject) =>
      readCoordinates(typed) ?? reject(i18n.t(typed.trim() ? 'jobs.form.unreadablePin' : 'jobs.form.noPin')),
  ),
  radiusM: z.pipe(
    typedInput((typed) => typed.replace(/m\s*$/i, '')),
    requiredNumber({ ...FENCE_RADIUS_M, whole: true }),
  ),
  referenceLines: typedInput((typed, reject) => {
    const lines = typed.split('\n').map(oneLine).filter(Boolean);
    const message =
      lines.map((line) => tooLongMessage(line, LIMITS.line)).find(Boolean) ??
      tooLongMessage(typed, LIMITS.note);
    return message ? reject(message) : lines;
  }),
  status: z.enum(['active', 'archived']),
});

export function jobFormValues(job: Job | undefined): z.input<typeof jobForm> {
  return {
    name: job?.name ?? '',
    clientName: job?.clientName ?? '',
    address: job?.address ?? '',
    pin: job ? coordinatesText(job) : '',
    radiusM: String(job?.radiusM ?? FENCE_RADIUS_M.usual),
    referenceLines: job?.referenceLines.join('\n') ?? '',
    status: job?.status ?? 'active',
  };
}
