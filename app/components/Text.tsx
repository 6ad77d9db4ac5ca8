import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'font-bold text-4xl tabular-nums',
  figure: 'font-bold text-2xl tabular-nums',
  heading: 'font-semibold text-xl',
  title: 'font-semibold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-semibold text-sm',
  small: 'font-regular text-sm',
  caption: 'font-medium text-xs',
};

const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  white: 'text-white',
  accent: 'text-accent',
  go: 'text-go',
  wait: 'text-wait',
  stop: 'text-stop',
};

export type TextColor = keyof typeof COLORS;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

export function Text({ variant = 'body', color = 'ink', className = '', ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${COLORS[color]} ${className}`}
      {...props}
    />
  );
}
