/** A card that has not been detected for this long has left the field. */
export const ABSENCE_TIMEOUT_MS = 1500;
/** Replaces ABSENCE_TIMEOUT_MS after a polling gap, because a reader takes time to start. */
export const RESUME_TIMEOUT_MS = 2000;

/**
 * Converts the detections of one reader to taps. Most readers report no removal, and many repeat
 * the UID of a resting card, so only a card that was absent calls `onTap(uid)`. A null `uid` is an
 * unreadable card. `onRestingChange(uid)` receives the card that is detected repeatedly, or null.
 */
export function createPresenceTracker({ onTap, onRestingChange }) {
  const absenceTimersByUid = new Map();
  let lastUid = null;
  let restingUid = null;

  function setRestingUid(uid) {
    restingUid = uid;
    onRestingChange(uid);
  }

  function markAbsent(uid) {
    clearTimeout(absenceTimersByUid.get(uid));
    absenceTimersByUid.delete(uid);
    if (uid === restingUid) setRestingUid(null);
  }

  function markPresent(uid, timeoutMs) {
    clearTimeout(absenceTimersByUid.get(uid));
    const absenceTimer = setTimeout(() => markAbsent(uid), timeoutMs);
    absenceTimersByUid.set(uid, absenceTimer);
    lastUid = uid ?? lastUid;
  }

  /** Reports a card that is known not to have just entered the field. */
  function reportRestingCard(uid) {
    markPresent(uid, ABSENCE_TIMEOUT_MS);
    setRestingUid(uid);
  }

  /** Returns true when the detection is a tap. `onTap` also receives `chip`. */
  function reportDetection(uid, chip) {
    if (absenceTimersByUid.has(uid)) {
      reportRestingCard(uid);
      return false;
    }
    markPresent(uid, ABSENCE_TIMEOUT_MS);
    setRestingUid(null);
    onTap(uid, chip);
    return true;
  }

  function reportEmptyField() {
    [...absenceTimersByUid.keys()].forEach(markAbsent);
    lastUid = null;
  }

  /** The time without polling is no evidence of absence, so the last card is presumed present. */
  function reportPollingResumed() {
    if (lastUid) markPresent(lastUid, RESUME_TIMEOUT_MS);
  }

  /** A restart is a polling gap too. `uid` is the last card of the previous process. */
  function restoreLastCard(uid) {
    lastUid = uid;
    reportPollingResumed();
  }

  return {
    reportDetection,
    reportRestingCard,
    reportEmptyField,
    reportPollingResumed,
    restoreLastCard,
  };
}
