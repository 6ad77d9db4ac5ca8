import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { createCaptureQueue } from '@/device/camera';
import { system } from '@/device/system';
import { holdScreen, whenFreeToLeave } from '@/store/screenHold';

/** The camera's queue of taps. Leaving the screen waits for the last of them. */
export function useCaptures(isFocused: boolean) {
  const navigation = useNavigation();
  const [queue] = useState(createCaptureQueue);
  // As React state, this would redraw every control ahead of each tap's answer.
  const [queued] = useState(() => createStore(() => 0));
  const needsCamera = useStore(queued, (count) => isFocused || count > 0);

  useEffect(() => {
    const holds: (() => void)[] = [];
    const releaseAll = () => holds.splice(0).forEach((release) => release());
    const stopWatching = queued.subscribe((count) => {
      if (count === 0) releaseAll();
      else if (holds.length === 0)
        holds.push(
          system.interceptBack(() => whenFreeToLeave(navigation.goBack)),
          holdScreen(),
        );
    });
    return () => {
      stopWatching();
      releaseAll();
    };
  }, [queued, navigation]);

  function take(): Promise<string> {
    queued.setState((count) => count + 1);
    return queue.take().finally(() => queued.setState((count) => count - 1));
  }

  return { attach: queue.attach, take, needsCamera };
}
