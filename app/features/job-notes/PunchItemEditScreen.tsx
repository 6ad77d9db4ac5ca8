import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/Field';
import { RowGroup, SwitchRow } from '@/components/Rows';
import { useCompany } from '@/context/CompanyContext';
import { findPunchItem } from '@/database/jobNotes';
import type { PunchItem } from '@/domain/records/jobNotes';
import { dayOf } from '@/domain/timeZone';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/types/routes';
import { requiredNote } from '@/utils/inputs';
import { PhotosField } from './components/PhotosField';
import { Existing, RecordEditor } from './components/RecordEditor';
import { savePunchItem } from './services/saveJobNotes';

const itemForm = z.object({
  text: requiredNote(),
  photoId: z.nullable(z.string()),
  doneOn: z.nullable(z.string()),
});

function ItemEditor({ jobId, item }: { jobId: string; item?: PunchItem }) {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useCompany();
  const form = useForm({
    resolver: zodResolver(itemForm),
    defaultValues: {
      text: item?.text ?? '',
      photoId: item?.photoId ?? null,
      doneOn: item?.doneAt ? dayOf(item.doneAt, timeZone) : null,
    },
  });
  const { control } = form;
  const { value: doneDay, onChange: setDoneDay } = useController({ control, name: 'doneOn' }).field;

  return (
    <RecordEditor
      comesInBatches
      title={t(item ? 'jobNotes.punch.edit' : 'jobNotes.punch.new')}
      table="punchItem"
      jobId={jobId}
      id={item?.id}
      form={form}
      onSave={({ doneOn, ...values }) => savePunchItem({ ...item, ...values, jobId }, doneOn)}
    >
      <FormField
        multiline
        autoFocus={!item}
        control={control}
        name="text"
        label={t('jobNotes.punch.text')}
        hint={t('jobNotes.punch.textHint')}
      />
      <Controller
        control={control}
        name="photoId"
        render={({ field }) => (
          <PhotosField
            holds="one"
            jobId={jobId}
            value={field.value ? [field.value] : []}
            onChange={([id = null]) => field.onChange(id)}
          />
        )}
      />
      <RowGroup>
        <SwitchRow
          label={t('jobNotes.punch.done')}
          value={doneDay !== null}
          onChange={(isDone) => setDoneDay(isDone ? today : null)}
        />
      </RowGroup>
      {doneDay && (
        <DateField label={t('jobNotes.punch.doneDay')} latest={today} value={doneDay} onChange={setDoneDay} />
      )}
    </RecordEditor>
  );
}

export function PunchItemEditScreen({ route: { params } }: ScreenProps<'PunchItemEdit'>) {
  if (!params.itemId) return <ItemEditor jobId={params.jobId} />;
  return (
    <Existing id={params.itemId} find={findPunchItem}>
      {(item) => <ItemEditor jobId={item.jobId} item={item} />}
    </Existing>
  );
}
