import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { database } from '@/database/connection';
import { listAreas } from '@/database/photos';
import { settleArea } from '@/domain/photos/areas';
import { CATEGORY_ICONS } from '@/features/photos/categories';
import { AreaSheet } from '@/features/photos/components/AreaSheet';
import { CategorySheet } from '@/features/photos/components/CategorySheet';
import type { Action, IconName } from '@/types/controls';
import type { ShotTags } from '../useShotTags';

interface TagChipProps extends Action {
  icon: IconName;
  value: string | null;
}

function TagChip({ icon, label, value, onPress }: TagChipProps) {
  const { t } = useTranslation();
  const color = value ? 'accent' : 'muted';
  const look = value ? 'border-accent bg-accent-soft' : 'border-hairline bg-card';
  return (
    <Tappable
      label={value ? t('common.labeledValue', { label, value }) : label}
      onPress={onPress}
      className={`flex-1 flex-row items-center gap-1.5 rounded-xl border px-2.5 ${look}`}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} className="flex-1">
        {value ?? label}
      </Text>
      <Icon name="chevron-up" size={16} color={color} />
    </Tappable>
  );
}

export function TagChips({ jobId, tags }: { jobId: string; tags: ShotTags }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'category' | 'area'>();
  const closeSheet = () => setSheet(undefined);
  const saveArea = async (area: string | null) =>
    tags.setArea(area && settleArea(area, await listAreas(database(), jobId)));

  return (
    <View className="flex-row gap-2">
      <TagChip
        icon={CATEGORY_ICONS[tags.category]}
        label={t('photos.category')}
        value={t(`common.category.${tags.category}`)}
        onPress={() => setSheet('category')}
      />
      <TagChip
        icon="home-outline"
        label={t('photos.area.label')}
        value={tags.area}
        onPress={() => setSheet('area')}
      />
      {sheet === 'category' && (
        <CategorySheet category={tags.category} onPick={tags.setCategory} onClose={closeSheet} />
      )}
      {sheet === 'area' && (
        <AreaSheet jobId={jobId} area={tags.area ?? ''} onSave={saveArea} onClose={closeSheet} />
      )}
    </View>
  );
}
