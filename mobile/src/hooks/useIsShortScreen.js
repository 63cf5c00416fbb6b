import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_REGULAR_HEIGHT = 720;

export function useIsShortScreen() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_REGULAR_HEIGHT;
}
