import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SectionTitle } from '@/components/Rows';
import { useCompany } from '@/context/CompanyContext';
import { useDayName } from '@/hooks/useDayName';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { loadLog, type LogRow } from '../services/loadLog';
import { LogRowView } from './LogRowView';

const FIRST_PAGE = 16;

const isHeading = (row: LogRow | undefined) => !row || row.kind === 'day' || row.kind === 'job';

/** For one job, or for all of them. */
export function LogFeed({ jobId }: { jobId?: string }) {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const dayName = useDayName();
  const [count, setCount] = useState(FIRST_PAGE);
  const loaded = useLiveQuery(
    ['photo', 'timeEntry', 'dailyNote', 'job', 'crewMember'],
    loadLog,
    jobId,
    count,
    timeZone,
  );
  const log = useLastLoaded(loaded);
  if (!log) return null;

  // A card is cut into rows, so that a day with fifty entries mounts only those on screen.
  function renderRow({ item: row, index }: { item: LogRow; index: number }) {
    if (row.kind === 'day') {
      return (
        <View className="pb-2">
          <SectionTitle>{dayName(row.day)}</SectionTitle>
        </View>
      );
    }
    const top = row.kind === 'job' ? 'rounded-t-xl' : '';
    const bottom = isHeading(log?.rows[index + 1]) ? 'mb-4 rounded-b-xl border-b' : '';
    return (
      <View className={`border-x border-t border-hairline bg-card px-4 ${top} ${bottom}`}>
        <LogRowView row={row} />
      </View>
    );
  }

  return (
    <List
      data={log.rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      onEndReached={() => loaded?.hasMore && setCount(2 * Math.max(count, loaded.recordCount))}
      ListEmptyComponent={
        <EmptyState icon="journal-outline" title={t('dailyLog.empty')} message={t('dailyLog.emptyHint')} />
      }
    />
  );
}
