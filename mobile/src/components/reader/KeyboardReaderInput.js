import { useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { useAdapters } from "../../hooks/useAdapters.js";
import { useFieldFocus } from "../../hooks/useFieldFocus.js";
import { useOverlay } from "../../hooks/useOverlay.js";
import { useReaderState } from "../../hooks/useReaderState.js";

const FOCUS_INTERVAL_MS = 250;
const PARTIAL_LINE_TIMEOUT_MS = 1000;

/**
 * Receives the UIDs that a keyboard-mode reader types. It holds the focus whenever no text field
 * does, so that the reader's Enter key never presses a button. On Android a modal is a separate
 * window, so each modal has its own instance, with `isInModal`.
 */
export default function KeyboardReaderInput({ isInModal = false }) {
  const { cardReader } = useAdapters();
  const { isKeyboardMode } = useReaderState();
  const focusedFieldId = useOverlay((overlay) => overlay.focusedFieldId);
  // A modal takes the focus from a field that it covers, but not from a field that it contains.
  const [coveredFieldId] = useState(isInModal ? focusedFieldId : null);
  // A blur is not recorded, or the screen's instance could take the focus before the pressed field.
  const { isFocused, handleFocus } = useFieldFocus();
  const [text, setText] = useState("");
  const inputRef = useRef(null);
  const isFocusTaken = focusedFieldId !== null && focusedFieldId !== coveredFieldId && !isFocused;
  const needsFocus = isKeyboardMode && !isFocusTaken;

  useEffect(() => {
    if (!needsFocus) return undefined;
    inputRef.current.focus();
    // Screen transitions and scroll views take the focus away.
    const timer = setInterval(() => inputRef.current?.focus(), FOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsFocus]);

  useEffect(() => {
    if (text === "") return undefined;
    // The start of a line that lost its end must not prefix the next UID.
    const timer = setTimeout(() => setText(""), PARTIAL_LINE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // The input is controlled, because native code ignores clear() when it follows a fast keystroke.
  function submitLine({ nativeEvent }) {
    setText("");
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
      value={text}
      onChangeText={setText}
      onFocus={isInModal ? handleFocus : undefined}
      onSubmitEditing={submitLine}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: "absolute", top: 0, width: 1, height: 1, opacity: 0 },
});
