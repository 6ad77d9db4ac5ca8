import { useImperativeHandle } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

/** The real sheet opens and closes by measuring itself, which never happens without a screen. */
export function BottomSheetModal({ ref, children }) {
  useImperativeHandle(ref, () => ({ present() {}, dismiss() {} }));
  return children;
}
