import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/theme/useTheme';

export function Loading() {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={useColors().accent} />
    </View>
  );
}
