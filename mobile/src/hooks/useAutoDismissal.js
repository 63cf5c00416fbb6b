import { useNavigation } from "@react-navigation/native";
import { use, useEffect } from "react";
import { PressGuardContext } from "./useGuardedPress.js";

export const AUTO_DISMISSAL_DELAY_MS = 2000;

/** Leaves the screen once `isEnabled` has been true for `AUTO_DISMISSAL_DELAY_MS`. */
export function useAutoDismissal(isEnabled) {
  const navigation = useNavigation();
  const pressGuard = use(PressGuardContext);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => {
      pressGuard.recordAutomaticChange();
      navigation.goBack();
    }, AUTO_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, navigation, pressGuard]);
}
