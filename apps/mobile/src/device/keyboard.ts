import type { RefObject } from 'react';
import type { TextInputProps, View, ViewProps } from 'react-native';

// A device moves its own focus, and its return key only closes the keyboard. See the web twin.

export const submitButton: ViewProps = {};
export const enterSubmits: TextInputProps = {};
export function useKeyboardControls() {}
export function useReturnFocus() {}
export function useBrowserModal(_onClose: () => void) {}
export function useScreenFocus(): RefObject<View | null> | undefined {
  return undefined;
}
