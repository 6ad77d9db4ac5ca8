import { ActivityIndicator } from 'react-native';
import { useColors } from '@/theme/useTheme';
import type { ButtonVariant, IconName } from '@/types/controls';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type TextColor } from './Text';

const VARIANTS: Record<ButtonVariant, { fill: string; color: TextColor }> = {
  primary: { fill: 'bg-accent-fill', color: 'white' },
  go: { fill: 'bg-go-fill', color: 'white' },
  wait: { fill: 'bg-wait-fill', color: 'white' },
  stop: { fill: 'bg-stop-fill', color: 'white' },
  secondary: { fill: 'border border-hairline bg-field', color: 'ink' },
  danger: { fill: 'bg-stop-soft', color: 'stop' },
  plain: { fill: '', color: 'accent' },
};

interface ButtonProps extends TappableProps {
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
}

export function Button({ variant = 'primary', icon, busy, className = '', ...props }: ButtonProps) {
  const { fill, color } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Tappable
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-xl px-4 py-3 ${fill} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="strong" color={color} className="shrink text-center">
        {props.label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: IconName;
  variant?: ButtonVariant;
}

export function IconButton({ icon, variant = 'secondary', className = '', ...props }: IconButtonProps) {
  const { fill, color } = VARIANTS[variant];
  return (
    <Tappable
      className={`h-12 w-12 items-center justify-center rounded-full ${fill} ${className}`}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
