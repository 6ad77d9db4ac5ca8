import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

const Gap = () => <View className="h-3" />;
const PADDING = { padding: 16 };
// FlashList's own choice on phones. In a browser it would mount twice as far ahead.
const DRAW_AHEAD = 250;
const STAY_AT_TOP = { disabled: true };

/** A virtualized list of cards. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      contentContainerStyle={PADDING}
      drawDistance={DRAW_AHEAD}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={STAY_AT_TOP}
      {...props}
    />
  );
}
