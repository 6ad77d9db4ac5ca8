import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Card } from '@/components/Card';
import { WIDEST_PAGE } from '@/components/Screen';
import { Text } from '@/components/Text';
import { daysIn } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { allKinds, byKind, kindsIn, sumFigures, type Timesheet } from '@/domain/payroll/timesheet';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/theme/useTheme';
import { usePayWording } from '../usePayWording';

const PAGE_AND_CARD_PADDING = 64;
const BAR_COLORS = { regular: 'accent', overtime: 'wait-fill', doubleTime: 'ink' } as const;

export function HoursChart({ sheet }: { sheet: Timesheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePayWording();
  const colors = useColors();
  const { width } = useWindowDimensions();
  if (sheet.people.length === 0) return null;

  const rowsByDay = groupBy(
    sheet.people.flatMap(({ rows }) => rows),
    ({ day }) => day,
  );
  const days = daysIn(sheet.period).map((day) => ({ day, ...sumFigures(rowsByDay.get(day) ?? []) }));
  const spoken = days
    .filter(({ day }) => rowsByDay.has(day))
    .map(({ day, hundredths }) => `${format.day(day, 'spoken')} ${words.hours(allKinds(hundredths))}`);

  return (
    <Card>
      <Text variant="label">{t('timesheet.chart')}</Text>
      <View accessible role="img" aria-label={spoken.join('; ')}>
        <View aria-hidden className="pointer-events-none">
          <BarChart
            mode="stacked"
            width={Math.min(width, WIDEST_PAGE) - PAGE_AND_CARD_PADDING}
            height={160}
            xKey="label"
            data={days.map(({ day, hundredths }) => ({
              label: days.length > 7 ? String(Number(day.slice(8))) : format.day(day, 'weekday'),
              ...byKind((kind) => hundredths[kind] / 100),
            }))}
            series={kindsIn(sheet).map((kind) => ({
              yKey: kind,
              label: t(`timesheet.column.${kind}`),
              color: colors[BAR_COLORS[kind]],
            }))}
            yTickCount={3}
            barRadius={2}
            theme={{
              background: colors.card,
              plotBackground: colors.card,
              grid: colors.hairline,
              text: colors.ink,
              mutedText: colors.muted,
              typography: { fontFamily: 'PublicSans_500Medium' },
            }}
          />
        </View>
      </View>
    </Card>
  );
}
