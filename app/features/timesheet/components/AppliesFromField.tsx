import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Rows';
import { Text } from '@/components/Text';
import { addDays, type Day } from '@/domain/calendar';
import { workweekOf, type RuleHistory } from '@/domain/payroll/schedule';
import { FROM_THE_BEGINNING } from '@/domain/records/pay';
import { useFormat } from '@/hooks/useFormat';
import type { useDatedChange } from '../useDatedChange';
import { usePayWording } from '../usePayWording';
import { RangeSheet } from './RangeSheet';

const NAMED_STARTS = ['thisWeek', 'nextWeek', 'beginning'] as const;

interface AppliesFromFieldProps {
  change: ReturnType<typeof useDatedChange>;
  history: RuleHistory;
}

export function AppliesFromField({ change, history }: AppliesFromFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const { isFirst, thisWeek, effectiveFrom, setEffectiveFrom } = change;
  if (isFirst) return <Notice tone="neutral" message={t('timesheet.dated.first')} />;

  const starts = {
    thisWeek: thisWeek.start,
    nextWeek: addDays(thisWeek.end, 1),
    beginning: FROM_THE_BEGINNING,
  };
  const chosen = NAMED_STARTS.find((start) => starts[start] === effectiveFrom) ?? 'anotherWeek';

  return (
    <Card className="gap-3">
      <ChoiceChips<typeof chosen>
        label={t('timesheet.dated.label')}
        options={([...NAMED_STARTS, 'anotherWeek'] as const).map((value) => ({
          value,
          label: t(`timesheet.dated.${value}`),
        }))}
        value={chosen}
        onChange={(start) => (start === 'anotherWeek' ? setPicking(true) : setEffectiveFrom(starts[start]))}
      />
      <Text variant="small" color="muted">
        {t(chosen === 'beginning' ? 'timesheet.dated.allHint' : 'timesheet.dated.hint', {
          day: format.day(effectiveFrom, 'full'),
        })}
      </Text>
      {picking && (
        <RangeSheet
          title={t('timesheet.dated.anotherWeek')}
          marked={chosen === 'beginning' ? thisWeek : workweekOf(history, effectiveFrom)}
          onPick={(day) => setEffectiveFrom(workweekOf(history, day).start)}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

interface DatedHistoryProps<Dated> {
  history: readonly Dated[];
  describe(dated: Dated): string;
}

export function DatedHistory<Dated extends { effectiveFrom: Day }>({
  history,
  describe,
}: DatedHistoryProps<Dated>) {
  const { t } = useTranslation();
  const words = usePayWording();
  return (
    <RowGroup title={t('timesheet.history.title')}>
      {[...history].reverse().map((dated) => (
        <Row
          key={dated.effectiveFrom}
          label={words.appliesFrom(dated.effectiveFrom)}
          detail={describe(dated)}
        />
      ))}
    </RowGroup>
  );
}
