import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { MissingRecord } from '@/components/MissingRecord';
import { Screen } from '@/components/Screen';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/types/routes';
import { MarkupEditor } from './components/MarkupEditor';
import { findPhotoToMark } from './services/markPhoto';

export function MarkupScreen({ route }: ScreenProps<'Markup'>) {
  const { t } = useTranslation();
  const photo = useLiveQuery(['photo'], findPhotoToMark, route.params.photoId);
  if (!photo) return <MissingRecord record={photo} />;
  if (photo !== 'unreadable') return <MarkupEditor key={photo.id} photo={photo} />;
  return (
    <Screen title={t('markup.title')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="wait"
        title={t('photos.missing.title')}
        message={t('photos.missing.message')}
      />
    </Screen>
  );
}
