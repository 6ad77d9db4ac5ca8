import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { searchReports } from '../services/searchReports';
import { ReportCard } from './ReportCard';

const FIRST_PAGE = 20;

interface ReportListProps {
  /** Null lists every job's. */
  jobId: string | null;
  search?: string;
  /** Shown above the list. */
  children: ReactNode;
}

export function ReportList({ jobId, search = '', children }: ReportListProps) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const reports = useLastLoaded(useLiveQuery(['report', 'job'], searchReports, jobId, search, limit));
  const empty = search.trim() ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('reports.history.noMatch')}
      message={t('reports.history.noMatchHint')}
    />
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={t('reports.history.empty')}
      message={t('reports.history.emptyHint')}
    />
  );
  return (
    <List
      data={reports}
      keyExtractor={({ id }) => id}
      onEndReached={() => reports?.length === limit && setLimit(limit * 2)}
      ListHeaderComponent={<View className="mb-3 gap-4">{children}</View>}
      ListEmptyComponent={reports && empty}
      renderItem={({ item }) => <ReportCard report={item} namesJob={!jobId} />}
    />
  );
}
