import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/Field';
import { JobPickerSheet } from '@/components/JobPickerSheet';
import { Screen } from '@/components/Screen';
import { LIMITS } from '@/domain/limits';
import { ReportList } from './components/ReportList';

export function ReportHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Screen
      title={t('common.tabs.Reports')}
      left={null}
      scrolls={false}
      footer={<Button icon="add" label={t('reports.new')} onPress={() => setIsPicking(true)} />}
    >
      <ReportList jobId={null} search={search.slice(0, LIMITS.line)}>
        <SearchField label={t('reports.history.search')} value={search} onChange={setSearch} />
      </ReportList>
      {isPicking && (
        <JobPickerSheet
          includeArchived
          onPick={({ id }) => navigation.navigate('ReportBuilder', { jobId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
