import { formatCardName, hashUid } from "@naqra/domain/uid";
import { ApiError } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { computeSha256 } from "../../lib/sha256.js";
import { listCardMovements } from "../movements/repository.js";
import { toDeviceMovement } from "../movements/views.js";
import { findCard, findCardByUid, insertCards } from "./repository.js";

/** `cardId` selects one of the rows of `uid`, which may be a returned one. */
export async function lookUpCard({ pool }, { venueId, device }, { uid, cardId }) {
  const isStand = device.role === "stand";
  if (cardId && isStand) throw new ApiError("wrong_role");
  const card = await (cardId ? findCard(pool, venueId, cardId) : findCardByUid(pool, venueId, uid));
  if (card?.uid !== uid) throw new ApiError("unknown_card", { statusCode: 404 });

  const [movements, replacement] = await Promise.all([
    listCardMovements(pool, card.id),
    card.replacedBy && !isStand ? findCard(pool, venueId, card.replacedBy) : null,
  ]);
  return {
    card,
    replacementName: replacement && formatCardName(replacement),
    movements: movements.map((movement) => toDeviceMovement(movement, device)),
  };
}

export async function registerCards({ pool }, { venueId }, cards) {
  const hashedCards = await Promise.all(
    cards.map(async (card) => ({
      ...card,
      uidHash: await hashUid({ venueId, uid: card.uid, sha256: computeSha256 }),
    })),
  );
  const createdCount = await runWithVenueLock(pool, venueId, (client) =>
    insertCards(client, venueId, hashedCards),
  );
  return { createdCount, duplicateCount: cards.length - createdCount };
}
