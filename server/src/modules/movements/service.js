import { isPartCompensable } from "@naqra/domain/ledger/compensation";
import { getMovementType, MANAGER_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";
import { ApiError, requireRecord } from "../../errors.js";
import { resolveReviews } from "../../ledger/saveChanges.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { createPage, PAGE_SIZE } from "../../lib/pagination.js";
import { listCurrentCards, listHistoryCardIds } from "../cards/repository.js";
import { listOpenDays } from "../days/repository.js";
import { findMovementDevices } from "../devices/repository.js";
import { listCardBlockTimes } from "../reviews/cardHistory.js";
import { listShortfalls } from "../reviews/shortfalls.js";
import { findMovement, listMovements, listReferringMovements } from "./repository.js";
import { resolveTimeRange } from "./timeRange.js";
import { toDeviceMovement } from "./views.js";

/** Adds what a manager needs to decide on each movement. */
async function addManagerDetails(database, { venueId, device }, rows) {
  const movementIds = rows.map((row) => row.id);
  const cardIds = rows.map((row) => row.cardId);
  const [referringMovements, currentCards, openDays, blockTimes, shortfalls, devicesByMovementId] =
    await Promise.all([
      listReferringMovements(database, venueId, movementIds),
      listCurrentCards(database, cardIds),
      listOpenDays(database, venueId),
      listCardBlockTimes(database, venueId, rows),
      listShortfalls(database, venueId, rows),
      findMovementDevices(database, venueId, movementIds),
    ]);

  return rows.map((row, index) => {
    const parts = referringMovements.filter(({ parentMovementId }) => parentMovementId === row.id);
    const compensation = referringMovements.find(({ refMovementId }) => refMovementId === row.id);
    const isDayOpen = openDays.some((day) => day.id === row.dayId);
    const card = currentCards.find(({ originalId }) => originalId === row.cardId);
    const deposit = parts.find((part) => part.type === "deposit" && isPartCompensable(part, card));
    const tip = parts.find(({ type }) => getMovementType(type).baseType === "tip");
    return {
      ...toDeviceMovement(row, device),
      ...blockTimes[index],
      ...devicesByMovementId.get(row.id),
      cardBalanceMinor: card.balanceMinor,
      cardPromoMinor: card.promoMinor,
      shortfallMinor: shortfalls[index],
      heldDepositMinor: deposit?.amountMinor ?? 0,
      cashPartMinor: parts.find(({ type }) => type === "cash_part")?.amountMinor ?? 0,
      tipMinor: tip?.amountMinor ?? 0,
      compensationId: compensation?.id ?? null,
      isDayOpen,
      isReversible: row.type in MANAGER_COMPENSATION_TYPES && !compensation && isDayOpen,
    };
  });
}

export async function getMovementPage({ pool }, caller, { cardId, ...filters }) {
  const cardIds = cardId && (await listHistoryCardIds(pool, cardId));
  const rows = await listMovements(pool, caller.venueId, {
    ...filters,
    ...(await resolveTimeRange(pool, caller.venueId, filters)),
    cardIds,
    limit: PAGE_SIZE + 1,
  });
  const { items, nextCursor } = createPage(rows);
  return { movements: await addManagerDetails(pool, caller, items), nextCursor };
}

export async function getMovementDetails({ pool }, caller, movementId) {
  const row = requireRecord(
    await findMovement(pool, caller.venueId, movementId),
    "movement",
    movementId,
  );
  const [movement] = await addManagerDetails(pool, caller, [row]);
  return movement;
}

export async function acceptMovement(context, caller, movementId) {
  await runWithVenueLock(context.pool, caller.venueId, (client) =>
    resolveReviews(client, caller.venueId, [movementId], "accepted"),
  );
  const movement = await getMovementDetails(context, caller, movementId);
  if (movement.review !== "accepted") throw new ApiError("review_not_pending");
  return movement;
}
