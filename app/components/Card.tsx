import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export const CARD_SURFACE = 'rounded-xl bg-card';
export const CARD_SHADOW = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' };

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className = '' }: CardProps) {
  return (
    <View className={`${CARD_SURFACE} p-4 ${className}`} style={CARD_SHADOW}>
      {children}
    </View>
  );
}

export function TappableCard({ className = '', ...props }: TappableProps) {
  return <Tappable className={`${CARD_SURFACE} p-4 ${className}`} style={CARD_SHADOW} {...props} />;
}

interface CardTitleProps {
  title: string;
  /** A pill or a figure, at the right. */
  children?: ReactNode;
}

export function CardTitle({ title, children }: CardTitleProps) {
  return (
    <View className="flex-row items-start justify-between gap-3">
      <Text variant="title" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
