import { FlatList } from 'react-native';

/** FlashList draws nothing until it is measured, which never happens without a screen. */
export function FlashList({
  maintainVisibleContentPosition: _position,
  initialScrollIndex: _index,
  ...props
}) {
  return <FlatList initialNumToRender={60} onScrollToIndexFailed={() => {}} {...props} />;
}
