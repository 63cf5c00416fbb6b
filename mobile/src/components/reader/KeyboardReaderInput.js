import { useEffect, useRef } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useReaderState } from "../../hooks/readerHooks.js";
import { useOverlay } from "../../hooks/storeHooks.js";
import { useAdapters } from "../../hooks/useRuntime.js";

const FOCUS_INTERVAL_MS = 500;

/**
 * Receives the UIDs that a keyboard-mode reader types. It holds the focus whenever no text field
 * does, so that the reader's Enter key never presses a button.
 */
export default function KeyboardReaderInput() {
  const { cardReader } = useAdapters();
  const { isKeyboardMode } = useReaderState();
  const isFieldFocused = useOverlay((overlay) => overlay.focusedFieldId !== null);
  const inputRef = useRef(null);

  useEffect(() => {
    if (!isKeyboardMode || isFieldFocused) return undefined;
    // Screen transitions, dialogs and scroll views all take the focus away.
    const timer = setInterval(() => inputRef.current.focus(), FOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isKeyboardMode, isFieldFocused]);

  function submitLine({ nativeEvent }) {
    inputRef.current.clear();
    cardReader.submitKeyboardInput(nativeEvent.text);
  }

  if (!isKeyboardMode) return null;
  return (
    <TextInput
      ref={inputRef}
      testID="keyboardReaderInput"
      aria-hidden
      caretHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={submitLine}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: "absolute", top: 0, width: 1, height: 1, opacity: 0 },
});
