import { isSyncFailure } from "@naqra/domain/ledger/applyOperation";
import { operationSchema } from "@naqra/domain/schemas/operation";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { insertSyncFailures } from "./repository.js";

const MAX_STORED_DEPTH = 8;
const MALFORMED_RESULT = { status: "rejected", code: "invalid_input" };

/** Replaces values nested below `depth` with null, so that JSON.stringify cannot overflow. */
function truncateNesting(value, depth) {
  if (typeof value !== "object" || value === null) return value;
  if (depth === 0) return null;
  if (Array.isArray(value)) return value.map((item) => truncateNesting(item, depth - 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, truncateNesting(item, depth - 1)]),
  );
}

/**
 * Books a device's queued operations and stores those that the manager must see. Each operation is
 * validated alone, so a malformed one does not block the rest.
 */
export async function bookQueuedOperations({ pool, clock, ledgerWriter }, caller, rawOperations) {
  const parsedOperations = rawOperations.map((value) => operationSchema.safeParse(value).data);
  const validOperations = parsedOperations.filter(Boolean);
  const results = await ledgerWriter.submitOperations(caller, validOperations, { isQueued: true });
  const outcomes = rawOperations.map((operation, index) => ({
    operation: truncateNesting(operation, MAX_STORED_DEPTH),
    result: parsedOperations[index] ? results.shift() : MALFORMED_RESULT,
  }));

  const failures = outcomes.filter(({ operation, result }) => isSyncFailure(operation, result));
  if (failures.length > 0) {
    await runWithVenueLock(pool, caller.venueId, (client) =>
      insertSyncFailures(client, caller.device, failures, clock.now()),
    );
  }
  return {
    results: outcomes.map(({ operation, result }) => ({
      id: operation?.id ?? null,
      status: result.status,
    })),
    touchedCards: [...new Set(outcomes.map(({ result }) => result.card).filter(Boolean))],
  };
}
