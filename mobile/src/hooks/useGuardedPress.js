import { createContext, use, useId, useLayoutEffect } from "react";

/** Provides the value of `createPressGuard`. */
export const PressGuardContext = createContext(null);

/** Provides the key of the record in a list row, because a recycled row keeps its components. */
export const RecordKeyContext = createContext(null);

/**
 * Modals cover the whole window, so their page coordinates equal the screen's. An activation by a
 * screen reader or keyboard has no coordinates on Android, and 0, 0 in a browser.
 */
function getPressPosition(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX || pageY ? { x: pageX, y: pageY } : null;
}

/**
 * Returns a press handler that calls `onPress` unless the press guard rejects the press. An action
 * is identified by the calling component, its list record and `actionKey`.
 */
export function useGuardedPress(onPress, actionKey) {
  const pressGuard = use(PressGuardContext);
  const actionId = [useId(), use(RecordKeyContext), actionKey].join("/");

  useLayoutEffect(() => {
    pressGuard.recordChange(actionId);
    return () => pressGuard.recordChange(actionId);
  }, [pressGuard, actionId]);

  return (event) => {
    if (pressGuard.acceptPress(actionId, getPressPosition(event))) onPress();
  };
}
