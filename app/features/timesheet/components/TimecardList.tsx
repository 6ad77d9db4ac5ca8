import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { List } from '@/components/List';
import { toggled } from '@/domain/collections';
import type { CardDay, JobHours, Timecard } from '@/domain/payroll/timecards';
import type { HourKind } from '@/domain/records/pay';
import { DayHours, JobCard, PersonHeading } from './TimecardRows';

/** With more people than this, each one's days stay folded until they are tapped. */
const MOST_UNFOLDED = 3;
const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };

type Line = { key: string } & (
  | { kind: 'person'; card: Timecard; unfolded: boolean }
  | { kind: 'day'; day: CardDay; isLast: boolean }
  | { kind: 'job'; job: JobHours }
);

interface TimecardListProps {
  cards: Timecard[];
  jobs?: JobHours[];
  kinds: HourKind[];
  /** An entry to unfold, scroll to and mark. */
  highlightedId?: string;
  /** What stands above the people. */
  children: ReactNode;
}

export function TimecardList({ cards, jobs = [], kinds, highlightedId, children }: TimecardListProps) {
  const list = useRef<FlashListRef<Line>>(null);
  const [tapped, setTapped] = useState<ReadonlySet<string>>(new Set());
  const holdsHighlight = ({ entries }: CardDay) => entries.some(({ id }) => id === highlightedId);

  const lines = cards.flatMap((card): Line[] => {
    const { crewId, days } = card;
    const unfolded = (cards.length <= MOST_UNFOLDED || days.some(holdsHighlight)) !== tapped.has(crewId);
    const dayLines = (unfolded ? days : []).map((day): Line => ({
      kind: 'day',
      key: crewId + day.day,
      day,
      isLast: day === days.at(-1),
    }));
    return [{ kind: 'person', key: crewId, card, unfolded }, ...dayLines];
  });
  lines.push(...jobs.map((job): Line => ({ kind: 'job', key: job.jobId, job })));
  const highlightIndex = lines.findIndex((line) => line.kind === 'day' && holdsHighlight(line.day));

  function renderLine({ item: line, index }: { item: Line; index: number }) {
    if (line.kind === 'job') return <JobCard job={line.job} kinds={kinds} />;
    if (line.kind === 'day')
      return (
        <DayHours
          day={line.day}
          isLast={line.isLast}
          highlightedId={index === highlightIndex ? highlightedId : undefined}
        />
      );
    return (
      <PersonHeading
        card={line.card}
        kinds={kinds}
        unfolded={line.unfolded}
        onPress={() => setTapped(toggled(tapped, line.key))}
      />
    );
  }

  function showHighlight() {
    if (highlightIndex >= 0)
      void list.current?.scrollToIndex({ index: highlightIndex, viewPosition: 0.5, animated: false });
  }

  return (
    <List
      ref={list}
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderLine}
      contentContainerStyle={PADDING}
      ItemSeparatorComponent={null}
      ListHeaderComponent={<View className="gap-3">{children}</View>}
      onLoad={showHighlight}
    />
  );
}
