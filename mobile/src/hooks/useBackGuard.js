import { useNavigation } from "@react-navigation/native";
import { useIsMutating } from "@tanstack/react-query";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Blocks the Android back button and the iOS swipe during a write. Returns true while it does. */
export function useBackGuard() {
  const navigation = useNavigation();
  const isBusy = useIsMutating({ predicate: ({ meta }) => !meta?.allowsBack }) > 0;

  useEffect(() => {
    if (!isBusy) return undefined;
    if (Platform.OS === "android") {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
      return () => subscription.remove();
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isBusy, navigation]);

  return isBusy;
}
