import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/Rows';
import { listChangeOrders, listPunchItems } from '@/database/jobNotes';
import type { Day } from '@/domain/calendar';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { REPORT_ICONS } from '../reportIcons';

interface JobRecordRowsProps {
  jobId: string;
  /** The day of a new note. Today unless given. */
  date?: Day;
  title?: string;
  /** Rows that come first. */
  children?: ReactNode;
}

/** The ways to the records that reports are written from. */
export function JobRecordRows({ jobId, date, title, children }: JobRecordRowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useLiveQuery(['punchItem'], listPunchItems, jobId) ?? [];
  const orders = useLiveQuery(['changeOrder'], listChangeOrders, jobId) ?? [];
  return (
    <RowGroup title={title}>
      {children}
      <Row
        icon="create-outline"
        label={t('jobNotes.note.add')}
        onPress={() => navigation.navigate('NoteEdit', date ? { jobId, date } : { jobId })}
      />
      <Row
        icon={REPORT_ICONS.punch}
        label={t('jobNotes.punch.title')}
        detail={t('jobNotes.punch.openCount', { count: items.filter(({ done }) => !done).length })}
        onPress={() => navigation.navigate('PunchList', { jobId })}
      />
      <Row
        icon={REPORT_ICONS.changeOrder}
        label={t('jobNotes.change.title')}
        detail={t('jobNotes.change.count', { count: orders.length })}
        onPress={() => navigation.navigate('ChangeOrders', { jobId })}
      />
    </RowGroup>
  );
}
