import { formatCardName } from "@naqra/domain/uid";
import { ApiError } from "../../errors.js";
import { listCardMovements } from "../movements/repository.js";
import { toDeviceMovement } from "../movements/views.js";
import { findCard, findCardByUid, getPaymentTotals } from "./repository.js";

/** `cardId` selects one of the rows of `uid`, which may be a returned one. */
export async function lookUpCard({ pool, clock }, { venueId, device }, { uid, cardId }) {
  const isStand = device.role === "stand";
  if (cardId && isStand) throw new ApiError("wrong_role");
  // It precedes the read, so a later return is later than `serverTime` too.
  const serverTime = new Date(clock.now()).toISOString();
  const card = await (cardId ? findCard(pool, venueId, cardId) : findCardByUid(pool, venueId, uid));
  if (card?.uid !== uid) throw new ApiError("unknown_card", { statusCode: 404 });

  const [movements, replacement, paymentTotals] = await Promise.all([
    listCardMovements(pool, card.id),
    card.replacedBy && !isStand ? findCard(pool, venueId, card.replacedBy) : null,
    device.role === "entrance" ? getPaymentTotals(pool, card.id) : null,
  ]);
  return {
    card,
    replacementName: replacement && formatCardName(replacement),
    movements: movements.map((movement) => toDeviceMovement(movement, device)),
    paymentTotals,
    serverTime,
  };
}
