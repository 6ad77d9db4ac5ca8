import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, createStore, useStore, type StoreApi } from 'zustand';
import { system } from '@/device/system';
import { useColors } from '@/theme/useTheme';
import { IconButton } from './Button';
import { Text } from './Text';

export const InSheetContext = createContext(false);

const SLIDE = { duration: 180 };

const useOpenSheetCount = create(() => 0);

/** Draws sheets over the screens. Phones ignore `aria-modal`, so it also hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount() > 0;
  return (
    <BottomSheetModalProvider>
      <View
        className="flex-1"
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={[
        style,
        { backgroundColor: useColors().card, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
      ]}
    />
  );
}

// The library's portal passes new content on a moment late, which makes fields drop typed letters.
function CurrentContent({ store }: { store: StoreApi<{ children: ReactNode }> }) {
  return useStore(store).children;
}

interface SheetProps {
  title: string;
  /** Asked for by the close button, the backdrop or the back button. */
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. Its content scrolls. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const modal = useRef<BottomSheetModal>(null);
  const close = useEffectEvent(() => onClose());
  const [content] = useState(() => createStore(() => ({ children })));

  useLayoutEffect(() => content.setState({ children }), [content, children]);

  useEffect(() => {
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet?.present();
    useOpenSheetCount.setState((count) => count + 1);
    const releaseBack = system.interceptBack(() => close());
    // A sheet is drawn above every screen, so it must go when its own does.
    const stopWatchingBlur = navigation?.addListener('blur', () => close());
    return () => {
      releaseBack();
      stopWatchingBlur?.();
      sheet?.dismiss();
      useOpenSheetCount.setState((count) => count - 1);
    };
  }, [navigation]);

  const renderBackdrop = (props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
    </BottomSheetBackdrop>
  );

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      enablePanDownToClose={false}
      enableContentPanningGesture={false}
      animationConfigs={SLIDE}
      topInset={insets.top + 24}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={Background}
      backdropComponent={renderBackdrop}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-4 px-4 pt-3"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <NavigationContext value={navigation}>
            <InSheetContext value>
              <CurrentContent store={content} />
            </InSheetContext>
          </NavigationContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
