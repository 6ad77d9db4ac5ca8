import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { palettes } from './palette';
import { useThemeName } from './useTheme';

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

/** Gives the color classes their values. */
export function ThemeScope(props: Omit<ViewProps, 'style'>) {
  return <View {...props} style={variables[useThemeName()]} />;
}
