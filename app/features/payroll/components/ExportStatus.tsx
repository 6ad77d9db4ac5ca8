import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useCompany } from '@/context/CompanyContext';
import { inOneLine } from '@/domain/payroll/wording';
import { usePayWording } from '@/features/timesheet/usePayWording';
import { useFormat } from '@/hooks/useFormat';
import { daysOfExport, type ComparedExport } from '../services/keptExports';

/** Says that a period was exported, and what has changed for each person since. */
export function ExportStatus({ kept }: { kept: ComparedExport[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePayWording();
  const { timeZone } = useCompany();

  return kept
    .filter(({ isLatest }) => isLatest)
    .map((made) => {
      const isChanged = made.differences.length > 0;
      const which = inOneLine([
        !made.isSamePeriod && format.dayRange(daysOfExport(made)),
        t(`payroll.format.${made.format}.name`),
        format.dayAndTime(made.createdAt, timeZone, 'monthDay'),
      ]);
      return (
        <Notice
          key={made.id}
          tone={isChanged ? 'wait' : 'go'}
          title={t(isChanged ? 'payroll.status.changed' : 'payroll.status.exported')}
          message={[which, ...made.differences.map(words.difference)].join('\n')}
        />
      );
    });
}
