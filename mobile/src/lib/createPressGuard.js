import { inRange } from "es-toolkit";

const DOUBLE_PRESS_INTERVAL_MS = 600;
// A press this soon after a screen change was aimed at the screen's previous content.
const REACTION_TIME_MS = 400;
export const DOUBLE_PRESS_RADIUS = 40;

/**
 * Rejects the second press of a double press when the first one has put a different action at its
 * position. Actions that were both on the screen before the first press, such as neighbouring keys,
 * never block each other.
 */
export function createPressGuard({ clock }) {
  /** `changeTimesMs` maps each action added or removed since the press to the time of that change. */
  let previousPress = null;

  // The lower bound keeps a clock that is set back from extending the interval.
  const isWithin = (durationMs, timeMs) => inRange(clock.now() - timeMs, 0, durationMs);

  function isAccidentalPress(actionId, { x, y }) {
    if (!previousPress || previousPress.actionId === actionId) return false;
    const { position, timeMs, changeTimesMs } = previousPress;
    if (Math.hypot(x - position.x, y - position.y) > DOUBLE_PRESS_RADIUS) return false;

    const changeTimeMs = changeTimesMs.get(actionId) ?? changeTimesMs.get(previousPress.actionId);
    if (changeTimeMs === undefined) return false;
    return isWithin(DOUBLE_PRESS_INTERVAL_MS, timeMs) || isWithin(REACTION_TIME_MS, changeTimeMs);
  }

  return {
    /** Records that the action was added to the screen or removed from it. */
    recordChange(actionId) {
      previousPress?.changeTimesMs.set(actionId, clock.now());
    },

    /** Returns whether the action may run. A press without a `position` is always accepted. */
    acceptPress(actionId, position) {
      if (position && isAccidentalPress(actionId, position)) return false;
      previousPress = position && {
        actionId,
        position,
        timeMs: clock.now(),
        changeTimesMs: new Map(),
      };
      return true;
    },
  };
}
