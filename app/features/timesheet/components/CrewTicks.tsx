import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { CheckRow, RowGroup } from '@/components/Rows';
import type { Day } from '@/domain/calendar';
import { toggled } from '@/domain/collections';
import type { CrewFix, PersonsDay } from '../services/crewCorrections';
import { usePayWording } from '../usePayWording';

/** A break or a clock-out needs an entry on the day. */
export const canTake =
  (kind: CrewFix['kind']) =>
  ({ entries }: PersonsDay) =>
    kind === 'shift' || entries.length > 0;

interface CrewTicksProps {
  crew: PersonsDay[];
  day: Day;
  ticked: ReadonlySet<string>;
  onChange(ticked: ReadonlySet<string>): void;
}

/** People to tick, each with the time that they already have on the day. */
export function CrewTicks({ crew, day, ticked, onChange }: CrewTicksProps) {
  const { t } = useTranslation();
  const words = usePayWording();
  const [showsInactive, setShowsInactive] = useState(false);
  if (crew.length === 0) return <Notice tone="neutral" message={t('timesheet.fix.nobody')} />;

  const shown = crew.filter(
    ({ person, entries }) => showsInactive || person.active || entries.length > 0 || ticked.has(person.id),
  );
  const ids = shown.map(({ person }) => person.id);

  return (
    <RowGroup title={t('timesheet.fix.who')}>
      {shown.length > 1 && (
        <CheckRow
          label={t('timesheet.fix.everyone')}
          value={ids.every((id) => ticked.has(id))}
          onChange={(all) => onChange(new Set(all ? ids : []))}
        />
      )}
      {shown.map(({ person, entries }) => (
        <CheckRow
          key={person.id}
          label={person.name}
          detail={entries.map((entry) => words.shift(entry, entry.timeZone, day)).join('\n')}
          value={ticked.has(person.id)}
          onChange={() => onChange(toggled(ticked, person.id))}
        />
      ))}
      {shown.length < crew.length && (
        <Button
          variant="plain"
          label={t('timesheet.fix.showInactive')}
          onPress={() => setShowsInactive(true)}
        />
      )}
    </RowGroup>
  );
}
