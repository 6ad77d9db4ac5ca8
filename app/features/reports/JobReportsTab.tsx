import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row, RowGroup, SectionTitle } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { useOpenJob } from '@/context/JobContext';
import { listUnsentDrafts } from '@/database/reportDrafts';
import { rangeOf } from '@/domain/records/report';
import { useFormat } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { JobRecordRows } from './components/JobRecordRows';
import { ReportList } from './components/ReportList';
import { REPORT_ICONS } from './reportIcons';

const MOST_DRAFTS_LISTED = 10;

export function JobReportsTab() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const jobId = useOpenJob().id;
  const drafts = useLiveQuery(['reportDraft'], listUnsentDrafts, jobId, MOST_DRAFTS_LISTED) ?? [];

  return (
    <Screen
      scrolls={false}
      footer={
        <Button
          icon="add"
          label={t('reports.new')}
          onPress={() => navigation.navigate('ReportBuilder', { jobId })}
        />
      }
    >
      <ReportList jobId={jobId}>
        <JobRecordRows jobId={jobId} />
        {drafts.length > 0 && (
          <RowGroup title={t('reports.drafts')}>
            {drafts.map((choice) => (
              <Row
                key={JSON.stringify(choice)}
                icon={REPORT_ICONS[choice.audience]}
                tone="wait"
                label={`${t(`reportText.template.${choice.template}`)} · ${t(`reportText.audience.${choice.audience}`)}`}
                detail={`${format.dayRange(rangeOf(choice))} · ${t('reports.languageName', { lng: choice.language })}`}
                onPress={() => navigation.navigate('ReportBuilder', choice)}
              />
            ))}
          </RowGroup>
        )}
        <SectionTitle>{t('reports.history.title')}</SectionTitle>
      </ReportList>
    </Screen>
  );
}
