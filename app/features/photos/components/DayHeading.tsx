import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/calendar';
import type { DayCount } from '@/domain/photos/gridRows';

interface DayHeadingProps extends DayCount {
  title: string;
  /** Given while photos are being selected. */
  onSelectDay?(day: Day): void;
}

export function DayHeading({ day, count, title, onSelectDay }: DayHeadingProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center justify-between gap-3 px-0.5">
      <Text role="heading" variant="strong" className="shrink">
        {title}
      </Text>
      {onSelectDay ? (
        <Tappable
          label={`${t('photos.select.day')}, ${title}`}
          onPress={() => onSelectDay(day)}
          className="justify-center pl-3"
        >
          <Text variant="label" color="accent">
            {t('photos.select.day')}
          </Text>
        </Tappable>
      ) : (
        <Text variant="small" color="muted">
          {t('common.photoCount', { count })}
        </Text>
      )}
    </View>
  );
}
