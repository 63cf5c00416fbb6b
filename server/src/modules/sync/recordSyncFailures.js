import { MAX_OPERATIONS_PER_SYNC } from "@naqra/domain/limits";
import { uniqBy } from "es-toolkit";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import {
  addOmittedFailures,
  countStoredFailures,
  insertSyncFailures,
  listKnownHashes,
} from "../syncFailures/repository.js";
import { toStoredOperation } from "./storedOperation.js";

const MAX_FAILURES_PER_DEVICE = 200;

/**
 * Records each of `outcomes` once, however often the device sends its operation. A device with
 * MAX_FAILURES_PER_DEVICE listed failures has its further ones counted instead of stored.
 */
export function recordSyncFailures({ pool, clock }, device, outcomes) {
  const failures = outcomes.map(({ operation, result: { status, code } }) => ({
    status,
    code,
    ...toStoredOperation(operation),
  }));
  const getHash = (failure) => failure.hash;

  return runWithVenueLock(pool, device.venueId, async (client) => {
    const [knownHashes, storedCount] = await Promise.all([
      listKnownHashes(client, device.id, failures.map(getHash)),
      countStoredFailures(client, device.id),
    ]);
    const newFailures = uniqBy(failures, getHash).filter(({ hash }) => !knownHashes.includes(hash));
    const capacity = Math.max(MAX_FAILURES_PER_DEVICE - storedCount, 0);
    await insertSyncFailures(client, device, newFailures.slice(0, capacity), clock.now());
    const hashes = newFailures.slice(capacity).map(getHash);
    if (hashes.length === 0) return;
    // A device repeats only its last batch, so the hashes of one batch identify every repeat.
    await addOmittedFailures(client, device.id, { hashes, maxHashCount: MAX_OPERATIONS_PER_SYNC });
  });
}
