import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { ChoiceChips } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { findNote } from '@/database/jobNotes';
import type { Day } from '@/domain/calendar';
import { NOTE_KINDS, type DailyNote } from '@/domain/records/jobNotes';
import { REPORT_AUDIENCES } from '@/domain/records/report';
import { NOTE_KINDS_READ_BY } from '@/domain/reports/contents';
import { AreaField } from '@/features/photos/components/AreaField';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/types/routes';
import { optionalLine, requiredNote } from '@/utils/inputs';
import { FormDateField } from './components/FormDateField';
import { Existing, RecordEditor } from './components/RecordEditor';
import { saveNotes } from './services/saveJobNotes';

const noteForm = z.object({
  kind: z.enum(NOTE_KINDS),
  text: requiredNote(),
  area: optionalLine(),
  date: z.string(),
});

function NoteEditor({ jobId, date, note }: { jobId: string; date?: Day; note?: DailyNote }) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(noteForm),
    defaultValues: {
      kind: note?.kind ?? 'work',
      text: note?.text ?? '',
      area: note?.area ?? '',
      date: date ?? today,
    },
  });
  const { control } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const readers = REPORT_AUDIENCES.filter((audience) => NOTE_KINDS_READ_BY[audience].includes(kind))
    .map((audience) => t(`reportText.audience.${audience}`).toLowerCase())
    .join(', ');

  return (
    <RecordEditor
      title={t(note ? 'jobNotes.note.edit' : 'jobNotes.note.new')}
      table="dailyNote"
      jobId={jobId}
      id={note?.id}
      form={form}
      onSave={(values) => saveNotes([{ ...note, ...values, jobId }])}
    >
      <FormField
        multiline
        autoFocus={!note}
        control={control}
        name="text"
        label={t('jobNotes.note.text')}
        hint={readers ? t('jobNotes.note.readers', { readers }) : t('jobNotes.note.noReaders')}
      />
      <ChoiceChips
        label={t('jobNotes.note.kind')}
        options={NOTE_KINDS.map((value) => ({
          value,
          label: t(`jobNotes.kind.${value}`),
          icon: value === 'private' ? 'lock-closed-outline' : undefined,
        }))}
        value={kind}
        onChange={setKind}
      />
      <Controller
        control={control}
        name="area"
        render={({ field }) => <AreaField jobId={jobId} value={field.value} onChange={field.onChange} />}
      />
      <FormDateField control={control} name="date" />
    </RecordEditor>
  );
}

export function NoteEditScreen({ route: { params } }: ScreenProps<'NoteEdit'>) {
  if (!params.noteId) return <NoteEditor jobId={params.jobId} date={params.date} />;
  return (
    <Existing id={params.noteId} find={findNote}>
      {(note) => <NoteEditor jobId={note.jobId} date={note.date} note={note} />}
    </Existing>
  );
}
