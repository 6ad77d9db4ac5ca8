import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/Rows';
import { coordinatesText } from '@/domain/coordinates';
import { distanceM, hasLocation } from '@/domain/fences';
import type { Job } from '@/domain/records/job';
import type { Photo } from '@/domain/records/photo';
import { useFormat } from '@/hooks/useFormat';
import { distanceText } from '@/utils/locationWords';

/** When and where a photo was taken, and how it came to its job. */
export function PhotoFacts({ photo, job }: { photo: Photo; job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const accuracy = photo.accuracyM === null ? '' : ` (±${distanceText(Math.ceil(photo.accuracyM))})`;

  return (
    <RowGroup title={t('photos.facts.title')}>
      <Row
        icon="time-outline"
        label={format.dayAndTime(photo.takenAt, photo.timeZone)}
        detail={t(
          photo.timeSource === 'file' ? 'photos.facts.fileDate' : `photos.facts.source.${photo.source}`,
        )}
      />
      {hasLocation(photo) ? (
        <Row
          icon="location-outline"
          label={coordinatesText(photo) + accuracy}
          detail={t('photos.facts.fromPin', { distance: distanceText(distanceM(job, photo)) })}
        />
      ) : (
        <Row icon="location-outline" label={t('photos.facts.noLocation')} />
      )}
      <Row icon="briefcase-outline" label={job.name} detail={t(`photos.facts.filedBy.${photo.filedBy}`)} />
    </RowGroup>
  );
}
