import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { Row, RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { useOpenJob } from '@/context/JobContext';
import { findClockInDays } from '@/database/entryDays';
import type { Db } from '@/database/schema';
import type { Day } from '@/domain/calendar';
import { timecardsOf } from '@/domain/payroll/timecards';
import { kindsIn } from '@/domain/payroll/timesheet';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { FixTimeButton } from './components/FixTimeButton';
import { JobTotalSheet } from './components/JobTotalSheet';
import { PeriodStepper } from './components/PeriodStepper';
import { TimecardList } from './components/TimecardList';
import { TotalTiles } from './components/TotalTiles';
import { loadPeriod, TIME_TABLES } from './services/periods';

/** Opens on the latest period in which the job has time. */
async function loadJobTime(db: Db, jobId: string, today: Day, steppedTo?: Day) {
  const days = await findClockInDays(db, { jobId });
  const { sheet, placed } = await loadPeriod(db, steppedTo ?? days?.end ?? today);
  return { sheet, cards: timecardsOf(sheet, placed, jobId), hasTime: days !== null };
}

export function JobTimeTab() {
  const { t } = useTranslation();
  const job = useOpenJob();
  const [steppedTo, setSteppedTo] = useState<Day>();
  const [showsTotal, setShowsTotal] = useState(false);
  const loaded = useLastLoaded(useLiveQuery(TIME_TABLES, loadJobTime, job.id, useToday(), steppedTo));
  if (!loaded) return <Loading />;
  const { sheet, cards, hasTime } = loaded;

  return (
    <Screen scrolls={false} footer={<FixTimeButton period={sheet.period} jobId={job.id} />}>
      <PeriodStepper period={sheet.period} onChange={setSteppedTo} />
      <TimecardList key={sheet.period.start} cards={cards} kinds={kindsIn(sheet)}>
        {cards.length > 0 ? (
          <TotalTiles people={cards} kinds={kindsIn(sheet)} />
        ) : (
          <EmptyState
            icon="time-outline"
            title={t(hasTime ? 'timesheet.empty.title' : 'timesheet.job.empty')}
            message={t('timesheet.empty.message')}
          />
        )}
        {hasTime && (
          <RowGroup>
            <Row
              icon="stats-chart-outline"
              label={t('timesheet.job.total')}
              onPress={() => setShowsTotal(true)}
            />
          </RowGroup>
        )}
      </TimecardList>
      {showsTotal && <JobTotalSheet jobId={job.id} onClose={() => setShowsTotal(false)} />}
    </Screen>
  );
}
