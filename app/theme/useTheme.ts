import { Appearance } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '@/store/preferences';
import { palettes, type Palette } from './palette';

// One listener for the whole app: in a browser, separate `useColorScheme` calls miss changes.
const useSystemIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useSystemIsDark.setState(colorScheme === 'dark'));

export function useThemeName(): 'light' | 'dark' {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useSystemIsDark() ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
}

/** For the few props that take a color rather than a class name. */
export function useColors(): Palette {
  return palettes[useThemeName()];
}
