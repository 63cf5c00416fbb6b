import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 330;

/** True on a 320-point screen, and on a wider one whose large text leaves as little room. */
export function useIsCompactScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
