import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import { ChoiceChips } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { listRecentReasons } from '@/database/corrections';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { requiredLine } from '@/utils/inputs';

const MOST_OFFERED = 4;
const reasonForm = z.object({ reason: requiredLine() });

export function useReasonForm() {
  return useForm({ resolver: zodResolver(reasonForm), defaultValues: { reason: '' } });
}

/** Typed, or picked from the latest ones used. */
export function ReasonField({ control }: Pick<ReturnType<typeof useReasonForm>, 'control'>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'reason' });
  const recent = useLiveQuery(['correction'], listRecentReasons) ?? [];
  const offered = new Set([...recent, t('timesheet.reason.forgot'), t('timesheet.reason.mistake')]);

  return (
    <View className="gap-2">
      <FormField
        control={control}
        name="reason"
        label={t('timesheet.reason.label')}
        hint={t('timesheet.reason.hint')}
      />
      <ChoiceChips
        hideLabel
        label={t('timesheet.reason.recent')}
        options={[...offered].slice(0, MOST_OFFERED).map((reason) => ({ value: reason, label: reason }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
