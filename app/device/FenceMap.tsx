import Constants from 'expo-constants';
import { useEffect, useRef, type ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import { movedBy, type Fence } from '@/domain/fences';
import type { FenceMapProps } from './FenceMap.types';

const RADII_IN_VIEW = 3;

function regionAround({ lat, lng, radiusM }: Fence): Region {
  const span = movedBy({ lat: 0, lng: 0 }, { eastM: 0, northM: radiusM * RADII_IN_VIEW }).lat;
  return { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
}

function PhoneMap({ fence, label, color, showsYou, onMovePin }: FenceMapProps) {
  const map = useRef<MapView>(null);
  const { lat, lng, radiusM } = fence;
  const center = { latitude: lat, longitude: lng };
  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onMovePin({ lat: coordinate.latitude, lng: coordinate.longitude });

  useEffect(() => {
    map.current?.animateToRegion(regionAround({ lat, lng, radiusM }));
  }, [lat, lng, radiusM]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={regionAround(fence)}
      showsUserLocation={showsYou}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onLongPress={movePin}
    >
      <Marker coordinate={center} draggable onDragEnd={movePin} />
      <Circle center={center} radius={radiusM} strokeWidth={2} strokeColor={color} fillColor={`${color}26`} />
    </MapView>
  );
}

/** Null where there is no map. On Android one crashes unless the build has a Google key. */
export const FenceMap: ComponentType<FenceMapProps> | null =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey ? PhoneMap : null;
