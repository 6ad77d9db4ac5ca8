import { useTranslation } from 'react-i18next';
import { Card, CardTitle } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/Rows';
import { addDays, daysIn, latestWeekday, type DayRange } from '@/domain/calendar';
import { fullPeriodOf } from '@/domain/payroll/schedule';
import { weekdayName } from '@/domain/payroll/wording';
import { PAY_PERIODS, type PayRules } from '@/domain/records/pay';
import { useFormat } from '@/hooks/useFormat';

export type Schedule = Pick<PayRules, 'payPeriod' | 'payPeriodAnchor' | 'overnight'>;

interface ScheduleFieldsProps {
  schedule: Schedule;
  /** A pay period as it would be under this schedule. */
  period: DayRange;
  onChange(schedule: Schedule): void;
}

export function ScheduleFields({ schedule, period, onChange }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const sunday = latestWeekday(schedule.payPeriodAnchor, 0);
  const setAnchor = (payPeriodAnchor: string) => onChange({ ...schedule, payPeriodAnchor });

  return (
    <Card className="gap-3 pb-1">
      <CardTitle title={t('timesheet.period.label')} />
      <ChoiceChips
        hideLabel
        label={t('timesheet.period.label')}
        options={PAY_PERIODS.map((value) => ({ value, label: t(`timesheet.rule.period.${value}`) }))}
        value={schedule.payPeriod}
        onChange={(payPeriod) => onChange({ ...schedule, payPeriod })}
      />
      {schedule.payPeriod === 'biweekly' ? (
        <DateField
          label={t('timesheet.rules.anchor')}
          hint={t('timesheet.rule.workweek', { weekday: weekdayName(t, schedule.payPeriodAnchor) })}
          value={fullPeriodOf(schedule, period.start).start}
          onChange={setAnchor}
        />
      ) : (
        <ChoiceChips
          label={t('timesheet.rules.workweek')}
          options={daysIn({ start: sunday, end: addDays(sunday, 6) }).map((value) => ({
            value,
            label: format.day(value, 'weekday'),
          }))}
          value={schedule.payPeriodAnchor}
          onChange={setAnchor}
        />
      )}
      <Notice
        tone="accent"
        icon="calendar"
        message={t('timesheet.rules.periodWillBe', { days: format.dayRange(period) })}
      />
      <SwitchRow
        label={t('timesheet.rule.startDate')}
        detail={t('timesheet.rules.overnightHint')}
        value={schedule.overnight === 'startDate'}
        onChange={(on) => onChange({ ...schedule, overnight: on ? 'startDate' : 'split' })}
      />
    </Card>
  );
}
