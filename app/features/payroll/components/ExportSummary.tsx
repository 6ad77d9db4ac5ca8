import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Row, RowGroup, SectionTitle } from '@/components/Rows';
import { database } from '@/database/connection';
import { forgetPassedFindings } from '@/database/payrollSetup';
import { isProvider } from '@/domain/payroll/providers';
import { allKinds, kindsIn } from '@/domain/payroll/timesheet';
import { inOneLine } from '@/domain/payroll/wording';
import { TotalTiles } from '@/features/timesheet/components/TotalTiles';
import { usePayWording } from '@/features/timesheet/usePayWording';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import type { ExportPlan } from '../services/exportPlan';
import { daysOfExport } from '../services/keptExports';

/** What goes in the file, and what stays out of it. */
export function ExportSummary({ plan, onSetUp }: { plan: ExportPlan; onSetUp(): void }) {
  const { t } = useTranslation();
  const words = usePayWording();
  const { dayRange } = useFormat();
  const navigation = useNavigation();
  const { format, sheet, included, leftOut, passed, kept } = plan;
  const openEntries = passed.flatMap((finding) => (finding.kind === 'open' ? [finding.entry] : []));
  const overlapping = kept.find(({ isSamePeriod }) => !isSamePeriod);
  const reviewAgain = useAction(() => forgetPassedFindings(database(), sheet.period.start));

  return (
    <>
      {overlapping && (
        <Notice message={t('payroll.summary.overlap', { days: dayRange(daysOfExport(overlapping)) })} />
      )}
      {included.length > 0 ? (
        <>
          <SectionTitle>{t('payroll.summary.included', { count: included.length })}</SectionTitle>
          <TotalTiles people={included} kinds={kindsIn(sheet)} />
        </>
      ) : (
        <EmptyState
          icon="time-outline"
          title={t('payroll.summary.empty')}
          message={t('payroll.summary.emptyMessage')}
        />
      )}
      {leftOut.length + openEntries.length > 0 && (
        <RowGroup title={t('payroll.summary.leftOut')}>
          {leftOut.map(({ person: { crewId, name, hundredths }, why }) => (
            <Row
              key={crewId}
              label={name}
              detail={inOneLine([words.hours(allKinds(hundredths)), t(`payroll.summary.${why}`)])}
              onPress={why === 'unknownWorker' ? onSetUp : () => navigation.navigate('CrewEdit', { crewId })}
            />
          ))}
          {openEntries.map(({ id, crewName, clockIn, timeZone }) => (
            <Row
              key={id}
              label={crewName}
              detail={inOneLine([t('timesheet.flag.open'), words.span(clockIn, null, timeZone)])}
              onPress={() => navigation.navigate('EntryEdit', { entryId: id })}
            />
          ))}
        </RowGroup>
      )}
      {isProvider(format) && (
        <Notice
          tone="neutral"
          message={t(`payroll.format.${format}.importing`)}
          action={{ label: t('payroll.setup.subtitle'), onPress: onSetUp }}
        />
      )}
      {passed.length > 0 && (
        <Notice
          tone="neutral"
          icon="checkmark-done"
          message={t('payroll.review.passed', { count: passed.length })}
          action={{ label: t('payroll.review.again'), onPress: reviewAgain.run }}
        />
      )}
    </>
  );
}
