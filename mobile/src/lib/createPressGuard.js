import { inRange } from "es-toolkit";

const DOUBLE_PRESS_INTERVAL_MS = 600;
// An ignored press restarts the interval, but a user who keeps pressing is accepted after this.
const MAX_REJECTION_DURATION_MS = 2 * DOUBLE_PRESS_INTERVAL_MS;
// A press this soon after a screen change was aimed at the screen's previous content.
const REACTION_TIME_MS = 400;
export const DOUBLE_PRESS_RADIUS = 40;

/**
 * Rejects the later presses of a double or triple press when the first one has put a different
 * action at its position. Actions that were both on the screen before the first press, such as
 * neighbouring keys, never block each other.
 */
export function createPressGuard({ clock }) {
  /** `changeTimesMs` maps each action added or removed since the press to the time of that change. */
  let previousPress = null;
  let lastAttemptTimeMs = -Infinity;
  let automaticChangeTimeMs = -Infinity;

  // The lower bound keeps a clock that is set back from extending the interval.
  const isWithin = (durationMs, timeMs) => inRange(clock.now() - timeMs, 0, durationMs);

  function isAccidentalPress(actionId, { x, y }) {
    if (isWithin(REACTION_TIME_MS, automaticChangeTimeMs)) return true;
    if (!previousPress || previousPress.actionId === actionId) return false;
    const { position, timeMs, changeTimesMs } = previousPress;
    if (Math.hypot(x - position.x, y - position.y) > DOUBLE_PRESS_RADIUS) return false;

    const changeTimeMs = changeTimesMs.get(actionId) ?? changeTimesMs.get(previousPress.actionId);
    if (changeTimeMs === undefined) return false;
    const isRepeatedPress =
      isWithin(DOUBLE_PRESS_INTERVAL_MS, lastAttemptTimeMs) &&
      isWithin(MAX_REJECTION_DURATION_MS, timeMs);
    return isRepeatedPress || isWithin(REACTION_TIME_MS, changeTimeMs);
  }

  return {
    /** Records that the action was added to the screen or removed from it. */
    recordChange(actionId) {
      previousPress?.changeTimesMs.set(actionId, clock.now());
    },

    /** Records that a timer replaced the whole screen. */
    recordAutomaticChange() {
      automaticChangeTimeMs = clock.now();
    },

    /** Returns whether the action may run. A press without a `position` is always accepted. */
    acceptPress(actionId, position) {
      const isRejected = position && isAccidentalPress(actionId, position);
      lastAttemptTimeMs = clock.now();
      if (isRejected) return false;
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
