import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Loading } from '@/components/Loading';
import { RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { listExports } from '@/database/payrollExports';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { KeptExportRow } from './components/KeptExportRow';

const PAGE_SIZE = 30;

export function KeptExportsScreen() {
  const { t } = useTranslation();
  const [count, setCount] = useState(PAGE_SIZE);
  const kept = useLastLoaded(useLiveQuery(['payrollExport'], listExports, count));

  return (
    <Screen title={t('payroll.kept.title')} scrolls={false}>
      {kept ? (
        <List
          data={kept}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <RowGroup>
              <KeptExportRow made={item} />
            </RowGroup>
          )}
          onEndReached={() => kept.length === count && setCount(count + PAGE_SIZE)}
          ListEmptyComponent={
            <EmptyState
              icon="albums-outline"
              title={t('payroll.kept.empty')}
              message={t('payroll.kept.emptyMessage')}
            />
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
