import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';

/** On a tablet or a computer, the app is a column of this width. */
export const WIDEST_PAGE = 560;

interface ScreenProps extends Partial<HeaderProps> {
  children: ReactNode;
  /** Turn off when the content is a `List`, or lays itself out. */
  scrolls?: boolean;
  /** The main action: it stays under the thumb and above the keyboard. */
  footer?: ReactNode;
}

/** A page. Without a title it has no header, as in Job Detail's tabs. */
export function Screen({ children, scrolls = true, footer, title, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {title !== undefined && <Header title={title} {...header} />}
        {scrolls ? (
          <ScrollView
            className="flex-1"
            contentContainerClassName="grow gap-4 p-4"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 border-t border-hairline bg-card px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
      {!aboveTabBar && <View className={footer ? 'bg-card' : 'bg-page'} style={{ height: insets.bottom }} />}
    </View>
  );
}
