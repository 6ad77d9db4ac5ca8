import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Rows';
import { findJob } from '@/database/jobs';
import { places } from '@/device/places';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { tell } from '@/store/dialogs';
import { saveJobPhotos } from '../services/saveJobPhotos';
import { useFolderAction } from '../useFolderAction';
import { FileProgress } from './FileProgress';

export function SaveJobPhotosRow({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const job = useLiveQuery(['job', 'photo'], findJob, jobId);

  const save = useFolderAction(async (step) => {
    const place = await places.pick();
    if (!place || !job) return;
    const { folderName, saved, missing } = await saveJobPhotos(job, place.folder, step);
    void tell({
      tone: missing > 0 ? 'wait' : 'go',
      title: t('backup.jobPhotos.saved', { count: saved }),
      message: t('backup.jobPhotos.where', { folderName }),
      details: missing > 0 ? [t('backup.jobPhotos.missing', { count: missing })] : [],
    });
  });

  if (save.progress)
    return (
      <FileProgress label={t('backup.jobPhotos.saving')} progress={save.progress} onCancel={save.cancel} />
    );
  const hasPhotos = Boolean(job?.photoCount);
  return (
    <Row
      icon="folder-open-outline"
      label={t('backup.jobPhotos.label')}
      detail={t(hasPhotos || !job ? 'backup.jobPhotos.detail' : 'backup.jobPhotos.none')}
      onPress={hasPhotos ? save.run : undefined}
    />
  );
}
