import { CameraView } from 'expo-camera';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ZOOM_STEPS } from '@/device/camera';
import { OverlayButton } from '@/features/photos/components/OverlayButton';
import { createPersistedStore } from '@/store/createPersistedStore';
import { ShotFeedback } from './ShotFeedback';

// iOS crops each photo to the preview, so the preview keeps the sensor's shape.
const SENSOR_SHAPE = 3 / 4;
const NEXT_FLASH = { off: 'auto', auto: 'on', on: 'off' } as const;

const useCameraSettings = createPersistedStore<{ flash: keyof typeof NEXT_FLASH }>('camera', {
  flash: 'off',
});

interface ViewfinderProps {
  onReady(camera: CameraView | null): void;
  onFail(): void;
}

/** The live picture with its flash and zoom. The camera runs for as long as this is mounted. */
export const Viewfinder = memo(function Viewfinder({ onReady, onFail }: ViewfinderProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const { flash } = useCameraSettings();
  const [zoomStep, setZoomStep] = useState(0);
  const [width, setWidth] = useState(1);
  // The buttons then stand beside the picture instead of on it.
  const isSmall = width < 240;

  useEffect(() => () => onReady(null), [onReady]);

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setWidth(Math.min(layout.width, layout.height * SENSOR_SHAPE))
      }
    >
      <View className={`items-center ${isSmall ? 'w-full' : ''}`}>
        <View className="overflow-hidden rounded-xl bg-black" style={{ width, aspectRatio: SENSOR_SHAPE }}>
          <CameraView
            ref={camera}
            flash={flash}
            zoom={ZOOM_STEPS[zoomStep]}
            ratio="4:3"
            animateShutter={false}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => onReady(camera.current)}
            onMountError={onFail}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <ShotFeedback />
        <View className="absolute inset-x-2 bottom-2 flex-row items-end justify-between">
          <OverlayButton
            icon={flash === 'off' ? 'flash-off' : 'flash'}
            caption={flash === 'auto' ? t('camera.flash.autoCaption') : undefined}
            label={t(`camera.flash.${flash}`)}
            onPress={() => useCameraSettings.setState({ flash: NEXT_FLASH[flash] })}
          />
          <View className={`gap-2 ${isSmall ? 'flex-col-reverse' : 'flex-row'}`}>
            <OverlayButton
              icon="remove"
              label={t('photos.zoomOut')}
              disabled={zoomStep === 0}
              onPress={() => setZoomStep(zoomStep - 1)}
            />
            <OverlayButton
              icon="add"
              label={t('photos.zoomIn')}
              disabled={zoomStep === ZOOM_STEPS.length - 1}
              onPress={() => setZoomStep(zoomStep + 1)}
            />
          </View>
        </View>
      </View>
    </View>
  );
});
