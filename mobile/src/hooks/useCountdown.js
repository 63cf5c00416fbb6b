import { millisecondsInSecond } from "date-fns/constants";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useAdapters } from "./useAdapters.js";

/**
 * Returns the whole seconds until `deadlineMs`, and calls `onExpire` at zero. It follows the clock,
 * because timers stop in the background. It also loses a second on each tick and never exceeds
 * `durationMs`, so setting the clock back cannot extend it. Remount it for a new deadline.
 */
export function useCountdown({ deadlineMs, durationMs, onExpire }) {
  const { clock } = useAdapters();
  const getClockSeconds = useCallback(
    () => Math.ceil(Math.min(durationMs, deadlineMs - clock.now()) / millisecondsInSecond),
    [clock, deadlineMs, durationMs],
  );
  const [seconds, setSeconds] = useState(getClockSeconds);
  const handleExpiry = useEffectEvent(onExpire);
  const isExpired = seconds <= 0;

  useEffect(() => {
    if (isExpired) {
      handleExpiry();
      return undefined;
    }
    const timer = setInterval(() => {
      const clockSeconds = getClockSeconds();
      setSeconds((previousSeconds) => Math.min(previousSeconds - 1, clockSeconds));
    }, millisecondsInSecond);
    return () => clearInterval(timer);
  }, [isExpired, getClockSeconds]);

  return Math.max(0, seconds);
}
