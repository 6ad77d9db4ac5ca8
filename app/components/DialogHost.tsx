import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { system } from '@/device/system';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useDialogs, type OpenDialog } from '@/store/dialogs';
import { tones } from '@/theme/tones';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

function Dialog({ tone = 'accent', icon, title, message, details = [], buttons, dismiss }: OpenDialog) {
  const { top, bottom } = useSafeAreaInsets();
  const isShort = useShortScreen();

  useEffect(() => {
    Keyboard.dismiss();
    return system.interceptBack(dismiss);
  }, [dismiss]);

  return (
    <View
      className="absolute inset-0 items-center justify-center bg-[#00000099] px-4"
      style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="max-h-full w-full max-w-sm rounded-2xl bg-card"
      >
        <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-5 pt-5">
          {!isShort && (
            <View className="items-center">
              <IconDisc name={icon ?? tones[tone].icon} tone={tone} large />
            </View>
          )}
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          {message ? (
            <Text color="muted" className="text-center">
              {message}
            </Text>
          ) : null}
          {details.length > 0 && (
            <View className="gap-1.5 rounded-xl bg-field p-3">
              {details.map((line, index) => (
                <Text key={index} variant="small">
                  {line}
                </Text>
              ))}
            </View>
          )}
        </ScrollView>
        <View className="gap-2 px-5 pb-5 pt-4">
          {buttons.map(({ variant, ...button }, index) => (
            <Button
              key={button.label}
              variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
              {...button}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

/**
 * Draws dialogs over the app. They are not native modals, since iOS drops a share sheet or a picker
 * that is opened while one of those is still closing.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const dialog = useDialogs(({ queue }) => queue[0]);
  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={Boolean(dialog)}>
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </>
  );
}
