import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { system } from '@/device/system';
import type { PhotoCategory } from '@/domain/records/photo';
import { useAction } from '@/hooks/useAction';
import { describePhotos, labelPhotos } from '../services/editPhotos';
import { AreaSheet } from './AreaSheet';
import { CategorySheet } from './CategorySheet';
import { PhotoActions } from './PhotoActions';

interface SelectionBarProps {
  jobId: string;
  photoIds: readonly string[];
  /** Must keep its identity between renders. */
  onDone(): void;
}

export function SelectionBar({ jobId, photoIds, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'category' | 'area'>();
  const closeSheet = () => setSheet(undefined);
  const count = photoIds.length;

  useFocusEffect(useCallback(() => system.interceptBack(onDone), [onDone]));

  function finish() {
    showToast(t('photos.select.updated', { count }));
    onDone();
  }
  const setCategory = useAction((category: PhotoCategory) =>
    labelPhotos(photoIds, { category }).then(finish),
  );

  return (
    <>
      <View className="-my-2 -mr-4 flex-row items-center">
        <Text variant="strong" aria-live="polite" className="flex-1">
          {count > 0 ? t('photos.select.count', { count }) : t('photos.select.prompt')}
        </Text>
        <Button variant="plain" label={t('common.done')} onPress={onDone} />
      </View>
      <PhotoActions
        jobId={jobId}
        photoIds={photoIds}
        leading={[
          { icon: 'pricetag-outline', label: t('photos.category'), onPress: () => setSheet('category') },
          { icon: 'home-outline', label: t('photos.area.label'), onPress: () => setSheet('area') },
        ]}
        onMoved={onDone}
        onDeleting={onDone}
      />
      {sheet === 'category' && <CategorySheet onPick={setCategory.run} onClose={closeSheet} />}
      {sheet === 'area' && (
        <AreaSheet
          jobId={jobId}
          onSave={(area) => describePhotos(jobId, photoIds, { area }).then(finish)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
