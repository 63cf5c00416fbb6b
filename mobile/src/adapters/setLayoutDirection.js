import { I18nManager } from "react-native";

/** Takes effect at the next launch. Until then DirectionView sets the direction. */
export function setLayoutDirection(direction) {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
}
