import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import type { ReportChoice } from '@/domain/records/report';
import { saveNotes } from '@/features/job-notes/services/saveJobNotes';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { optionalNote } from '@/utils/inputs';

export const QUICK_KINDS = ['work', 'next'] as const;

const quickForm = z.object({ work: optionalNote(), next: optionalNote() });

/** The builder's "What was done?" and "What's next?", which become notes of the report's last day. */
export function useQuickNotes({ jobId, rangeEnd }: ReportChoice) {
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(quickForm),
    defaultValues: { work: '', next: '' },
  });
  useUnsavedGuard(formState.isDirty);

  /** False when a field shows an error. */
  async function save(): Promise<boolean> {
    let isSaved = false;
    await handleSubmit(async (texts) => {
      const kinds = QUICK_KINDS.filter((kind) => texts[kind]);
      await saveNotes(kinds.map((kind) => ({ jobId, date: rangeEnd, kind, area: null, text: texts[kind] })));
      reset();
      isSaved = true;
    })();
    return isSaved;
  }

  return { control, isDirty: formState.isDirty, save };
}

export type QuickNotesForm = ReturnType<typeof useQuickNotes>;
