import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, type ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import { movedBy, type Fence } from '@/domain/fences';
import type { FenceMapProps } from './FenceMap.types';

const RADII_IN_VIEW = 3;
const NORTH_AMERICA: Region = { latitude: 40, longitude: -98, latitudeDelta: 35, longitudeDelta: 60 };

function regionAround({ lat, lng, radiusM }: Fence): Region {
  const span = movedBy({ lat: 0, lng: 0 }, { eastM: 0, northM: radiusM * RADII_IN_VIEW }).lat;
  return { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
}

function PhoneMap({ fence, label, color, showsYou, onMovePin }: FenceMapProps) {
  const map = useRef<MapView>(null);
  const region = fence ? regionAround(fence) : NORTH_AMERICA;
  const center = { latitude: region.latitude, longitude: region.longitude };
  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onMovePin({ lat: coordinate.latitude, lng: coordinate.longitude });

  const showFence = useEffectEvent(() => fence && map.current?.animateToRegion(region));
  useEffect(() => void showFence(), [fence?.lat, fence?.lng, fence?.radiusM]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      showsUserLocation={showsYou}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onLongPress={movePin}
    >
      {fence && <Marker coordinate={center} draggable onDragEnd={movePin} />}
      {fence && (
        <Circle
          center={center}
          radius={fence.radiusM}
          strokeWidth={2}
          strokeColor={color}
          fillColor={`${color}26`}
        />
      )}
    </MapView>
  );
}

/** Null where there is no map. On Android one crashes unless the build has a Google key. */
export const FenceMap: ComponentType<FenceMapProps> | null =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey ? PhoneMap : null;
