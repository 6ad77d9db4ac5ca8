import { Appearance, BackHandler, Linking } from 'react-native';
import type { System } from './system.types';

export const system: System = {
  interceptBack(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  openSettings: () => Linking.openSettings(),
};
