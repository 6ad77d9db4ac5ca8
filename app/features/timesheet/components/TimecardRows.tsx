import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardTitle, TappableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/calendar';
import {
  flagsOf,
  type CardDay,
  type CardEntry,
  type JobHours,
  type Timecard,
} from '@/domain/payroll/timecards';
import { allKinds } from '@/domain/payroll/timesheet';
import { inOneLine } from '@/domain/payroll/wording';
import type { HourKind } from '@/domain/records/pay';
import { useFormat } from '@/hooks/useFormat';
import { usePayWording } from '../usePayWording';
import { EntryFlags } from './EntryFlags';
import { FigureColumns } from './FigureColumns';

interface PersonHeadingProps {
  card: Timecard;
  kinds: HourKind[];
  unfolded: boolean;
  onPress(): void;
}

export function PersonHeading({ card, kinds, unfolded, onPress }: PersonHeadingProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePayWording();
  const note = inOneLine([
    card.grossCents !== null && t('timesheet.amount.pay', { pay: format.money(card.grossCents) }),
    card.days.some(({ entries }) => entries.some(({ clockOut }) => clockOut === null)) &&
      t('timesheet.flag.open'),
  ]);

  return (
    <View className="pt-3">
      <Tappable
        label={inOneLine([card.name, words.hours(allKinds(card.hundredths)), words.figures(card), note])}
        aria-expanded={unfolded}
        onPress={onPress}
        className={`gap-2 border border-hairline bg-card p-4 ${unfolded ? 'rounded-t-xl' : 'rounded-xl'}`}
      >
        <View>
          <CardTitle title={card.name}>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="muted" />
          </CardTitle>
          {note ? (
            <Text variant="small" color="muted">
              {note}
            </Text>
          ) : null}
        </View>
        <FigureColumns figures={card} kinds={kinds} />
      </Tappable>
    </View>
  );
}

function EntryButton({ entry, day, highlighted }: { entry: CardEntry; day: Day; highlighted: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const span = usePayWording().span(entry.clockIn, entry.clockOut, entry.timeZone, day);
  const flags = flagsOf(entry).map((flag) => t(`timesheet.flag.${flag}`));

  return (
    <Tappable
      label={[entry.crewName, format.day(day, 'short'), span, entry.jobName, ...flags].join(', ')}
      // Browsers read the first of these, and phones the second.
      aria-current={highlighted}
      accessibilityState={{ selected: highlighted }}
      onPress={() => navigation.navigate('EntryEdit', { entryId: entry.id })}
      className={`flex-row items-center gap-2 rounded-xl border-2 px-3 py-2 ${highlighted ? 'border-accent bg-accent-soft' : 'border-page bg-page'}`}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label" className={entry.voidedAt === null ? '' : 'line-through'}>
          {span}
        </Text>
        <Text variant="small" color="muted">
          {inOneLine([highlighted && entry.crewName, entry.jobName])}
        </Text>
        <EntryFlags entry={entry} />
      </View>
      <Icon name="create-outline" size={20} color="muted" />
    </Tappable>
  );
}

interface DayHoursProps {
  day: CardDay;
  isLast: boolean;
  highlightedId?: string;
}

export function DayHours({ day, isLast, highlightedId }: DayHoursProps) {
  const format = useFormat();
  const words = usePayWording();
  const figures = words.figures(day);

  return (
    <View
      className={`gap-2 border-x border-b border-hairline bg-card px-4 py-3 ${isLast ? 'rounded-b-xl' : ''}`}
    >
      <View>
        <View className="flex-row justify-between gap-3">
          <Text variant="strong" className="shrink">
            {format.day(day.day, 'short')}
          </Text>
          <Text variant="strong">{words.hours(allKinds(day.hundredths))}</Text>
        </View>
        {figures ? (
          <Text variant="small" color="muted">
            {figures}
          </Text>
        ) : null}
      </View>
      {day.entries.map((entry) => (
        <EntryButton key={entry.id} entry={entry} day={day.day} highlighted={entry.id === highlightedId} />
      ))}
    </View>
  );
}

export function JobCard({ job, kinds }: { job: JobHours; kinds: HourKind[] }) {
  const words = usePayWording();
  const navigation = useNavigation();
  return (
    <View className="pt-3">
      <TappableCard
        label={inOneLine([job.name, words.hours(allKinds(job.hundredths)), words.figures(job)])}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.jobId, screen: 'JobTime' })}
        className="gap-2"
      >
        <CardTitle title={job.name}>
          <Icon name="chevron-forward" color="muted" />
        </CardTitle>
        <FigureColumns figures={job} kinds={kinds} />
      </TappableCard>
    </View>
  );
}
