import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { MarkedPicture, type ShownPhoto } from './MarkedPicture';

/** The whole picture with its markup, as large as fits in its parent. */
export function PhotoPicture({ photo, forZoom }: { photo: ShownPhoto; forZoom?: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="pointer-events-none absolute inset-0">
      <MarkedPicture
        photo={photo}
        fit="contain"
        forZoom={forZoom}
        whenMissing={
          <EmptyState
            icon="alert-circle-outline"
            tone="wait"
            title={t('photos.missing.title')}
            message={t('photos.missing.message')}
          />
        }
      />
    </View>
  );
}
