import { randomBytes } from "node:crypto";
import { requireRecord } from "../../errors.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { findCard, listCurrentCards } from "../cards/repository.js";
import { listCardMovements } from "../movements/repository.js";
import { findVenue } from "../venues/repository.js";
import { findBalanceLink, getLinkStartSequence, upsertBalanceToken } from "./repository.js";

const TOKEN_BYTE_LENGTH = 16;
const TOKEN_PATTERN = /^[\w-]{22}$/;

/** Returns the URL of a card's balance page, or null when the server has no PUBLIC_URL. */
export async function getBalanceUrl({ pool, config }, { venueId }, cardId) {
  requireRecord(await findCard(pool, venueId, cardId), "card", cardId);
  if (!config.publicUrl) return null;
  const newToken = randomBytes(TOKEN_BYTE_LENGTH).toString("base64url");
  return `${config.publicUrl}/balance/${await upsertBalanceToken(pool, cardId, newToken)}`;
}

/** Returns the content of a balance page, or null when `token` is unknown. */
export async function findBalanceContent({ pool, clock }, token) {
  const link = TOKEN_PATTERN.test(token) && (await findBalanceLink(pool, token));
  if (!link) return null;
  const [card] = await listCurrentCards(pool, [link.cardId]);
  const [venue, cardMovements, startSequence] = await Promise.all([
    findVenue(pool, card.venueId),
    listCardMovements(pool, card.id),
    getLinkStartSequence(pool, card.id),
  ]);
  const movements = cardMovements.filter(({ sequence }) => sequence > startSequence);
  return { venue, card, movements, businessDate: getVenueBusinessDate(venue, clock.now()) };
}
