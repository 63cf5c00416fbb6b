import { serializeOperation } from "@naqra/domain/schemas/operation";
import { ApiError } from "../errors.js";
import { computeFingerprint } from "../lib/sha256.js";
import { commitRequests } from "./commitRequests.js";

const TARGET_BATCH_OPERATION_COUNT = 500;
const MAX_WAITING_OPERATION_COUNT = 20_000;

/** Removes whole jobs from the front of `queue` until the batch reaches its target size. */
function takeBatch(queue) {
  const jobs = [];
  let operationCount = 0;
  while (queue.jobs.length > 0 && operationCount < TARGET_BATCH_OPERATION_COUNT) {
    const job = queue.jobs.shift();
    jobs.push(job);
    operationCount += job.requests.length;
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
      const requests = jobs.flatMap((job) => job.requests);
      const results = await commitRequests({ pool, clock }, venueId, requests);
      // Deferred, so that PostgreSQL starts the next batch while this one's responses are written.
      setImmediate(() => {
        for (const job of jobs) job.resolve(results.splice(0, job.requests.length));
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
  async function submitOperations({ venueId, device, staffId }, operations, { isQueued }) {
    if (operations.length === 0) return [];
    const queue = queuesByVenueId.get(venueId) ?? { jobs: [], operationCount: 0 };
    if (queue.operationCount + operations.length > MAX_WAITING_OPERATION_COUNT) {
      throw new ApiError("write_queue_full");
    }
    const requests = operations.map((operation) => ({
      operation,
      device,
      isQueued,
      signedInStaffId: staffId,
      fingerprint: computeFingerprint(serializeOperation(operation, device.id)),
    }));
    return new Promise((resolve, reject) => {
      queue.jobs.push({ requests, resolve, reject });
      queue.operationCount += requests.length;
      if (!queuesByVenueId.has(venueId)) drainQueue(venueId, queue);
    });
  }

  return { submitOperations };
}
