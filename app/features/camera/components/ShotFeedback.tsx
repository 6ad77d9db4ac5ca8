import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useVisit } from '../visit';

const BLINK_MS = 100;

function Blink() {
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), BLINK_MS);
    return () => clearTimeout(timer);
  }, []);
  // A frame and not a flash of the whole picture, which a run of quick taps would turn into a strobe.
  return isOver ? null : <View className="absolute inset-0 rounded-xl border-8 border-white" />;
}

/** Answers each tap at once, over the viewfinder, and then says when the photos are safe. */
export function ShotFeedback() {
  const { t } = useTranslation();
  const { shots, savingIds } = useVisit();
  const count = shots.length;
  const isSaving = savingIds.length > 0;
  if (count === 0) return null;

  return (
    <View className="pointer-events-none absolute inset-0 items-center p-2">
      <Blink key={count} />
      <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-[#000000B3] px-3 py-1.5">
        <Icon name={isSaving ? 'hourglass-outline' : 'checkmark-circle'} size={16} color="white" />
        <Text variant="label" color="white" aria-live="polite" maxFontSizeMultiplier={1.3} className="shrink">
          {t(isSaving ? 'camera.saving' : 'camera.saved', { count })}
        </Text>
      </View>
    </View>
  );
}
