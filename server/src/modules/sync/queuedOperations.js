import { isDeviceTimeBehind } from "@naqra/domain/ledger/bookingDay";
import { isDeviceTimeAhead } from "@naqra/domain/ledger/earliestTime";
import { isSyncFailure } from "@naqra/domain/ledger/applyOperation";
import { operationSchema } from "@naqra/domain/schemas/operation";
import { recordSyncFailures } from "./recordSyncFailures.js";
import { limitOperationDepth } from "./storedOperation.js";

const MALFORMED_RESULT = { status: "rejected", code: "invalid_input" };

/**
 * Books a device's queued operations and stores those that the manager must see. Each operation is
 * validated alone, so a malformed one does not block the rest.
 */
export async function bookQueuedOperations(context, caller, request) {
  const { clock, ledgerWriter } = context;
  const { operations: rawOperations, deviceTimeMs, isClockSetBack } = request;
  const clockReading = { receivedAtMs: clock.now(), deviceTimeMs, isClockSetBack };
  const parsedOperations = rawOperations.map((value) => operationSchema.safeParse(value).data);
  const validOperations = parsedOperations.filter(Boolean);
  const results = await ledgerWriter.submitOperations(caller, validOperations, {
    isQueued: true,
    isDeviceClockBehind: isDeviceTimeBehind(clockReading),
    isDeviceClockAhead: isDeviceTimeAhead(clockReading),
  });
  const outcomes = rawOperations.map((operation, index) => ({
    operation: limitOperationDepth(operation),
    result: parsedOperations[index] ? results.shift() : MALFORMED_RESULT,
  }));

  const failures = outcomes.filter(({ operation, result }) => isSyncFailure(operation, result));
  if (failures.length > 0) await recordSyncFailures(context, caller.device, failures);
  const touchedCards = new Set(outcomes.map(({ result }) => result.card));
  return {
    results: outcomes.map(({ operation, result }) => ({
      id: operation?.id ?? null,
      status: result.status,
    })),
    touchedCards: [...touchedCards].filter((card) => card && !card.returnedAt),
  };
}
