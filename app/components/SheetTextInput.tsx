import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentPropsWithRef, ComponentType } from 'react';
import type { TextInput } from 'react-native';

/** Lifts its sheet above the keyboard. */
export const SheetTextInput = BottomSheetTextInput as ComponentType<ComponentPropsWithRef<typeof TextInput>>;
