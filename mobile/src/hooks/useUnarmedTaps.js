import { getCardTotalMinor } from "@naqra/domain/saleItems";
import { formatCardName } from "@naqra/domain/uid";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { getDraftAmountMinor } from "../utils/saleDraft.js";
import { useFeedback } from "./useFeedback.js";
import { useFormatters } from "./useFormatters.js";
import { useLocale } from "./useLocale.js";
import { useRuntime } from "./useRuntime.js";
import { useToast } from "./useToast.js";
import { useVenue } from "./useVenue.js";

const READING_ROUTE_NAMES = ["CheckCard", "ReaderPairing"];

/** Signals "Not charged" for each tap that no screen of the stand waits for. Keypad calls it. */
export function useUnarmedTaps() {
  const { adapters, offlineClient, resultStore, saleStore } = useRuntime();
  const { t } = useLocale();
  const { currency } = useVenue();
  const { formatAmountWithSymbol, formatTime } = useFormatters();
  const navigation = useNavigation();
  const playFeedback = useFeedback();
  const showToast = useToast();
  const payingUidRef = useRef(null);

  /** Returns the last operation if it is a successful charge and no new sale has been entered. */
  function getCompletedCharge(route) {
    const result = route.params?.result ?? resultStore.getState().lastResult;
    // `lastResult` does not survive a restart.
    const operation = result?.operation ?? offlineClient.listUndoableOperations()[0];
    const isCharged = operation?.type === "charge" && !result?.errorCode;
    const hasNewSale = getDraftAmountMinor(saleStore.getState().draft, currency) > 0;
    return isCharged && !hasNewSale ? operation : null;
  }

  /** This hook subscribes before the prompt, so `armedCharge` is still set for the tap that pays. */
  function handleArmedTap(uid) {
    if (saleStore.getState().armedCharge) {
      payingUidRef.current = uid;
    } else if (uid && uid !== payingUidRef.current) {
      playFeedback("warning");
      showToast(t("result.unarmedTap.otherCardPaying"), "warning");
    }
  }

  const handleRead = useEffectEvent(({ uid }) => {
    const route = navigation.getState().routes.at(-1);
    const isQuickArmed = route.name === "Keypad" && saleStore.getState().isQuickArmed;
    if (isQuickArmed || route.name === "Armed") {
      handleArmedTap(uid);
      return;
    }
    if (READING_ROUTE_NAMES.includes(route.name)) return;

    const charge = uid && getCompletedCharge(route);
    if (charge && charge.cardUid === uid) {
      // A plain "Not charged" would make the seller charge this guest a second time.
      const amount = formatAmountWithSymbol(getCardTotalMinor(charge));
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
