import { formatCardName } from "@naqra/domain/uid";
import { useNavigation } from "@react-navigation/native";
import { ALTERNATIVE_ANSWER } from "../constants/confirmation.js";
import { getReturnAmounts } from "../utils/returnAmounts.js";
import { useCardChange } from "./queries/cardChanges.js";
import { useBusinessDate } from "./useBusinessDate.js";
import { useConfirmation } from "./useConfirmation.js";
import { useLocale } from "./useLocale.js";
import { useReturnNotes } from "./useReturnNotes.js";
import { useRuntime } from "./useRuntime.js";
import { useToast } from "./useToast.js";
import { useVenue } from "./useVenue.js";

/** Returns a card that has nothing to pay out, and opens the terms for its next guest. */
export function useCardReissue() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { offlineClient, entranceStore } = useRuntime();
  const showToast = useToast();
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const requestConfirmation = useConfirmation();
  const listReturnNotes = useReturnNotes();
  const { runAction, isPending } = useCardChange("return");

  function listNotes(card) {
    const notes = listReturnNotes(getReturnAmounts({ card, venue, businessDate }));
    if (card.holderName) notes.push(t("cardReturn.notes.holder", { name: card.holderName }));
    return notes;
  }

  function submitReturn(card) {
    // The connection can be lost during a question, and a top-up would then reach the old row.
    if (offlineClient.getStatus().isOffline) {
      entranceStore.getState().deselectCard();
      showToast(t("cardReturn.useSpare"), "warning");
      return;
    }
    runAction({ card }, (spareCard) => {
      if (spareCard?.status === "spare") navigation.navigate("Terms", { card: spareCard });
    });
  }

  /** Asks first when the return changes an amount or a holder name. */
  async function reissueCard(card) {
    const notes = listNotes(card);
    const isConfirmed =
      notes.length === 0 ||
      (await requestConfirmation({
        title: t("cardReturn.newGuestTitle", { name: formatCardName(card) }),
        message: notes.join(" "),
        confirmLabel: t("cardReturn.newGuestConfirm"),
      }));
    if (isConfirmed) submitReturn(card);
  }

  /** Asks whose card it is, and either reissues it or calls `onSameGuest`. */
  async function offerReissue(card, onSameGuest) {
    const answer = await requestConfirmation({
      title: t("cardReturn.whoseCard.title", { name: formatCardName(card) }),
      message: [t("cardReturn.whoseCard.message"), ...listNotes(card)].join(" "),
      confirmLabel: t("cardReturn.whoseCard.newGuest"),
      alternativeLabel: t("cardReturn.whoseCard.sameGuest"),
    });
    if (answer === ALTERNATIVE_ANSWER) onSameGuest();
    else if (answer) submitReturn(card);
  }

  return { reissueCard, offerReissue, isPending };
}
