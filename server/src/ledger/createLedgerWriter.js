import { serializeOperation } from "@naqra/domain/schemas/operation";
import { ApiError } from "../errors.js";
import { computeFingerprint } from "../lib/sha256.js";
import { commitLedgerCommands } from "./commitLedgerCommands.js";

const TARGET_BATCH_OPERATION_COUNT = 500;
const MAX_WAITING_OPERATION_COUNT = 20_000;

/** Removes whole jobs from the front of `queue` until the batch reaches its target size. */
function takeBatch(queue) {
  const jobs = [];
  let operationCount = 0;
  while (queue.jobs.length > 0 && operationCount < TARGET_BATCH_OPERATION_COUNT) {
    const job = queue.jobs.shift();
    jobs.push(job);
    operationCount += job.ledgerCommands.length;
  }
  queue.operationCount -= operationCount;
  return jobs;
}

/**
 * Group-commits operations. A job holds the operations of one HTTP request. Each venue has one
 * transaction in flight, and the jobs that arrive during it share the next transaction.
 */
export function createLedgerWriter({ pool, clock }) {
  const queuesByVenueId = new Map();

  async function commitJobs(venueId, jobs) {
    try {
      const ledgerCommands = jobs.flatMap((job) => job.ledgerCommands);
      const results = await commitLedgerCommands({ pool, clock }, venueId, ledgerCommands);
      // Deferred, so that PostgreSQL starts the next batch while this one's responses are written.
      setImmediate(() => {
        for (const job of jobs) job.resolve(results.splice(0, job.ledgerCommands.length));
      });
    } catch (error) {
      if (jobs.length === 1 || error.code === "database_unavailable") {
        for (const job of jobs) job.reject(error);
        return;
      }
      // Separate transactions confine the error to the job that causes it.
      for (const job of jobs) await commitJobs(venueId, [job]);
    }
  }

  async function drainQueue(venueId, queue) {
    queuesByVenueId.set(venueId, queue);
    while (queue.jobs.length > 0) await commitJobs(venueId, takeBatch(queue));
    queuesByVenueId.delete(venueId);
  }

  /** Resolves, after the commit, with one `applyOperation` result for each of `operations`. */
  async function submitOperations(
    { venueId, device, staffId },
    operations,
    { isQueued, isDeviceClockBehind, isDeviceClockAhead },
  ) {
    if (operations.length === 0) return [];
    const queue = queuesByVenueId.get(venueId) ?? { jobs: [], operationCount: 0 };
    if (queue.operationCount + operations.length > MAX_WAITING_OPERATION_COUNT) {
      throw new ApiError("write_queue_full");
    }
    const ledgerCommands = operations.map((operation) => ({
      operation,
      device,
      isQueued,
      isDeviceClockBehind,
      isDeviceClockAhead,
      signedInStaffId: staffId,
      fingerprint: computeFingerprint(serializeOperation(operation, device.id)),
    }));
    return new Promise((resolve, reject) => {
      queue.jobs.push({ ledgerCommands, resolve, reject });
      queue.operationCount += ledgerCommands.length;
      if (!queuesByVenueId.has(venueId)) drainQueue(venueId, queue);
    });
  }

  return { submitOperations };
}
