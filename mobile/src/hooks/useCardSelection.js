import { APPROVED } from "@naqra/domain/cardChecks";
import { isRandomUid } from "@naqra/domain/uid";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useCardRefresh } from "./queries/cards.js";
import { useFeedback } from "./useFeedback.js";
import { useLocale } from "./useLocale.js";
import { useRuntime } from "./useRuntime.js";
import { useTopupCheck } from "./useTopupCheck.js";

/** These screens ask for a tap and handle it themselves. A different card closes any other. */
const READING_SCREEN_NAMES = ["CheckCard", "FindLostCard", "ReplaceCard", "ReaderPairing"];

function getSelectableUid({ uid }, screenName) {
  // The byte order of a reader under test is unknown.
  return uid && !isRandomUid(uid) && screenName !== "ReaderPairing" ? uid : null;
}

/** Every other result carries an instruction, which only the staff member dismisses. */
function isTopupReceipt({ operation, errorCode }) {
  return operation.type === "topup" && !errorCode;
}

/**
 * Selects each card that is tapped on any entrance screen, and ends the previous card's flow.
 * Entrance home calls it, because that screen stays mounted below the others. A tap during a write,
 * or on a route whose `params.result` carries an instruction, is deferred until both have ended.
 */
export function useCardSelection() {
  const { adapters, entranceStore, overlayStore, queryClient, resultStore } = useRuntime();
  const { t } = useLocale();
  const navigation = useNavigation();
  const refreshCard = useCardRefresh();
  const playFeedback = useFeedback();
  const evaluateAnyTopup = useTopupCheck();

  function getScreenState() {
    const { name, params } = navigation.getState().routes.at(-1);
    return {
      screenName: name,
      result: params?.result,
      isWriting: queryClient.isMutating() > 0,
      isConfirming: overlayStore.getState().confirmation !== null,
    };
  }

  async function openSelectedCard(noticeCode = null) {
    const { selectedUid, completeTap } = entranceStore.getState();
    overlayStore.getState().closeModals();
    if (!navigation.isFocused()) navigation.popToTop();
    completeTap(noticeCode);
    if (!selectedUid) return;

    const lookupData = await refreshCard(selectedUid);
    const needsTerms =
      lookupData?.card.status === "spare" && evaluateAnyTopup(lookupData) === APPROVED;
    const isOutdated =
      entranceStore.getState().selectedUid !== selectedUid ||
      !navigation.isFocused() ||
      overlayStore.getState().isMenuOpen;
    if (needsTerms && !isOutdated) navigation.navigate("Terms", { card: lookupData.card });
  }

  function deferTap() {
    entranceStore.getState().deferTap();
    overlayStore.getState().showToast(t("entrance.tapDeferred"), "warning");
    playFeedback("warning");
  }

  const handleRead = useEffectEvent((read) => {
    const { screenName, result, isWriting, isConfirming } = getScreenState();
    const { lastTappedUid, recordTap } = entranceStore.getState();
    const uid = getSelectableUid(read, screenName);
    recordTap(uid);

    if (navigation.isFocused() && !isWriting && !isConfirming) {
      openSelectedCard();
      return;
    }
    if (uid === lastTappedUid) return;

    if (isWriting || (result && !isTopupReceipt(result))) {
      deferTap();
    } else if (result || screenName === "ShowQrCode") {
      // A guest's phone that scans the QR code can be read as a random UID.
      if (uid) openSelectedCard();
    } else if (isConfirming || !READING_SCREEN_NAMES.includes(screenName)) {
      playFeedback("warning");
      openSelectedCard("flowInterrupted");
    }
  });

  const resumeDeferredTap = useEffectEvent(() => {
    const { result, isWriting } = getScreenState();
    if (entranceStore.getState().isTapDeferred && !isWriting && !result) {
      openSelectedCard(navigation.isFocused() ? "cardChanged" : "flowInterrupted");
    }
  });

  useEffect(() => {
    const stopFunctions = [
      // It subscribes before any screen above it, so it sees a read before that starts a write.
      adapters.cardReader.subscribeToReads((read) => handleRead(read)),
      queryClient.getMutationCache().subscribe(() => resumeDeferredTap()),
      navigation.addListener("focus", () => resumeDeferredTap()),
      resultStore.subscribe(({ lastResult }, { lastResult: previousResult }) => {
        if (lastResult !== previousResult) entranceStore.getState().applyResult(lastResult);
      }),
      entranceStore.getState().resetSelection,
    ];
    return () => stopFunctions.forEach((stopFunction) => stopFunction());
  }, [adapters, entranceStore, navigation, queryClient, resultStore]);
}
