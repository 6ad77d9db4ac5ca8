import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { DayRange } from '@/domain/calendar';
import { nearestDayIn } from '@/domain/payroll/schedule';
import { useToday } from '@/hooks/useNow';

export function FixTimeButton({ period, ...job }: { period: DayRange; jobId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = nearestDayIn(period, useToday());
  return (
    <Button
      variant="secondary"
      icon="add"
      label={t('timesheet.fix.title')}
      className="shrink"
      onPress={() => navigation.navigate('CrewCorrection', { day, ...job })}
    />
  );
}
