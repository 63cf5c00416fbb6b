import { useNavigation } from "@react-navigation/native";
import { useIsMutating } from "@tanstack/react-query";
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Blocks the Android back button and the iOS swipe during a write. Returns true while it does. */
export function useBackGuard() {
  const navigation = useNavigation();
  const isBusy = useIsMutating() > 0;

  useEffect(() => {
    if (!isBusy) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => {
      navigation.setOptions({ gestureEnabled: true });
      subscription.remove();
    };
  }, [isBusy, navigation]);

  return isBusy;
}
