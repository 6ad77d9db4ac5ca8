import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_SHADOW, CARD_SURFACE } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { CheckRow } from '@/components/Rows';
import type { NamedEntry } from '@/database/timeEntries';
import { HOUR_MS } from '@/domain/calendar';
import { LIMITS } from '@/domain/limits';
import { dayOf } from '@/domain/timeZone';
import { useFormat } from '@/hooks/useFormat';
import type { RosterPerson } from '../types';

interface PersonCardProps {
  person: RosterPerson;
  now: number;
  ticked: boolean;
  onToggle(crewId: string): void;
  /** Left out in Crew mode. */
  onCorrect?(entryId: string): void;
}

export const PersonCard = memo(function PersonCard({
  person: { id, name, open },
  now,
  ticked,
  onToggle,
  onCorrect,
}: PersonCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const onBreak = open?.status === 'onBreak';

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
        label={name}
        detail={open ? statusOf(open) : t('clock.off')}
        value={ticked}
        onChange={() => onToggle(id)}
      >
        {open && (
          <Pill tone={onBreak ? 'wait' : 'go'} label={t(onBreak ? 'clock.onBreak' : 'clock.working')} />
        )}
      </CheckRow>
      {open && now - open.clockIn > LIMITS.longShiftHours * HOUR_MS && (
        <View className="pb-3">
          <Notice
            message={t('clock.forgotten', { hours: LIMITS.longShiftHours })}
            action={onCorrect && { label: t('clock.setClockOut'), onPress: () => onCorrect(open.id) }}
          />
        </View>
      )}
    </View>
  );
});
