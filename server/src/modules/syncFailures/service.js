import { amountSchema, idSchema } from "@naqra/domain/schemas/fields";
import { requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { createPage } from "../../lib/pagination.js";
import {
  countSyncFailures,
  dismissOlderSyncFailures,
  dismissSyncFailure,
  listMovementAmounts,
  listSyncFailures,
} from "./repository.js";

/** Each failure has `amountMinor`: its own, its target's, or null when neither is known. */
export async function getSyncFailurePage({ pool }, { venueId }, cursor) {
  const { items, nextCursor } = createPage(await listSyncFailures(pool, venueId, cursor));
  const targetIds = items.map(({ operation }) => idSchema.safeParse(operation?.refMovementId).data);
  const targets = await listMovementAmounts(pool, venueId, targetIds);
  const syncFailures = items.map(({ sequence, ...failure }, index) => {
    const ownAmountMinor = amountSchema.safeParse(failure.operation?.amountMinor).data;
    const target = targets.find(({ id }) => id === targetIds[index]);
    return { ...failure, amountMinor: ownAmountMinor ?? target?.amountMinor ?? null };
  });
  return { syncFailures, nextCursor, totalCount: await countSyncFailures(pool, venueId) };
}

export function dismissFailure({ pool, clock }, { venueId }, failureId) {
  return runWithVenueLock(pool, venueId, async (client) => {
    const failure = await dismissSyncFailure(client, venueId, failureId, clock.now());
    requireRecord(failure, "sync failure", failureId);
  });
}

/** Dismisses a failure and every older one, so a failure that the manager has not seen stays. */
export function dismissFailuresThrough({ pool, clock }, { venueId }, failureId) {
  return runWithVenueLock(pool, venueId, async (client) => {
    const failure = await dismissSyncFailure(client, venueId, failureId, clock.now());
    const { sequence } = requireRecord(failure, "sync failure", failureId);
    await dismissOlderSyncFailures(client, venueId, sequence, clock.now());
  });
}
