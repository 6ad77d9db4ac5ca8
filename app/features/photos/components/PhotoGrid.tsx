import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { List } from '@/components/List';
import { Loading } from '@/components/Loading';
import { countPhotosByDay, listPhotoStretch, type PhotoFilter } from '@/database/photoGrid';
import { gridRows, type GridRow } from '@/domain/photos/gridRows';
import { useDayName } from '@/hooks/useDayName';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { PhotoSelection } from '../usePhotoSelection';
import { DayHeading } from './DayHeading';
import { PhotoCell } from './PhotoCell';

const COLUMNS = [0, 1, 2];
const DAYS_PER_PAGE = 20;
// The photos in memory: the page in view, one above it and one below.
const PHOTOS_PER_PAGE = 36;
const PAGES_LOADED = 3;

const PADDING = { paddingHorizontal: 14, paddingBottom: 14 };
const SEEN_AT_ONCE = { minimumViewTime: 0, itemVisiblePercentThreshold: 1 };
const kindOf = ({ kind }: GridRow) => kind;
const keyOf = ({ kind, start }: GridRow) => `${kind} ${start}`;

interface PhotoGridProps {
  /** A new filter needs a new `key`, which also takes the grid back to its top. */
  filter: PhotoFilter;
  selection: PhotoSelection;
  whenEmpty: ReactElement;
}

export function PhotoGrid({ filter, selection, whenEmpty }: PhotoGridProps) {
  const navigation = useNavigation();
  const nameOf = useDayName();
  const [mostDays, setMostDays] = useState(DAYS_PER_PAGE);
  const [firstLoaded, setFirstLoaded] = useState(0);
  const days = useLastLoaded(useLiveQuery(['photo'], countPhotosByDay, filter, mostDays));
  const loaded = useLastLoaded(
    useLiveQuery(['photo'], listPhotoStretch, filter, firstLoaded, PAGES_LOADED * PHOTOS_PER_PAGE),
  );
  const rows = useMemo(() => gridRows(days ?? [], COLUMNS.length), [days]);

  const { category, favoritesOnly } = filter;
  const open = useCallback(
    (photoId: string) =>
      navigation.navigate('PhotoDetail', {
        photoId,
        ...(category && { category }),
        ...(favoritesOnly && { only: 'favorites' }),
      }),
    [navigation, category, favoritesOnly],
  );

  const followScroll = useCallback(({ viewableItems: [top] }: { viewableItems: { item?: GridRow }[] }) => {
    if (top?.item)
      setFirstLoaded(Math.max(0, Math.floor(top.item.start / PHOTOS_PER_PAGE) - 1) * PHOTOS_PER_PAGE);
  }, []);

  if (!days || !loaded) return <Loading />;

  const renderRow = ({ item: { kind, day, start, count } }: { item: GridRow }) =>
    kind === 'day' ? (
      <DayHeading
        day={day}
        count={count}
        title={nameOf(day)}
        onSelectDay={selection.ids && selection.toggleDay}
      />
    ) : (
      <View className="flex-row">
        {COLUMNS.map((column) => {
          const photo = column < count && loaded.photos[start + column - loaded.start];
          return (
            <View key={column} className="aspect-square flex-1 p-0.5">
              {photo && (
                <PhotoCell
                  photo={photo}
                  selected={selection.ids?.has(photo.id)}
                  onOpen={open}
                  onToggle={selection.toggle}
                />
              )}
            </View>
          );
        })}
      </View>
    );

  return (
    <List
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      contentContainerStyle={PADDING}
      ItemSeparatorComponent={null}
      ListEmptyComponent={whenEmpty}
      viewabilityConfig={SEEN_AT_ONCE}
      onViewableItemsChanged={followScroll}
      onEndReachedThreshold={2}
      onEndReached={() => days.length === mostDays && setMostDays(mostDays + DAYS_PER_PAGE)}
    />
  );
}
