import { createContext, Fragment, use, useId, useImperativeHandle, useLayoutEffect, useState } from 'react';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

const HostContext = createContext(null);

/** As in the real one, sheets are drawn here, out of reach of their screens' contexts. */
export function BottomSheetModalProvider({ children }) {
  const [sheets, setSheets] = useState({});
  return (
    <HostContext value={setSheets}>
      {children}
      {Object.entries(sheets).map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </HostContext>
  );
}

/** The real sheet opens and closes by measuring itself, which never happens without a screen. */
export function BottomSheetModal({ ref, children }) {
  const id = useId();
  const setSheets = use(HostContext);
  useImperativeHandle(ref, () => ({ present() {}, dismiss() {} }));
  useLayoutEffect(() => {
    const show = (sheet) => setSheets((sheets) => ({ ...sheets, [id]: sheet }));
    show(children);
    return () => show(null);
  }, [id, setSheets, children]);
  return null;
}
