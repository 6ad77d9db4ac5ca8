import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loading } from '@/components/Loading';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { database } from '@/database/connection';
import { findProviderSetup, passFindings } from '@/database/payrollSetup';
import { isProvider } from '@/domain/payroll/providers';
import type { Finding } from '@/domain/payroll/review';
import type { PayrollFormat } from '@/domain/records/pay';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/types/routes';
import { ExportSummary } from './components/ExportSummary';
import { FormatField } from './components/FormatField';
import { KeptExportRow } from './components/KeptExportRow';
import { Review } from './components/Review';
import { EXPORT_TABLES, planExport } from './services/exportPlan';
import { useExport } from './useExport';

export function PayrollExportScreen({ route, navigation }: ScreenProps<'PayrollExport'>) {
  const { t } = useTranslation();
  const { dayRange } = useFormat();
  const { day } = route.params;
  const [chosenFormat, setChosenFormat] = useState<PayrollFormat>();
  const freshPlan = useLiveQuery(EXPORT_TABLES, planExport, day, chosenFormat);
  const plan = useLastLoaded(freshPlan);
  const exporting = useExport(day);

  function setUp(format: PayrollFormat) {
    if (isProvider(format)) navigation.navigate('ProviderSetup', { provider: format, day });
  }
  const choose = useAction(async (format: PayrollFormat) => {
    setChosenFormat(format);
    if (isProvider(format) && !(await findProviderSetup(database(), format))) setUp(format);
  });
  const pass = useAction(async (findings: Finding[]) => {
    if (plan)
      await passFindings(
        database(),
        plan.sheet.period.start,
        findings.map(({ key }) => key),
      );
  });

  if (!plan) return <Loading />;
  const { format, sheet, findings, lacksCodes, kept } = plan;
  const provider = t(`payroll.format.${format}.name`);

  function renderNextStep() {
    if (lacksCodes)
      return <Button label={t('payroll.setup.open', { provider })} onPress={() => setUp(format)} />;
    if (findings.length > 0)
      return (
        <Button
          variant="secondary"
          label={t('payroll.review.passAll', { count: findings.length })}
          onPress={() => pass.run(findings)}
        />
      );
    return (
      <Button
        icon="share-outline"
        label={t('payroll.export')}
        busy={exporting.busy}
        disabled={!freshPlan?.included.length}
        onPress={() => freshPlan && exporting.run(freshPlan)}
      />
    );
  }

  return (
    <Screen title={t('payroll.title')} subtitle={dayRange(sheet.period)} footer={renderNextStep()}>
      <FormatField format={format} onChange={choose.run} />
      {lacksCodes && (
        <Notice
          message={t(plan.setup ? 'payroll.setup.needsDoubleTime' : 'payroll.setup.needed', { provider })}
        />
      )}
      {findings.length > 0 && (
        <Review findings={findings} provider={provider} onPass={pass.run} onSetUp={() => setUp(format)} />
      )}
      {findings.length === 0 && !lacksCodes && <ExportSummary plan={plan} onSetUp={() => setUp(format)} />}
      {kept.length > 0 && (
        <RowGroup title={t('payroll.kept.forPeriod')}>
          {kept.map((made) => (
            <KeptExportRow key={made.id} made={made} outOfDate={made.differences.length > 0} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
