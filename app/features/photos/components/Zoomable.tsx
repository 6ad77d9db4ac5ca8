import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PictureSize } from '@/domain/photos/pictureSize';
import { WHOLE_PICTURE, zoomed, type ZoomChange } from '@/domain/photos/zoom';
import { OverlayButton } from './OverlayButton';

const STEP = 2;

/** Pinch, drag or double-tap to look closer. The buttons are for gloves. */
export function Zoomable({ picture, children }: { picture: PictureSize | null; children: ReactNode }) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [{ x, y, scale }, setZoom] = useState(WHOLE_PICTURE);
  const change = (by: ZoomChange) => setZoom((zoom) => zoomed(zoom, by, frame, picture ?? frame));

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        change({ factor: scaleChange, around: { x: focalX, y: focalY } }),
      ),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => change({ drag: { x: changeX, y: changeY } })),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart((around) => change({ factor: scale > 1 ? 0 : STEP * STEP, around })),
  );

  const placed = { transform: [{ translateX: x }, { translateY: y }, { scale }] };

  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={[StyleSheet.absoluteFill, placed]}>{children}</View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-4 right-4 flex-row gap-2">
        <OverlayButton
          icon="remove"
          label={t('photos.zoomOut')}
          onPress={() => change({ factor: 1 / STEP })}
        />
        <OverlayButton icon="add" label={t('photos.zoomIn')} onPress={() => change({ factor: STEP })} />
      </View>
    </View>
  );
}
