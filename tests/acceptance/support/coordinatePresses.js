import { fireEvent } from "@testing-library/react-native";
import { runUntilIdle } from "./device.js";
import { getButton } from "./userActions.js";

const DEFAULT_POSITION = { x: 180, y: 600 };

/**
 * Presses `element` with touch coordinates, so the press guard applies; `pressButton` sends none.
 * Jest computes no layout: two presses at one `position` model two controls that overlap.
 */
export function pressElementAt(element, { x, y } = DEFAULT_POSITION) {
  return runUntilIdle(() => fireEvent.press(element, { nativeEvent: { pageX: x, pageY: y } }));
}

export function pressButtonAt(name, position) {
  return pressElementAt(getButton(name), position);
}
