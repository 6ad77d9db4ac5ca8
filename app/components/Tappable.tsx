import { Pressable, type PressableProps } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  label: string;
  onPress(): void;
}

/** The base of every control: it has a role and a label, fits a gloved thumb, and dims when pressed. */
export function Tappable({ label, onPress, className = '', disabled, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-12 active:opacity-70 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
