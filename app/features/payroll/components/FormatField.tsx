import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerField } from '@/components/Field';
import { RadioRow } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { isProvider } from '@/domain/payroll/providers';
import { PAYROLL_FORMATS, type PayrollFormat } from '@/domain/records/pay';
import type { IconName } from '@/types/controls';

export function iconOfFormat(format: PayrollFormat): IconName {
  if (isProvider(format)) return 'business-outline';
  return format === 'timecards' ? 'document-text-outline' : 'grid-outline';
}

interface FormatFieldProps {
  format: PayrollFormat;
  onChange(format: PayrollFormat): void;
}

export function FormatField({ format, onChange }: FormatFieldProps) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const label = t('payroll.formatLabel');
  const about = (of: PayrollFormat) => (isProvider(of) ? undefined : t(`payroll.format.${of}.about`));

  return (
    <>
      <PickerField
        label={label}
        value={t(`payroll.format.${format}.name`)}
        hint={about(format) ?? t('payroll.publishedLayout')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet title={label} onClose={() => setPicking(false)}>
          <View role="radiogroup" aria-label={label}>
            {PAYROLL_FORMATS.map((option) => (
              <RadioRow
                key={option}
                icon={iconOfFormat(option)}
                label={t(`payroll.format.${option}.name`)}
                detail={about(option)}
                selected={option === format}
                onPress={() => {
                  setPicking(false);
                  onChange(option);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
