import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/Chip';
import { PHOTO_CATEGORIES, type PhotoCategory } from '@/domain/records/photo';
import type { IconName } from '@/types/controls';

export const CATEGORY_ICONS: Record<PhotoCategory, IconName> = {
  before: 'play-back-outline',
  progress: 'hammer-outline',
  after: 'checkmark-done-outline',
  damage: 'warning-outline',
  punch: 'list-outline',
  other: 'pricetag-outline',
};

export function useCategoryOptions(): Option<PhotoCategory>[] {
  const { t } = useTranslation();
  return PHOTO_CATEGORIES.map((value) => ({
    value,
    label: t(`common.category.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}
