import { hasFunds } from "@naqra/domain/cardFunds";
import { partition } from "es-toolkit";
import { prepareStatement, queryRows } from "../database/query.js";
import { deleteSearchKeys, saveSearchKeys } from "./searchKeys.js";

// A returned row keeps its version, so it never replaces its successor in a device's cache.
const UPDATE_CARDS = prepareStatement(`
  UPDATE cards SET (
    version, balance_minor, promo_minor, deposit_minor, is_deposit_due, valid_until,
    status, hold_reason, holder_name, terms_answer, terms_lang, terms_at,
    replaced_by, replaces_card_id, returned_at
  ) = (
    SELECT CASE WHEN "returnedAt" IS NULL THEN nextval('card_versions') ELSE cards.version END, *
    FROM jsonb_to_record($2::jsonb -> cards.id::text) AS card (
      "balanceMinor" bigint, "promoMinor" bigint, "depositMinor" bigint, "isDepositDue" boolean,
      "validUntil" date, status text, "holdReason" text, "holderName" text,
      "termsAnswer" text, "termsLang" text, "termsAt" timestamptz,
      "replacedBy" uuid, "replacesCardId" uuid, "returnedAt" timestamptz
    )
  )
  WHERE id = ANY($1) RETURNING id, version`);

function assignVersions(cards, rows) {
  const versionsById = new Map(rows.map(({ id, version }) => [id, version]));
  for (const card of cards) card.version = versionsById.get(card.id);
}

async function updateCards(client, cards) {
  const cardsById = Object.fromEntries(cards.map((card) => [card.id, card]));
  const values = [Object.keys(cardsById), JSON.stringify(cardsById)];
  assignVersions(cards, await queryRows(client, UPDATE_CARDS, values));
}

async function insertSpareCards(client, venueId, cards) {
  const rows = await queryRows(
    client,
    `INSERT INTO cards (venue_id, id, uid, uid_hash, label)
     SELECT $1, * FROM json_to_recordset($2) AS card (id uuid, uid text, "uidHash" text, label text)
     RETURNING id, version`,
    [venueId, JSON.stringify(cards)],
  );
  assignVersions(cards, rows);
}

/** Saves the changed cards and their successors, and assigns each card object its `version`. */
export function saveCards(client, venueId, { cards, newCards }) {
  // A search finds a returned row only while it has funds, for which it can be replaced.
  const returnedCards = [...cards].filter(({ returnedAt }) => returnedAt);
  const [fundedCards, emptyCards] = partition(returnedCards, hasFunds);
  // A replacement takes over the holder name of the card that it replaces.
  const replacementIds = new Set([...cards].map(({ replacedBy }) => replacedBy));
  const replacements = [...cards].filter(
    ({ id, returnedAt }) => replacementIds.has(id) && !returnedAt,
  );
  const searchableCards = [...fundedCards, ...replacements, ...newCards];
  return Promise.all([
    cards.size > 0 && updateCards(client, [...cards]),
    newCards.length > 0 && insertSpareCards(client, venueId, newCards),
    emptyCards.length > 0 && deleteSearchKeys(client, emptyCards),
    searchableCards.length > 0 && saveSearchKeys(client, venueId, searchableCards),
  ]);
}
