import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createCaptureQueue } from '@/device/camera';
import { system } from '@/device/system';
import { holdScreen, whenFreeToLeave } from '@/store/screenHold';

/** The camera's queue of taps. Leaving the screen waits for the last of them. */
export function useCaptures() {
  const navigation = useNavigation();
  const [queue] = useState(createCaptureQueue);
  const [queued, setQueued] = useState(0);
  const busy = queued > 0;

  useEffect(() => {
    if (!busy) return;
    const releaseScreen = holdScreen();
    const releaseBack = system.interceptBack(() => whenFreeToLeave(navigation.goBack));
    return () => {
      releaseBack();
      releaseScreen();
    };
  }, [busy, navigation]);

  function take(): Promise<string> {
    setQueued((count) => count + 1);
    return queue.take().finally(() => setQueued((count) => count - 1));
  }

  return { attach: queue.attach, take, busy };
}
