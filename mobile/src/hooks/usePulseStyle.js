import { useEffect } from "react";
import { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

const PULSE_DURATION_MS = 900;

/** Returns an animated style that fades in and out, unless the system reduces motion. */
export function usePulseStyle() {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
