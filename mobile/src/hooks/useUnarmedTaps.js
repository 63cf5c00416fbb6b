import { formatCardName } from "@naqra/domain/uid";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import { getDraftAmountMinor } from "../utils/saleDraft.js";
import { useFeedback } from "./useFeedback.js";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";
import { useRuntime } from "./useRuntime.js";
import { useToast } from "./useToast.js";
import { useVenue } from "./useVenue.js";

const READING_ROUTE_NAMES = ["Armed", "CheckCard", "ReaderPairing"];

/** Signals "Not charged" for each tap that no screen of the stand waits for. Keypad calls it. */
export function useUnarmedTaps() {
  const { adapters, offlineClient, resultStore, saleStore } = useRuntime();
  const { t } = useLocale();
  const { currency } = useVenue();
  const { formatAmountWithSymbol, formatTime } = useFormatters();
  const navigation = useNavigation();
  const playFeedback = useFeedback();
  const showToast = useToast();

  /** Returns the last operation if it is a successful charge and no new sale has been entered. */
  function getCompletedCharge(route) {
    const result = route.params?.result ?? resultStore.getState().lastResult;
    const isCharged = result?.operation.type === "charge" && !result.errorCode;
    const hasNewSale = getDraftAmountMinor(saleStore.getState().draft, currency) > 0;
    return isCharged && !hasNewSale ? result.operation : null;
  }

  const handleRead = useEffectEvent(({ uid }) => {
    const route = navigation.getState().routes.at(-1);
    const isQuickArmed = route.name === "Keypad" && saleStore.getState().isQuickArmed;
    if (isQuickArmed || READING_ROUTE_NAMES.includes(route.name)) return;

    const charge = uid && getCompletedCharge(route);
    if (charge && charge.cardUid === uid) {
      // A plain "Not charged" would make the seller charge this guest a second time.
      const amount = formatAmountWithSymbol(charge.amountMinor);
      const time = formatTime(charge.createdAtDevice);
      playFeedback("warning");
      showToast(t("result.unarmedTap.alreadyPaid", { amount, time }), "warning");
      return;
    }

    playFeedback("error");
    if (charge && route.name === "Result") {
      const timestamp = new Date(offlineClient.serverClock.getTimeMs()).toISOString();
      const unarmedTap = { cardName: formatCardName({ uid }), timestamp };
      navigation.navigate("Result", { ...route.params, unarmedTap });
      AccessibilityInfo.announceForAccessibility(t("result.unarmedTap.notCharged"));
    } else {
      showToast(t("result.unarmedTap.notCharged"), "danger");
    }
  });

  useEffect(() => adapters.cardReader.subscribeToReads((read) => handleRead(read)), [adapters]);
}
