import { useTranslation } from 'react-i18next';
import type { Photo } from '@/domain/records/photo';
import { joined } from '@/domain/reports/wording';
import { useFormat } from '@/hooks/useFormat';

export function usePhotoLabel(): (photo: Photo) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ area, category, takenAt, timeZone }) =>
    joined(' · ', area, t(`common.category.${category}`), format.dayAndTime(takenAt, timeZone, 'monthDay'));
}
