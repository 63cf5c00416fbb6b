import { getPaidBalanceMinor } from "@naqra/domain/cardChecks";
import { isCardReissuable } from "@naqra/domain/cardLifecycle";
import { maxBy } from "es-toolkit";
import { useBusinessDate } from "./useBusinessDate.js";
import { useEntrance } from "./useEntrance.js";
import { useRuntime } from "./useRuntime.js";
import { useVenue } from "./useVenue.js";

/**
 * Returns a function that tells from a card's lookup whether its guest may have left without a
 * return: their money was paid back, or the card has been empty since an earlier business date.
 */
export function useGuestChangeCheck() {
  const { serverClock } = useRuntime().offlineClient;
  const venue = useVenue();
  const businessDate = useBusinessDate();
  const isSelectedByUndo = useEntrance((entrance) => entrance.isSelectedByUndo);

  return function mayHaveNewGuest({ card, movements }) {
    // A sale from an offline stand can be booked after a refund that followed it.
    const lastMovement = maxBy(
      movements.filter(({ parentMovementId }) => !parentMovementId),
      ({ occurredAt }) => Date.parse(occurredAt),
    );
    if (!lastMovement || isSelectedByUndo || card.depositMinor > 0) return false;
    if (["refund", "topup_void"].includes(lastMovement.type)) return getPaidBalanceMinor(card) <= 0;
    const lastDate = serverClock.getBusinessDate(venue, Date.parse(lastMovement.occurredAt));
    return isCardReissuable(card) && lastDate < businessDate;
  };
}
