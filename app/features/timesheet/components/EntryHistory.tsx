import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/Rows';
import type { Correction } from '@/domain/records/pay';
import { usePayWording } from '../usePayWording';

export function EntryHistory({ corrections, timeZone }: { corrections: Correction[]; timeZone: string }) {
  const { t } = useTranslation();
  const words = usePayWording();
  if (corrections.length === 0) return null;
  return (
    <RowGroup title={t('timesheet.history.title')}>
      {[...corrections].reverse().map((correction) => (
        <Row
          key={correction.id}
          label={correction.reason}
          detail={words.correction(correction, timeZone).join('\n')}
        />
      ))}
    </RowGroup>
  );
}
