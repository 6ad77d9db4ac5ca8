import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Action } from '@/types/controls';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SHADOW = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' };
const OVER_HEADER = 8;

/** A short word that something worked. Refusals and failures get a dialog instead. */
export function showToast(message: string, action?: Action): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ text1: message, props: { action }, visibilityTime: action ? 8000 : 3000 });
}

// One with a button takes taps, so it keeps clear of the header's buttons.
function renderToast({ text1, isVisible, hide, props: { action } }: ToastConfigParams<{ action?: Action }>) {
  if (!isVisible) return null;
  return (
    <View
      role="status"
      className={`min-h-12 w-11/12 flex-row items-center gap-3 rounded-xl border border-hairline bg-card pl-4 ${action ? 'mt-14' : 'pointer-events-none pr-4'}`}
      style={SHADOW}
    >
      <Icon name="checkmark-circle" color="go" />
      <Text variant="label" className="flex-1 py-3">
        {text1}
      </Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastHost() {
  return <Toast config={{ success: renderToast }} topOffset={useSafeAreaInsets().top + OVER_HEADER} />;
}
