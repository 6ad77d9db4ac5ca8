import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

const VARIANTS = {
  display: 'font-bold text-4xl',
  figure: 'font-bold text-2xl',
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

/** Digits of one width. Tailwind's class for it does nothing on a phone. */
export const EVEN_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextColor = keyof typeof COLORS;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  'aria-live'?: 'polite';
}

export function Text({ variant = 'body', color = 'ink', className = '', ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${COLORS[color]} ${className}`}
      style={variant === 'display' || variant === 'figure' ? EVEN_DIGITS : undefined}
      // React Native translates `aria-live` on a view, but not on text.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
    />
  );
}
