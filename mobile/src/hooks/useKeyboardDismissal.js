import { Keyboard } from "react-native";
import { useRuntime } from "./useRuntime.js";

/** Returns a function that blurs a text field, but not the input of a keyboard-mode reader. */
export function useKeyboardDismissal() {
  const { overlayStore } = useRuntime();
  return function dismissKeyboard() {
    if (overlayStore.getState().focusedFieldId !== null) Keyboard.dismiss();
  };
}
