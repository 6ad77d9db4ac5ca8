import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@/domain/calendar';
import type { Difference } from '@/domain/payroll/differences';
import { workweekOf, type RuleHistory } from '@/domain/payroll/schedule';
import { FROM_THE_BEGINNING } from '@/domain/records/pay';
import { useToday } from '@/hooks/useNow';
import { confirm } from '@/store/dialogs';
import { usePayWording } from './usePayWording';

/** When new rules or a new rate apply: the first from the beginning, a later one from a workweek's start. */
export function useDatedChange(history: RuleHistory, chosenBefore: readonly { effectiveFrom: Day }[]) {
  const { t } = useTranslation();
  const words = usePayWording();
  const thisWeek = workweekOf(history, useToday());
  const [isFirst] = useState(chosenBefore.length === 0);
  const [effectiveFrom, setEffectiveFrom] = useState(isFirst ? FROM_THE_BEGINNING : thisWeek.start);

  const replaced = chosenBefore.filter((earlier) => earlier.effectiveFrom > effectiveFrom);

  /** Shows the difference first, whenever the change reaches back or alters recorded time. */
  async function confirmWith(differences: Difference[]): Promise<boolean> {
    const reachesBack = !isFirst && effectiveFrom < thisWeek.start;
    if (differences.length === 0 && replaced.length === 0 && !reachesBack) return true;
    return confirm(
      {
        tone: 'wait',
        title: words.appliesFrom(effectiveFrom),
        message: t(differences.length > 0 ? 'timesheet.dated.differences' : 'timesheet.dated.noDifference'),
        details: [
          ...differences.map(words.difference),
          ...(replaced.length > 0 ? [t('timesheet.dated.replaces', { count: replaced.length })] : []),
        ],
      },
      t('timesheet.dated.apply'),
    );
  }

  return {
    isFirst,
    replacesOthers: replaced.length > 0,
    thisWeek,
    effectiveFrom,
    setEffectiveFrom,
    confirmWith,
  };
}
