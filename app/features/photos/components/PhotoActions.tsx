import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobPickerSheet } from '@/components/JobPickerSheet';
import { showToast } from '@/components/Toast';
import type { Position } from '@/domain/fences';
import type { Job } from '@/domain/records/job';
import { useAction } from '@/hooks/useAction';
import { confirm } from '@/store/dialogs';
import { deletePhotos } from '../services/deletePhotos';
import { movePhotos } from '../services/editPhotos';
import { ActionBar, type BarAction } from './ActionBar';

interface PhotoActionsProps {
  jobId: string;
  photoIds: readonly string[];
  /** Where the photo was taken, to list the likeliest jobs first. */
  takenNear?: Position | null;
  /** These come before Move and Delete. */
  leading: BarAction[];
  onMoved?(): void;
  onDeleting(): void;
}

export function PhotoActions({
  jobId,
  photoIds,
  takenNear,
  leading,
  onMoved,
  onDeleting,
}: PhotoActionsProps) {
  const { t } = useTranslation();
  const [choosingJob, setChoosingJob] = useState(false);
  const count = photoIds.length;

  const move = useAction(async (job: Job) => {
    if (job.id === jobId) return;
    await movePhotos(photoIds, job.id);
    showToast(t('photos.moved', { count, job: job.name }));
    onMoved?.();
  });

  const remove = useAction(async () => {
    const title = t('photos.remove.title', { count });
    const message = t('photos.remove.message', { count });
    if (
      !(await confirm({ tone: 'stop', icon: 'trash', title, message }, t('photos.remove.confirm', { count })))
    )
      return;
    onDeleting();
    await deletePhotos(photoIds);
    showToast(t('photos.remove.done', { count }));
  });

  return (
    <>
      <ActionBar
        disabled={count === 0}
        actions={[
          ...leading,
          { icon: 'swap-horizontal-outline', label: t('photos.move'), onPress: () => setChoosingJob(true) },
          { icon: 'trash-outline', color: 'stop', label: t('common.delete'), onPress: remove.run },
        ]}
      />
      {choosingJob && (
        <JobPickerSheet
          title={t('photos.moveTo')}
          selectedJobId={jobId}
          near={takenNear}
          includeArchived
          onPick={move.run}
          onClose={() => setChoosingJob(false)}
        />
      )}
    </>
  );
}
