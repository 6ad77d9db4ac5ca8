import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/theme/useTheme';
import { IconButton } from './Button';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** The back button unless given. A tab passes null. */
  left?: ReactNode;
  right?: ReactNode;
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />;
}

export function Header({ title, subtitle, left = <BackButton />, right }: HeaderProps) {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.card, colors.page]} style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
        <View className="min-w-12">{left}</View>
        <View className="flex-1">
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="min-w-12 flex-row justify-end gap-2">{right}</View>
      </View>
    </LinearGradient>
  );
}
