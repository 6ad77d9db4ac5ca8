import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { MissingRecord } from '@/components/MissingRecord';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import type { Day } from '@/domain/calendar';
import { LANGUAGES } from '@/domain/records/language';
import type { ReportChoice } from '@/domain/records/report';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useFormat';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/types/routes';
import { BuilderNotices } from './components/BuilderNotices';
import { ChangeOrderChoice } from './components/ChangeOrderChoice';
import { ChoiceFields } from './components/ChoiceFields';
import { EarlyCopies } from './components/EarlyCopies';
import { ExportBar } from './components/ExportBar';
import { JobRecordRows } from './components/JobRecordRows';
import { QuickNotes } from './components/QuickNotes';
import { TextCard } from './components/TextCard';
import { REPORT_ICONS } from './reportIcons';
import { completeChoice } from './services/completeChoice';
import { clearInterruptedExports } from './services/reportFiles';
import { useBuild } from './useBuild';
import { useQuickNotes } from './useQuickNotes';
import { RECORD_TABLES, useReport } from './useReport';

interface BuilderProps extends Awaited<ReturnType<typeof completeChoice>> {
  today: Day;
  onChoose(changes: Partial<ReportChoice>): void;
}

function Builder({ choice, wholeJob, lastRecordedDay, today, onChoose }: BuilderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useLastLoaded(useReport(choice));
  const build = useBuild(choice);
  const quickNotes = useQuickNotes(choice);
  const wasInterrupted = useLiveQuery(['report'], clearInterruptedExports);
  const goTo = useAction(
    async (screen: 'ReportText' | 'ReportContents' | 'ReportPairs' | 'ReportPreview') => {
      if (await quickNotes.save()) navigation.navigate(screen, choice);
    },
  );
  if (!report) return <MissingRecord record={report} />;

  const { contents, records } = report;
  const asksForNotes =
    choice.template === 'daily' && choice.audience !== 'changeOrder' && contents.offered.notes.length === 0;
  const tally = (['photos', 'notes', 'items'] as const)
    .filter((kind) => contents.offered[kind].length > 0)
    .map((kind) =>
      t(`reports.contents.tally.${kind}`, {
        ticked: contents[kind].length,
        count: contents.offered[kind].length,
      }),
    );

  const footer = (
    <>
      {!build.isRunning && <EarlyCopies report={report} />}
      <ExportBar choice={choice} build={build} getReady={quickNotes.save}>
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('reports.preview')}
          className="grow"
          onPress={() => goTo.run('ReportPreview')}
        />
      </ExportBar>
    </>
  );

  return (
    <Screen title={t('reports.builder')} subtitle={records.job.name} footer={footer}>
      <View className={`gap-4 ${build.isRunning ? 'pointer-events-none opacity-50' : ''}`}>
        {wasInterrupted && <Notice message={t('reports.interrupted')} />}
        <ChoiceFields choice={choice} today={today} wholeJob={wholeJob} onChoose={onChoose} />
        {contents.changeOrder && records.changeOrders.length > 1 && (
          <ChangeOrderChoice
            choice={choice}
            orders={records.changeOrders}
            picked={contents.changeOrder}
            onChoose={onChoose}
          />
        )}
        <BuilderNotices report={report} lastRecordedDay={lastRecordedDay} onChoose={onChoose} />
        {(asksForNotes || quickNotes.isDirty) && <QuickNotes form={quickNotes} />}
        <TextCard report={report} onEdit={() => goTo.run('ReportText')} />
        <ChoiceChips
          label={t('reports.language')}
          options={LANGUAGES.map((value) => ({ value, label: t('reports.languageName', { lng: value }) }))}
          value={choice.language}
          onChange={(language) => onChoose({ language })}
        />
        <JobRecordRows jobId={choice.jobId} date={choice.rangeEnd} title={t('reports.sources')}>
          <Row
            icon={REPORT_ICONS.photoLog}
            label={t('reports.contents.title')}
            detail={tally.join(', ') || t('reports.contents.none')}
            onPress={() => goTo.run('ReportContents')}
          />
          {choice.template === 'beforeAfter' && (
            <Row
              icon={REPORT_ICONS.beforeAfter}
              label={t('reports.pairs.title')}
              detail={t('reports.pairs.count', { count: contents.pairs.length })}
              onPress={() => goTo.run('ReportPairs')}
            />
          )}
        </JobRecordRows>
      </View>
    </Screen>
  );
}

export function ReportBuilderScreen({ route, navigation }: ScreenProps<'ReportBuilder'>) {
  const today = useToday();
  const setup = useLastLoaded(
    useLiveQuery(RECORD_TABLES, completeChoice, route.params, today, useLanguage()),
  );
  return setup ? (
    <Builder {...setup} today={today} onChoose={navigation.setParams} />
  ) : (
    <MissingRecord record={setup} />
  );
}
