import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/Chip';
import { listLastCrewIds } from '@/database/punches';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { tickOnly, useTickedIds } from '../ticks';
import type { RosterPerson } from '../types';

interface CrewShortcutsProps {
  roster: RosterPerson[];
  jobId: string | undefined;
}

/** Ticks a whole crew in one tap: everyone, or this job's own people. */
export function CrewShortcuts({ roster, jobId }: CrewShortcutsProps) {
  const { t } = useTranslation();
  const tickedIds = useTickedIds();
  const lastCrewIds = useLiveQuery(['timeEntry'], listLastCrewIds, jobId);
  const hereNow = roster.filter(({ open }) => open && open.jobId === jobId);
  const jobCrew = hereNow.length > 0 ? hereNow : roster.filter(({ id }) => lastCrewIds?.includes(id));

  function chipFor(group: 'everyone' | 'hereNow' | 'lastCrew', people: RosterPerson[]) {
    const selected = people.length === tickedIds.size && people.every(({ id }) => tickedIds.has(id));
    return (
      <Chip
        icon={selected ? 'checkbox' : 'square-outline'}
        label={t(`clock.group.${group}`, { size: people.length })}
        selected={selected}
        onPress={() => tickOnly(selected ? [] : people.map(({ id }) => id))}
      />
    );
  }

  return (
    <ChipRow>
      {chipFor('everyone', roster)}
      {jobCrew.length > 0 &&
        jobCrew.length < roster.length &&
        chipFor(hereNow.length > 0 ? 'hereNow' : 'lastCrew', jobCrew)}
    </ChipRow>
  );
}
