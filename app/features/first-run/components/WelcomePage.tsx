import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { useColors } from '@/theme/useTheme';

const RING = { boxShadow: '0 4px 16px rgba(37, 99, 235, 0.25)' };

interface WelcomePageProps {
  title: string;
  message: string;
  /** A smaller logo, to leave room for a list or the keyboard. */
  compact?: boolean;
  children?: ReactNode;
  footer?: ReactNode;
}

/** The page for everything before the app proper: a wash, the round logo, one line, and buttons under the thumb. */
export function WelcomePage({ title, message, compact, children, footer }: WelcomePageProps) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const size = compact ? 72 : 136;
  return (
    <LinearGradient
      colors={[colors['wash-top'], colors['wash-bottom']]}
      style={{ flex: 1, paddingTop: top, paddingBottom: bottom }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow justify-center gap-4 p-5"
          keyboardShouldPersistTaps="handled"
        >
          <View className="mb-2 items-center gap-2">
            <View className="mb-3 rounded-full border-2 border-[#3B82F64D] p-1" style={RING}>
              <Image
                aria-hidden
                alt=""
                source={require('../../../../assets/icon.png')}
                style={{ width: size, height: size, borderRadius: size / 2 }}
              />
            </View>
            <Text
              role="heading"
              variant={compact ? 'figure' : 'display'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {title}
            </Text>
            <Text color="muted" className="text-center">
              {message}
            </Text>
          </View>
          {children}
        </ScrollView>
        {footer ? <View className="gap-2 px-5 pb-4 pt-2">{footer}</View> : null}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
