import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 740;

/** True on a small phone, or where large text makes it one. */
export function useShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
