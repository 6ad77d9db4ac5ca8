import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/DateField';
import type { Day } from '@/domain/calendar';
import { useToday } from '@/hooks/useNow';

interface FormDateFieldProps<Values extends FieldValues, Saved> {
  control: Control<Values, unknown, Saved>;
  name: FieldPathByValue<Values, Day>;
}

/** A record's date, which is never in the future. */
export function FormDateField<Values extends FieldValues, Saved>(props: FormDateFieldProps<Values, Saved>) {
  const { t } = useTranslation();
  const { value, onChange } = useController(props).field;
  return <DateField label={t('jobNotes.date')} latest={useToday()} value={value} onChange={onChange} />;
}
