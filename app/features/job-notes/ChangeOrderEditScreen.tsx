import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { FormField } from '@/components/Field';
import { findChangeOrder } from '@/database/jobNotes';
import type { ChangeOrder } from '@/domain/records/jobNotes';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/types/routes';
import { optionalCents, optionalNote, optionalNumber, requiredNote } from '@/utils/inputs';
import { FormDateField } from './components/FormDateField';
import { PhotosField } from './components/PhotosField';
import { Existing, RecordEditor } from './components/RecordEditor';
import { saveChangeOrder } from './services/saveJobNotes';

const orderForm = z.object({
  scopeChange: requiredNote(),
  reason: optionalNote(),
  photoIds: z.array(z.string()),
  addedCostCents: optionalCents({ min: 0, max: 100_000_000 }),
  addedDays: optionalNumber({ min: 0, max: 1000 }),
  date: z.string(),
});

function OrderEditor({ jobId, order }: { jobId: string; order?: ChangeOrder }) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(orderForm),
    defaultValues: {
      scopeChange: order?.scopeChange ?? '',
      reason: order?.reason ?? '',
      photoIds: order?.photoIds ?? [],
      addedCostCents: order?.addedCostCents == null ? '' : (order.addedCostCents / 100).toFixed(2),
      addedDays: String(order?.addedDays ?? ''),
      date: order?.date ?? today,
    },
  });
  const { control } = form;

  return (
    <RecordEditor
      title={order ? t('reportText.change.title', { number: order.number }) : t('jobNotes.change.new')}
      table="changeOrder"
      jobId={jobId}
      id={order?.id}
      form={form}
      onSave={(values) => saveChangeOrder({ ...order, ...values, jobId })}
    >
      {(['scopeChange', 'reason'] as const).map((field) => (
        <FormField
          key={field}
          multiline
          control={control}
          name={field}
          label={t(`jobNotes.change.${field}`)}
          hint={t('jobNotes.change.textHint')}
        />
      ))}
      <Controller
        control={control}
        name="photoIds"
        render={({ field }) => (
          <PhotosField holds="several" jobId={jobId} value={field.value} onChange={field.onChange} />
        )}
      />
      {(['addedCostCents', 'addedDays'] as const).map((field) => (
        <FormField
          key={field}
          inputMode="decimal"
          control={control}
          name={field}
          label={t(`jobNotes.change.${field}`)}
          placeholder={t('common.optional')}
          hint={t('jobNotes.change.figureHint')}
        />
      ))}
      <FormDateField control={control} name="date" />
    </RecordEditor>
  );
}

export function ChangeOrderEditScreen({ route: { params } }: ScreenProps<'ChangeOrderEdit'>) {
  if (!params.orderId) return <OrderEditor jobId={params.jobId} />;
  return (
    <Existing id={params.orderId} find={findChangeOrder}>
      {(order) => <OrderEditor jobId={order.jobId} order={order} />}
    </Existing>
  );
}
