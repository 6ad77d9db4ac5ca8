import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { listOpenEntries } from '@/database/timeEntries';
import type { Day } from '@/domain/calendar';
import type { ReportChoice } from '@/domain/records/report';
import { obstacleTo, type Obstacle } from '@/domain/reports/obstacles';
import { dayOf } from '@/domain/timeZone';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Action } from '@/types/controls';
import { obstacleWords, settleClashes } from '../refusals';
import type { OpenReport } from '../services/loadReport';

interface BuilderNoticesProps {
  report: OpenReport;
  lastRecordedDay: Day | null;
  onChoose(changes: Partial<ReportChoice>): void;
}

/** What stands between this report and a good one, each with its way on. */
export function BuilderNotices({ report, lastRecordedDay, onChoose }: BuilderNoticesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { jobId, template, audience, rangeStart, rangeEnd } = report.draft;
  const review = useAction(() => settleClashes(report.draft));
  const stillWorking = (useLiveQuery(['timeEntry'], listOpenEntries) ?? []).filter(
    (entry) => entry.jobId === jobId && dayOf(entry.clockIn, entry.timeZone) <= rangeEnd,
  );

  const obstacle = obstacleTo('pdf', report);
  const actions: Partial<Record<Obstacle['kind'], Action>> = {
    clashingEdits: { label: t('reports.clash.review'), onPress: review.run },
    noChangeOrder: {
      label: t('jobNotes.change.add'),
      onPress: () => navigation.navigate('ChangeOrderEdit', { jobId }),
    },
  };
  if (lastRecordedDay && lastRecordedDay < rangeStart) {
    actions.nothingRecorded = {
      label: t('reports.useDay', { day: format.day(lastRecordedDay, 'spoken') }),
      onPress: () => onChoose({ rangeStart: lastRecordedDay, rangeEnd: lastRecordedDay }),
    };
  }
  const lacksPairs = template === 'beforeAfter' && report.facts.pairs.length === 0;

  return (
    <>
      {obstacle && !(lacksPairs && obstacle.kind === 'nothingRecorded') && (
        <Notice {...obstacleWords(obstacle)} action={actions[obstacle.kind]} />
      )}
      {!obstacle && audience !== 'changeOrder' && actions.nothingRecorded && (
        <Notice tone="accent" message={t('reports.quietDates')} action={actions.nothingRecorded} />
      )}
      {lacksPairs && <Notice tone="accent" message={t('reports.pairs.none')} />}
      {audience === 'gc' && stillWorking.length > 0 && (
        <Notice icon="time-outline" message={t('reports.stillWorking', { count: stillWorking.length })} />
      )}
    </>
  );
}
