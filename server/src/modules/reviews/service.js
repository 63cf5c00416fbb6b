import { sumBy } from "es-toolkit";
import { ApiError } from "../../errors.js";
import { resolveReviews } from "../../ledger/saveChanges.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { insertActivityEntry } from "../activity/repository.js";
import { findStand } from "../stands/repository.js";
import {
  listGroupMovements,
  listPendingReissuedMovements,
  listReviewGroups,
} from "./repository.js";
import { listShortfalls } from "./shortfalls.js";

function isInGroup({ standId, reviewReason, type }, group) {
  return standId === group.standId && reviewReason === group.reviewReason && type === group.type;
}

export async function getReviewGroups({ pool }, { venueId }) {
  const groups = await listReviewGroups(pool, venueId);
  const movements = await listPendingReissuedMovements(pool, venueId);
  const shortfalls = await listShortfalls(pool, venueId, movements);
  const shortMovements = movements.filter((_, index) => shortfalls[index] > 0);
  return groups.map((group) => ({
    ...group,
    shortfallCount: shortMovements.filter((movement) => isInGroup(movement, group)).length,
  }));
}

/**
 * Accepts exactly the reviews that the manager confirmed. Movements are booked under the venue
 * lock, so one that arrived after the confirmation has a sequence above `group.lastSequence`.
 */
export function acceptReviewGroup({ pool, clock }, caller, group) {
  const { venueId } = caller;
  const { standId, reviewReason, type, movementCount, amountMinor } = group;
  return runWithVenueLock(pool, venueId, async (client) => {
    const movements = await listGroupMovements(client, venueId, group);
    // A repeated request, or another manager, has decided the whole group.
    if (movements.length === 0) return { acceptedCount: 0 };
    const pendingAmountMinor = sumBy(movements, (movement) => movement.amountMinor);
    if (movements.length !== movementCount || pendingAmountMinor !== amountMinor) {
      throw new ApiError("reviews_changed");
    }

    const movementIds = movements.map(({ id }) => id);
    await resolveReviews(client, venueId, movementIds, "accepted");
    const stand = await findStand(client, venueId, standId);
    await insertActivityEntry(client, caller, {
      action: "reviews_accepted",
      details: { standName: stand?.name ?? null, reviewReason, type, movementCount, amountMinor },
      timeMs: clock.now(),
    });
    return { acceptedCount: movementCount };
  });
}
