import { hasFunds } from "@naqra/domain/cardFunds";
import { partition, snakeCase } from "es-toolkit";
import { prepareStatement, queryRows } from "../database/query.js";
import { deleteSearchKeys, saveSearchKeys } from "./searchKeys.js";

const MUTABLE_FIELDS = [
  "balanceMinor",
  "promoMinor",
  "depositMinor",
  "isDepositDue",
  "validUntil",
  "status",
  "holdReason",
  "holderName",
  "termsAnswer",
  "termsLang",
  "termsAt",
  "replacedBy",
  "replacesCardId",
  "returnedAt",
];
const MUTABLE_COLUMNS = MUTABLE_FIELDS.map(snakeCase);

// $2 has the changed columns of each card, by id. A returned row keeps its version, so it never
// replaces its successor in a device's cache.
const UPDATE_CARDS = prepareStatement(`
  UPDATE cards SET (version, ${MUTABLE_COLUMNS}) = (
    SELECT
      CASE WHEN returned_at IS NULL THEN nextval('card_versions') ELSE version END,
      ${MUTABLE_COLUMNS}
    FROM jsonb_populate_record(cards, $2::jsonb -> cards.id::text) AS changed_card
  )
  WHERE id = ANY($1) RETURNING id, version`);

function getChangedColumns(card, storedCard) {
  const valuesByColumn = {};
  MUTABLE_FIELDS.forEach((field, index) => {
    if (card[field] !== storedCard?.[field]) {
      valuesByColumn[MUTABLE_COLUMNS[index]] = card[field] ?? null;
    }
  });
  return valuesByColumn;
}

function assignVersions(cards, rows) {
  const versionsById = new Map(rows.map(({ id, version }) => [id, version]));
  for (const card of cards) card.version = versionsById.get(card.id);
}

async function updateCards(client, cards, storedCardsById) {
  const changes = cards.map((card) => [
    card.id,
    getChangedColumns(card, storedCardsById.get(card.id)),
  ]);
  const values = [cards.map(({ id }) => id), JSON.stringify(Object.fromEntries(changes))];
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
export function saveCards(client, venueId, { cards, newCards }, storedCardsById) {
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
    cards.size > 0 && updateCards(client, [...cards], storedCardsById),
    newCards.length > 0 && insertSpareCards(client, venueId, newCards),
    emptyCards.length > 0 && deleteSearchKeys(client, emptyCards),
    searchableCards.length > 0 && saveSearchKeys(client, venueId, searchableCards),
  ]);
}
