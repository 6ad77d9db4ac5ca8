import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

/** `stop` is a filled red button, and `danger` a quiet one. */
export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'go' | 'wait' | 'stop' | 'danger';

export interface Action {
  label: string;
  onPress(): void;
}
