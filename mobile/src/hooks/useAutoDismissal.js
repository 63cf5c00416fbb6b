import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

export const AUTO_DISMISSAL_DELAY_MS = 2000;

/** Leaves the screen once `isEnabled` has been true for `AUTO_DISMISSAL_DELAY_MS`. */
export function useAutoDismissal(isEnabled) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => navigation.goBack(), AUTO_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, navigation]);
}
