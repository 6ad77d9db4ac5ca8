import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_SHADOW, CARD_SURFACE } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { CheckRow } from '@/components/Rows';
import type { NamedEntry } from '@/database/timeEntries';
import { isOverdue } from '@/domain/punches';
import { dayOf } from '@/domain/timeZone';
import { useFormat } from '@/hooks/useFormat';
import { toggleTick, useTickedIds } from '../ticks';
import type { RosterPerson } from '../types';

interface PersonCardProps {
  person: RosterPerson;
  now: number;
}

export const PersonCard = memo(function PersonCard({ person: { id, name, open }, now }: PersonCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const ticked = useTickedIds((ids) => ids.has(id));
  const onBreak = open?.status === 'onBreak';
  const state = open && isOverdue(open, now) ? 'stillIn' : onBreak ? 'onBreak' : 'working';

  function statusOf({ jobName, clockIn, breaks, timeZone }: NamedEntry) {
    const since = breaks.find(({ end }) => end === null)?.start ?? clockIn;
    const isToday = dayOf(since, timeZone) === dayOf(now, timeZone);
    const time = isToday ? format.time(since, timeZone) : format.dayAndTime(since, timeZone, 'monthDay');
    return t(onBreak ? 'clock.breakSince' : 'clock.inSince', { job: jobName, time });
  }

  return (
    <View
      className={`${CARD_SURFACE} border px-4 ${ticked ? 'border-accent' : 'border-card'}`}
      style={CARD_SHADOW}
    >
      <CheckRow
        dense
        label={name}
        detail={open ? statusOf(open) : t('clock.off')}
        value={ticked}
        onChange={() => toggleTick(id)}
      >
        {open && <Pill tone={state === 'working' ? 'go' : 'wait'} label={t(`clock.${state}`)} />}
      </CheckRow>
    </View>
  );
});
