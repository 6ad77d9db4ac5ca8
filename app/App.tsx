import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/DialogHost';
import { WIDEST_PAGE } from '@/components/Screen';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { ToastHost } from '@/components/Toast';
import { StartUp } from '@/features/first-run/StartUp';
import { useAppliedPreferences } from '@/hooks/useAppliedPreferences';
import { i18n } from '@/locales/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ThemeScope } from '@/theme/ThemeScope';
import { useThemeName } from '@/theme/useTheme';

export function App() {
  useAppliedPreferences();
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style={useThemeName() === 'dark' ? 'light' : 'dark'} />
          <ThemeScope className="flex-1 items-center bg-field">
            <View className="w-full flex-1 overflow-hidden bg-page" style={{ maxWidth: WIDEST_PAGE }}>
              <DialogHost>
                <ScreenBoundary>
                  <StartUp>
                    <RootNavigator />
                  </StartUp>
                </ScreenBoundary>
                <ToastHost />
              </DialogHost>
            </View>
          </ThemeScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}
