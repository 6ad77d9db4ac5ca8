import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { LIMITS } from '@/domain/limits';
import { isOverdue } from '@/domain/punches';
import { namesText } from '../punchWords';
import type { RosterPerson } from '../types';

export function OverdueNotice({ roster, now }: { roster: RosterPerson[]; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overdue = roster.flatMap(({ open }) => (open && isOverdue(open, now) ? [open] : []));
  const [first] = overdue;
  if (!first) return null;
  return (
    <Notice
      message={t('clock.overdue', {
        names: namesText(overdue.map(({ crewName }) => crewName)),
        count: overdue.length,
        hours: LIMITS.longShiftHours,
      })}
      action={{
        label: t('clock.setClockOut'),
        onPress: () => navigation.navigate('MissedClockOut', { entryId: first.id }),
      }}
    />
  );
}
