import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { FormField, Labeled } from '@/components/Field';
import { MissingRecord } from '@/components/MissingRecord';
import { RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { findJob } from '@/database/jobs';
import { findNeighbors } from '@/database/photoGrid';
import { findPhoto } from '@/database/photos';
import type { Db } from '@/database/schema';
import { hasLocation } from '@/domain/fences';
import { useAction } from '@/hooks/useAction';
import { useLastLoaded } from '@/hooks/useLastLoaded';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { showFailure } from '@/store/dialogs';
import type { ScreenProps } from '@/types/routes';
import type { PhotoRoutes } from '@/types/routes/photos';
import { useCategoryOptions } from './categories';
import { AreaField } from './components/AreaField';
import { PhotoActions } from './components/PhotoActions';
import { PhotoFacts } from './components/PhotoFacts';
import { PhotoStage } from './components/PhotoStage';
import { PrivateSwitch } from './components/PrivateSwitch';
import { labelPhotos, type PhotoLabels } from './services/editPhotos';
import { usePhotoWords } from './usePhotoWords';

async function findDetail(db: Db, { photoId, category, only }: PhotoRoutes['PhotoDetail']) {
  const photo = await findPhoto(db, photoId);
  const job = photo && (await findJob(db, photo.jobId));
  if (!photo || !job) return null;
  const filter = { jobId: job.id, category, favoritesOnly: only === 'favorites' };
  return { photo, job, ...(await findNeighbors(db, filter, photoId)) };
}

type PhotoDetailProps = NonNullable<Awaited<ReturnType<typeof findDetail>>> &
  Pick<ScreenProps<'PhotoDetail'>, 'navigation'>;

function PhotoDetail({ photo, job, navigation, ...neighbors }: PhotoDetailProps) {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const words = usePhotoWords(photo);
  const afterSaving = useAction(async (goOn: () => void) => (await words.save()) && goOn());
  const label = (labels: PhotoLabels) => labelPhotos([photo.id], labels).catch(showFailure);
  const openIn = (screen: 'Markup' | 'PhotoZoom') =>
    afterSaving.run(() => navigation.navigate(screen, { photoId: photo.id }));

  return (
    <Screen
      title={t('photos.title')}
      subtitle={job.name}
      right={
        <IconButton
          role="checkbox"
          aria-checked={photo.favorite}
          icon={photo.favorite ? 'star' : 'star-outline'}
          variant={photo.favorite ? 'wait' : 'secondary'}
          label={t('photos.favorite')}
          onPress={() => label({ favorite: !photo.favorite })}
        />
      }
      footer={
        words.isDirty ? (
          <Button label={t('common.save')} onPress={() => afterSaving.run(Keyboard.dismiss)} />
        ) : (
          <PhotoActions
            jobId={job.id}
            photoIds={[photo.id]}
            takenNear={hasLocation(photo) ? photo : null}
            leading={[{ icon: 'brush-outline', label: t('photos.markup'), onPress: () => openIn('Markup') }]}
            onDeleting={navigation.goBack}
          />
        )
      }
    >
      <PhotoStage
        photo={photo}
        {...neighbors}
        onEnlarge={() => openIn('PhotoZoom')}
        onShow={(photoId) => afterSaving.run(() => navigation.setParams({ photoId }))}
      />
      <Labeled label={t('photos.category')} hint={t('photos.reachesReports')}>
        <ChoiceChips
          label={t('photos.category')}
          hideLabel
          options={categories}
          value={photo.category}
          onChange={(category) => label({ category })}
        />
      </Labeled>
      <FormField
        control={words.control}
        name="note"
        label={t('photos.note')}
        hint={t('photos.reachesReports')}
        multiline
      />
      <Controller
        control={words.control}
        name="area"
        render={({ field: { value, onChange } }) => (
          <AreaField jobId={job.id} value={value} onChange={onChange} />
        )}
      />
      <RowGroup>
        <PrivateSwitch photo={photo} />
      </RowGroup>
      <PhotoFacts photo={photo} job={job} />
    </Screen>
  );
}

export function PhotoDetailScreen({ route, navigation }: ScreenProps<'PhotoDetail'>) {
  const detail = useLastLoaded(useLiveQuery(['photo', 'job'], findDetail, route.params));
  return detail ? <PhotoDetail {...detail} navigation={navigation} /> : <MissingRecord record={detail} />;
}
