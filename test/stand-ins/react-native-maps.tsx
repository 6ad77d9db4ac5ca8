import { useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

export { View as Circle, View as Marker };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion() {} }));
  if (Platform.OS === 'android') throw new Error('API key not found');
  return <View {...props} />;
}
