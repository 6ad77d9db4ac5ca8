import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/Chip';
import type { ChangeOrder } from '@/domain/records/jobNotes';
import type { ReportChoice } from '@/domain/records/report';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { pickChangeOrder } from '../services/drafts';

interface ChangeOrderChoiceProps {
  choice: ReportChoice;
  orders: ChangeOrder[];
  picked: ChangeOrder;
  onChoose(choice: ReportChoice): void;
}

export function ChangeOrderChoice({ choice, orders, picked, onChoose }: ChangeOrderChoiceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const pick = useAction(async (wanted: number) =>
    onChoose(await pickChangeOrder(choice, orders.find(({ number }) => number === wanted) ?? picked)),
  );
  const options = orders.map(({ number, date }) => ({
    value: number,
    label: `#${number} · ${format.day(date, 'monthDay')}`,
  }));
  return (
    <ChoiceChips
      scrolls
      label={t('reports.whichChange')}
      options={options.reverse()}
      value={picked.number}
      onChange={pick.run}
    />
  );
}
