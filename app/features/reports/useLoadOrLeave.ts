import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { showFailure } from '@/store/dialogs';

/** Loads a screen's content once, and goes back when there is none. */
export function useLoadOrLeave<Value>(load: () => Promise<Value | null>): Value | undefined {
  const navigation = useNavigation();
  const [value, setValue] = useState<Value>();
  const start = useEffectEvent(load);

  useEffect(() => {
    let isWanted = true;
    void start()
      .catch(showFailure)
      .then((loaded) => {
        if (loaded) setValue(loaded);
        else if (isWanted && navigation.isFocused()) navigation.goBack();
      });
    return () => {
      isWanted = false;
    };
  }, [navigation]);

  return value;
}
