import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { PhotoCategory } from '@/domain/records/photo';
import { useCategoryOptions } from '../categories';

interface CategorySheetProps {
  category?: PhotoCategory;
  onPick(category: PhotoCategory): void;
  onClose(): void;
}

export function CategorySheet({ category, onPick, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('photos.category')} onClose={onClose}>
      <ChoiceChips
        label={t('photos.category')}
        hideLabel
        options={useCategoryOptions()}
        value={category}
        onChange={(picked) => {
          onClose();
          onPick(picked);
        }}
      />
      <Text variant="small" color="muted">
        {t('photos.reachesReports')}
      </Text>
    </Sheet>
  );
}
