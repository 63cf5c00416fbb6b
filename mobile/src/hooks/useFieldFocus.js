import { useEffect, useId } from "react";
import { Keyboard } from "react-native";
import { useOverlay } from "./storeHooks.js";
import { useRuntime } from "./useRuntime.js";

export function useFieldFocus() {
  const fieldId = useId();
  const isFocused = useOverlay((overlay) => overlay.focusedFieldId === fieldId);
  const focusField = useOverlay((overlay) => overlay.focusField);
  const blurField = useOverlay((overlay) => overlay.blurField);

  // A field that unmounts while focused receives no blur event.
  useEffect(() => () => blurField(fieldId), [blurField, fieldId]);

  return {
    isFocused,
    handleFocus: () => focusField(fieldId),
    handleBlur: () => blurField(fieldId),
  };
}

/** Returns a function that blurs a text field, but not the input of a keyboard-mode reader. */
export function useKeyboardDismissal() {
  const { overlayStore } = useRuntime();
  return function dismissKeyboard() {
    if (overlayStore.getState().focusedFieldId !== null) Keyboard.dismiss();
  };
}
