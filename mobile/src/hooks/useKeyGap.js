import { theme } from "../constants/theme.js";
import { useIsCompactScreen } from "./useIsCompactScreen.js";

/** Returns the gap between the keys of a number pad. */
export function useKeyGap() {
  return useIsCompactScreen() ? 4 : theme.spacing.tight;
}
