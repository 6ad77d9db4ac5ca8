import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Rows';
import { useCompany } from '@/context/CompanyContext';
import type { KeptExport } from '@/database/payrollExports';
import { files } from '@/device/files';
import { sharing } from '@/device/sharing';
import { inOneLine } from '@/domain/payroll/wording';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { tell } from '@/store/dialogs';
import { daysOfExport } from '../services/keptExports';
import { iconOfFormat } from './FormatField';

/** Shares the same bytes again, whatever has changed since. */
export function KeptExportRow({ made, outOfDate }: { made: KeptExport; outOfDate?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const when = format.dayAndTime(made.createdAt, useCompany().timeZone, 'monthDay');
  const share = useAction(async () => {
    if (await files.sizeOf(made.filePath)) return sharing.share(made.filePath);
    return tell({
      tone: 'wait',
      title: t('payroll.kept.missing'),
      message: t('payroll.kept.missingMessage'),
    });
  });

  return (
    <Row
      icon={outOfDate ? 'warning-outline' : iconOfFormat(made.format)}
      tone={outOfDate ? 'wait' : 'accent'}
      label={format.dayRange(daysOfExport(made))}
      detail={inOneLine([
        t(`payroll.format.${made.format}.name`),
        when,
        outOfDate && t('payroll.kept.outOfDate'),
      ])}
      onPress={share.run}
    />
  );
}
