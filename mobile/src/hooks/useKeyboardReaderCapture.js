import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useAdapters } from "./useAdapters.js";
import { useReaderState } from "./useReaderState.js";

/** A longer interval between two keystrokes ends a burst. */
export const BURST_TIMEOUT_MS = 150;
// A reader types a character every 10 to 30 ms, and at least the 8 digits of a 4-byte UID.
const MAX_MEAN_KEY_INTERVAL_MS = 60;
const MIN_LINE_LENGTH = 8;

/** Returns the characters that were inserted into `initialText` before `caretIndex` of `text`. */
function getInsertedText({ initialText, text, caretIndex = text.length }) {
  const maxPrefixLength = initialText.length - (text.length - caretIndex);
  let prefixLength = 0;
  while (prefixLength < maxPrefixLength && initialText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  return text.slice(prefixLength, caretIndex);
}

/** Returns the text of `burst` if it is too long and too fast for a person, otherwise null. */
function getReaderLine(burst) {
  const line = getInsertedText(burst);
  const maxDurationMs = line.length * MAX_MEAN_KEY_INTERVAL_MS;
  return line.length >= MIN_LINE_LENGTH && burst.durationMs <= maxDurationMs ? line : null;
}

/**
 * Returns `inputProps`, the props of a controlled TextInput, changed so that a line typed by a
 * keyboard-mode reader becomes a card read and the text is restored.
 */
export function useKeyboardReaderCapture(inputProps) {
  const { value = "", maxLength, multiline, submitBehavior, onChangeText } = inputProps;
  const { cardReader } = useAdapters();
  const { isKeyboardMode } = useReaderState();
  const [burst, setBurst] = useState(null);
  // Several keystrokes can arrive before the next render.
  const burstRef = useRef(null);
  const timerRef = useRef(null);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function replaceBurst(nextBurst) {
    burstRef.current = nextBurst;
    setBurst(nextBurst);
    clearTimeout(timerRef.current);
    if (nextBurst) timerRef.current = setTimeout(() => replaceBurst(null), BURST_TIMEOUT_MS);
  }

  function handleChangeText(text) {
    const nowMs = performance.now();
    const { initialText = value, startTimeMs = nowMs } = burstRef.current ?? {};
    const durationMs = nowMs - startTimeMs;
    replaceBurst({ ...burstRef.current, initialText, text, startTimeMs, durationMs });
    onChangeText(text.slice(0, maxLength));
  }

  function handleSelectionChange({ nativeEvent: { selection } }) {
    if (burstRef.current) replaceBurst({ ...burstRef.current, caretIndex: selection.end });
  }

  function handleSubmitEditing(event) {
    const line = burstRef.current && getReaderLine(burstRef.current);
    if (line) {
      const { initialText } = burstRef.current;
      // The burst continues, because a reader that terminates with CR LF submits twice.
      replaceBurst({ initialText, text: initialText, isFromReader: true });
      onChangeText(initialText);
      cardReader.submitKeyboardInput(line);
    } else if (!burstRef.current?.isFromReader) {
      inputProps.onSubmitEditing?.(event);
      if (submitBehavior !== "submit") Keyboard.dismiss();
    }
  }

  if (!isKeyboardMode) return inputProps;
  return {
    ...inputProps,
    // The input keeps a whole burst, which `maxLength` or `onChangeText` could truncate.
    value: burst?.text ?? value,
    maxLength: undefined,
    autoCorrect: false,
    submitBehavior: multiline && !(burst && getReaderLine(burst)) ? "newline" : "submit",
    onChangeText: handleChangeText,
    onSelectionChange: handleSelectionChange,
    onSubmitEditing: handleSubmitEditing,
  };
}
