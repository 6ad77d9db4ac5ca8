import { groupBy } from '@/domain/collections';
import { i18n } from '@/locales/i18n';
import { tell } from '@/store/dialogs';
import { emptyCameraCache, fileWaitingPictures, finishInterruptedPhotos } from './services/interruptedPhotos';

/** Files the shots and imports that a kill cut off, and tells the user of any that need a look. */
export async function recoverPhotos(): Promise<void> {
  await emptyCameraCache();
  for (const [job, { length: count }] of groupBy(await fileWaitingPictures(), (name) => name)) {
    void tell({
      tone: 'wait',
      title: i18n.t('photos.recovered.title', { count }),
      message: i18n.t('photos.recovered.message', { count, job }),
    });
  }
  for (const [source, { length: count }] of groupBy(
    await finishInterruptedPhotos(),
    (photo) => photo.source,
  )) {
    void tell({
      tone: 'wait',
      title: i18n.t('photos.interrupted.title', { count }),
      message: i18n.t(`photos.interrupted.${source}`),
    });
  }
}

export function askForSpace(): void {
  void tell({
    tone: 'stop',
    title: i18n.t('common.failure.fullTitle'),
    message: i18n.t('photos.recovered.needsSpace'),
  });
}
