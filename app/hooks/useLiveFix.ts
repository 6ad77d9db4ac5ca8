import { useFocusEffect } from '@react-navigation/native';
import { requestLocationAccess, useLiveLocation, watchLocation } from '@/store/liveLocation';

/** Where the phone is, watched while this screen shows. It never asks for the permission by itself. */
export function useLiveFix() {
  useFocusEffect(watchLocation);
  return { ...useLiveLocation(), requestAccess: requestLocationAccess };
}
