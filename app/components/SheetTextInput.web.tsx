import { useEffect, useId, type ComponentPropsWithRef } from 'react';
import { TextInput } from 'react-native';

// The sheet library's own input calls a method that react-native-web lacks.
export function SheetTextInput({ autoFocus, ...props }: ComponentPropsWithRef<typeof TextInput>) {
  const id = useId();
  // The sheet is still below the screen, and a plain focus would scroll the whole app to it.
  useEffect(() => {
    if (autoFocus) document.getElementById(id)?.focus({ preventScroll: true });
  }, [autoFocus, id]);
  return <TextInput id={id} {...props} />;
}
