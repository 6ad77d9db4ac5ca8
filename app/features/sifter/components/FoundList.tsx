import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_SHADOW, CARD_SURFACE } from '@/components/Card';
import { PickerField } from '@/components/Field';
import { List } from '@/components/List';
import { CheckRow } from '@/components/Rows';
import { chunksOf, groupBy } from '@/domain/collections';
import type { Job } from '@/domain/records/job';
import type { FoundPhoto } from '../types';
import { FoundCell } from './FoundCell';

const COLUMNS = [0, 1, 2];

interface Line {
  kind: 'heading' | 'photos';
  key: string;
  job: Job | null;
  /** A heading has all of its group's. */
  photos: FoundPhoto[];
}

/** A group for each suggested job, then the unmatched. */
function linesOf(photos: FoundPhoto[]): Line[] {
  return [...groupBy(photos, (photo) => photo.job)]
    .sort(([a], [b]) => Number(!a) - Number(!b))
    .flatMap(([job, group]) =>
      [group, ...chunksOf(group, COLUMNS.length)].map((members, index): Line => ({
        kind: index === 0 ? 'heading' : 'photos',
        key: `${job?.id}/${index}`,
        job,
        photos: members,
      })),
    );
}

interface FoundListProps {
  header: ReactElement;
  photos: FoundPhoto[];
  tickedIds: ReadonlySet<string>;
  onTick(photos: FoundPhoto[], ticked: boolean): void;
  jobForUnmatched?: Job;
  onChooseJob(): void;
}

export function FoundList({
  header,
  photos,
  tickedIds,
  onTick,
  jobForUnmatched,
  onChooseJob,
}: FoundListProps) {
  const { t } = useTranslation();
  const lines = useMemo(() => linesOf(photos), [photos]);

  const renderHeading = ({ job, photos: group }: Line) => (
    <View className={`${CARD_SURFACE} mt-4 px-4`} style={CARD_SHADOW}>
      <CheckRow
        label={job?.name ?? t('sifter.unmatched.title')}
        detail={t(job ? 'sifter.suggested' : 'sifter.unmatched.count', { count: group.length })}
        value={group.every(({ id }) => tickedIds.has(id))}
        onChange={(ticked) => onTick(group, ticked)}
      />
      {!job && (
        <View className="pb-4">
          <PickerField
            label={t('sifter.unmatched.fileUnder')}
            value={jobForUnmatched?.name ?? t('jobs.choose')}
            onPress={onChooseJob}
          />
        </View>
      )}
    </View>
  );

  const renderPhotos = (line: Line) => (
    <View className="mt-2 flex-row gap-2">
      {COLUMNS.map((column) => {
        const photo = line.photos[column];
        return (
          <View key={column} className="aspect-square flex-1">
            {photo && <FoundCell photo={photo} ticked={tickedIds.has(photo.id)} onTick={onTick} />}
          </View>
        );
      })}
    </View>
  );

  return (
    <List
      data={lines}
      keyExtractor={(line) => line.key}
      getItemType={(line) => line.kind}
      renderItem={({ item }) => (item.kind === 'heading' ? renderHeading(item) : renderPhotos(item))}
      ListHeaderComponent={header}
      ItemSeparatorComponent={null}
    />
  );
}
