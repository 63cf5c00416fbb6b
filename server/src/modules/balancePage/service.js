import { randomBytes } from "node:crypto";
import { sumBalanceChanges } from "@naqra/domain/dayTotals";
import { readSnapshot } from "../../database/query.js";
import { ApiError, requireRecord } from "../../errors.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { findCard, listCurrentCards, listHistoryCardIds } from "../cards/repository.js";
import { findVenue } from "../venues/repository.js";
import { findBalanceLink, listGuestMovements, upsertBalanceToken } from "./repository.js";

const MOVEMENT_COUNT = 10;
const TOKEN_BYTE_LENGTH = 16;
const TOKEN_PATTERN = /^[\w-]{22}$/;

/** Returns the URL of a card's balance page, or null when the server has no PUBLIC_URL. */
export async function getBalanceUrl({ pool, config }, { venueId }, cardId) {
  requireRecord(await findCard(pool, venueId, cardId), "card", cardId);
  if (!config.publicUrl) return null;
  const newToken = randomBytes(TOKEN_BYTE_LENGTH).toString("base64url");
  return `${config.publicUrl}/balance/${await upsertBalanceToken(pool, cardId, newToken)}`;
}

/** Reads one snapshot, so a link that ends during the request shows nothing from after its end. */
export async function getBalanceContent({ pool, clock }, token) {
  if (!TOKEN_PATTERN.test(token)) throw new ApiError("not_found");
  return readSnapshot(pool, async (client) => {
    const link = await findBalanceLink(client, token);
    if (!link) throw new ApiError("not_found");
    const [card] = await listCurrentCards(client, [link.cardId]);
    const [venue, cardIds] = await Promise.all([
      findVenue(client, card.venueId),
      listHistoryCardIds(client, card.id),
    ]);
    const movements = await listGuestMovements(client, cardIds);
    return {
      venue,
      card,
      movements: movements.slice(0, MOVEMENT_COUNT),
      hasOmittedMovements: sumBalanceChanges(movements) !== card.balanceMinor,
      businessDate: getVenueBusinessDate(venue, clock.now()),
    };
  });
}
