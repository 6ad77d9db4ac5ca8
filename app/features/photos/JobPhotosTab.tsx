import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useOpenJob } from '@/context/JobContext';
import type { PhotoFilter } from '@/database/photoGrid';
import { useCategoryOptions } from './categories';
import { PhotoGrid } from './components/PhotoGrid';
import { SelectionBar } from './components/SelectionBar';
import { usePhotoSelection } from './usePhotoSelection';

export function JobPhotosTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: jobId, status, photoCount } = useOpenJob();
  const categories = useCategoryOptions();
  const [filter, setFilter] = useState<PhotoFilter>({ jobId });
  const selection = usePhotoSelection(filter);
  const hasPhotos = photoCount > 0;
  const isActive = status === 'active';

  function showOnly(next: PhotoFilter) {
    setFilter(next);
    // A ticked photo that the filter hides could be deleted unseen.
    if (selection.ids) selection.start();
  }

  const openCamera = () =>
    navigation.navigate('Main', { screen: 'Camera', params: { jobId } }, { pop: true });

  const footer = selection.ids ? (
    <SelectionBar jobId={jobId} photoIds={[...selection.ids]} onDone={selection.end} />
  ) : (
    (hasPhotos || isActive) && (
      <View className="flex-row flex-wrap gap-2">
        {hasPhotos && (
          <Button
            variant="secondary"
            label={t('photos.select.start')}
            onPress={selection.start}
            className="grow"
          />
        )}
        {isActive && (
          <Button icon="camera" label={t('photos.shoot')} onPress={openCamera} className="grow-[3]" />
        )}
      </View>
    )
  );

  const whenEmpty = hasPhotos ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title={t('photos.filter.noMatch')}
      action={{ label: t('photos.filter.showAll'), onPress: () => showOnly({ jobId }) }}
    />
  ) : (
    <EmptyState icon="images-outline" title={t('photos.empty.title')} message={t(`photos.empty.${status}`)} />
  );

  return (
    <Screen scrolls={false} footer={footer}>
      {hasPhotos && (
        <View className="px-4 pb-1 pt-2">
          <ChipRow scrolls>
            <Chip
              icon={filter.favoritesOnly ? 'star' : 'star-outline'}
              label={t('photos.filter.favorites')}
              selected={Boolean(filter.favoritesOnly)}
              onPress={() => showOnly({ ...filter, favoritesOnly: !filter.favoritesOnly })}
            />
            {categories.map(({ value, ...chip }) => (
              <Chip
                key={value}
                {...chip}
                selected={filter.category === value}
                onPress={() =>
                  showOnly({ ...filter, category: filter.category === value ? undefined : value })
                }
              />
            ))}
          </ChipRow>
        </View>
      )}
      <PhotoGrid key={JSON.stringify(filter)} filter={filter} selection={selection} whenEmpty={whenEmpty} />
    </Screen>
  );
}
