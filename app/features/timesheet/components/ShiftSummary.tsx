import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { sumOf } from '@/domain/collections';
import { hoursText } from '@/domain/payroll/hours';
import type { RuleHistory } from '@/domain/payroll/schedule';
import { isLongShift, settleShift } from '@/domain/payroll/shifts';
import { inOneLine } from '@/domain/payroll/wording';
import { splitByDay, type PayEntry } from '@/domain/payroll/workedTime';
import { usePayWording } from '../usePayWording';

/** What the times on the form come to, or what is wrong with them. */
export function ShiftSummary({ entry, history }: { entry: PayEntry; history: RuleHistory }) {
  const { t } = useTranslation();
  const words = usePayWording();
  const checked = settleShift(entry, [], Infinity);
  if (!checked.ok) return <Notice tone="stop" message={words.fault(checked.refusal)} />;
  if (entry.clockOut === null) return <Notice tone="neutral" message={t('timesheet.edit.stillOpen')} />;

  const days = splitByDay(entry, history);
  const minutes = sumOf(days, ({ breakMinutes }) => breakMinutes);
  const message = inOneLine([
    t('timesheet.amount.worked', { hours: hoursText(sumOf(days, ({ workedMinutes }) => workedMinutes)) }),
    minutes > 0 && t('timesheet.amount.breaks', { minutes }),
    isLongShift(entry) && t('timesheet.flag.long'),
  ]);
  return <Notice tone={isLongShift(entry) ? 'wait' : 'accent'} icon="time" message={message} />;
}
