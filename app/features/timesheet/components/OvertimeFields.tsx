import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod/mini';
import { Card, CardTitle } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { FormField } from '@/components/Field';
import { SwitchRow } from '@/components/Rows';
import { Text } from '@/components/Text';
import { PRESET_NAMES, presetMatching, PRESETS } from '@/domain/payroll/presets';
import { overtimeForm, typedPreset } from '../overtimeForm';

const NUMBERS = [
  'overtimeDailyHours',
  'overtimeWeeklyHours',
  'doubleTimeDailyHours',
  'paidBreakMinutes',
] as const;

interface OvertimeFieldsProps {
  form: UseFormReturn<z.input<typeof overtimeForm>, unknown, z.output<typeof overtimeForm>>;
}

export function OvertimeFields({ form: { control, reset, setValue } }: OvertimeFieldsProps) {
  const { t } = useTranslation();
  const typed = useWatch({ control });
  const { data: rules } = overtimeForm.safeParse(typed);

  return (
    <Card className="gap-3 pb-1">
      <CardTitle title={t('timesheet.rules.overtime')} />
      <ChoiceChips
        label={t('timesheet.rules.presets')}
        options={PRESET_NAMES.map((value) => ({ value, label: t(`timesheet.rules.preset.${value}`) }))}
        value={rules && presetMatching(rules)}
        onChange={(preset) => reset(typedPreset(PRESETS[preset]), { keepDefaultValues: true })}
      />
      <Text variant="small" color="muted">
        {t('timesheet.rules.presetHint')}
      </Text>
      {NUMBERS.map((field) => (
        <FormField
          key={field}
          control={control}
          name={field}
          label={t(`timesheet.rules.${field}`)}
          placeholder={t('timesheet.rules.off')}
          inputMode={field === 'paidBreakMinutes' ? 'numeric' : 'decimal'}
        />
      ))}
      <SwitchRow
        label={t('timesheet.rule.seventhDay')}
        detail={t('timesheet.rules.seventhDayHint')}
        value={Boolean(typed.seventhDay)}
        onChange={(on) => setValue('seventhDay', on, { shouldDirty: true })}
      />
    </Card>
  );
}
