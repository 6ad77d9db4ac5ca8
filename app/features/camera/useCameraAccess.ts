import { useFocusEffect } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { system } from '@/device/system';

/** Read again each time Camera shows, since it can be given or taken away in the phone's settings. */
export function useCameraAccess() {
  const [permission, request, recheck] = useCameraPermissions({ get: false });

  useFocusEffect(
    useCallback(() => {
      void recheck();
      const foreground = AppState.addEventListener('change', (state) => state === 'active' && void recheck());
      return () => foreground.remove();
    }, [recheck]),
  );

  // A browser always says that it can ask again, but never does after a refusal.
  const mayAsk = system.openSettings ? permission?.canAskAgain : permission?.status === 'undetermined';
  const state = permission?.granted ? 'granted' : mayAsk ? 'unasked' : 'denied';
  return { state: permission ? state : undefined, request, recheck } as const;
}

export type CameraAccess = ReturnType<typeof useCameraAccess>;
