import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { addDays, type Day, type DayRange } from '@/domain/calendar';
import { isWithin } from '@/domain/payroll/workedTime';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { RangeSheet } from './RangeSheet';

interface PeriodStepperProps {
  period: DayRange;
  /** Given a day of the period wanted. */
  onChange(day: Day): void;
}

export function PeriodStepper({ period, onChange }: PeriodStepperProps) {
  const { t } = useTranslation();
  const days = useFormat().dayRange(period);
  const [picking, setPicking] = useState(false);
  const label = t(isWithin(period, useToday()) ? 'timesheet.period.current' : 'timesheet.period.label');

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-1">
      <IconButton
        icon="chevron-back"
        label={t('timesheet.period.previous')}
        onPress={() => onChange(addDays(period.start, -1))}
      />
      <Tappable
        label={t('common.labeledValue', { label, value: days })}
        onPress={() => setPicking(true)}
        className="flex-1 items-center justify-center"
      >
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
          {label}
        </Text>
        <Text variant="strong" color="accent" maxFontSizeMultiplier={1.3} className="text-center">
          {days}
        </Text>
      </Tappable>
      <IconButton
        icon="chevron-forward"
        label={t('timesheet.period.next')}
        onPress={() => onChange(addDays(period.end, 1))}
      />
      {picking && (
        <RangeSheet
          title={t('timesheet.period.label')}
          marked={period}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
