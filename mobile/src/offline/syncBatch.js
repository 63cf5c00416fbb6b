import { mapValues, omit, sumBy, takeWhile } from "es-toolkit";

// Longer than any text field of a valid operation, so only the text of a damaged file is cut.
const MAX_SHORTENED_TEXT_LENGTH = 500;

function getJsonLength(operation) {
  return JSON.stringify(operation).length;
}

/** Removes the item list, which is the only large part of a valid operation. No amount changes. */
function shortenOperation(operation) {
  return mapValues(omit(operation, ["items"]), (value) =>
    typeof value === "string" ? value.slice(0, MAX_SHORTENED_TEXT_LENGTH) : value,
  );
}

async function sendTimedSync({ syncLimits, serverClock }, syncApi, request) {
  const startTimeMs = serverClock.getTimeMs();
  try {
    return await syncApi.postSync(request);
  } finally {
    syncLimits.recordDuration(serverClock.getTimeMs() - startTimeMs);
  }
}

/** Returns the oldest queued operations that fit in one request, and at least one. */
export function selectBatch({ listQueuedEntries, syncLimits }) {
  const entries = listQueuedEntries().slice(0, syncLimits.getOperationLimit());
  const operations = entries.map((entry) => entry.operation);
  let jsonLength = 0;
  return takeWhile(operations, (operation) => {
    jsonLength += getJsonLength(operation);
    return operation === operations[0] || jsonLength <= syncLimits.getJsonLengthLimit();
  });
}

/** Resolves with the response, or with null when a 413 requires a smaller batch. */
export async function sendBatch(state, syncApi, request) {
  const { operations, remainingOperationCount } = request;
  try {
    const response = await sendTimedSync(state, syncApi, request);
    if (remainingOperationCount === 0) state.syncLimits.resetJsonLengthLimit();
    return response;
  } catch (error) {
    if (error.code !== "too_large" || operations.length === 0) throw error;
    if (operations.length > 1) {
      state.syncLimits.recordRefusedJsonLength(sumBy(operations, getJsonLength));
      return null;
    }
    const shortenedRequest = { ...request, operations: operations.map(shortenOperation) };
    return sendTimedSync(state, syncApi, shortenedRequest);
  }
}
