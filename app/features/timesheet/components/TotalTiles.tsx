import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { StatTile, TileRow } from '@/components/Tiles';
import { sumOf } from '@/domain/collections';
import { sumFigures, type PersonSheet } from '@/domain/payroll/timesheet';
import type { HourKind } from '@/domain/records/pay';
import { useFormat } from '@/hooks/useFormat';
import { usePayWording } from '../usePayWording';
import { colorOfColumn } from './FigureColumns';

export function TotalTiles({ people, kinds }: { people: PersonSheet[]; kinds: HourKind[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePayWording();
  const hasPay = people.some(({ grossCents }) => grossCents !== null);
  const unrated = people.filter(({ grossCents, rows }) => grossCents === null && rows.length > 0);
  const figures = words.columns(sumFigures(people), kinds);

  return (
    <>
      <TileRow>
        {figures.map((figure) => (
          <StatTile
            key={figure.column}
            label={figure.label}
            value={figure.value}
            color={colorOfColumn(figure)}
            wide={!hasPay && figures.length === 4}
          />
        ))}
        {hasPay && (
          <StatTile
            label={t('timesheet.pay.label')}
            value={format.money(sumOf(people, ({ grossCents }) => grossCents ?? 0))}
          />
        )}
      </TileRow>
      {hasPay && unrated.length > 0 && (
        <Text variant="small" color="muted" className="px-1">
          {t('timesheet.pay.leavesOut', { count: unrated.length })}
        </Text>
      )}
    </>
  );
}
