import { MAX_CARDS_PER_SYNC, MAX_OPERATIONS_PER_SYNC } from "@naqra/domain/limits";
import { REQUEST_TIMEOUT_MS } from "../lib/createApiClient.js";

const SLOW_DURATION_MS = REQUEST_TIMEOUT_MS / 2;
const FAST_DURATION_MS = REQUEST_TIMEOUT_MS / 5;
const MAX_DIVISOR = 64;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch fits the body limit of 1 MiB.
const MAX_BATCH_JSON_LENGTH = 300_000;

/**
 * Sizes each sync by the duration of the previous one. On a slow link a full batch would time out
 * at every attempt, and the device would stay offline. So would a batch above a proxy's body limit.
 */
export function createSyncLimits() {
  let divisor = 1;
  let jsonLengthLimit = MAX_BATCH_JSON_LENGTH;
  return {
    getOperationLimit: () => Math.ceil(MAX_OPERATIONS_PER_SYNC / divisor),
    getCardLimit: () => Math.ceil(MAX_CARDS_PER_SYNC / divisor),
    getJsonLengthLimit: () => jsonLengthLimit,

    recordRefusedJsonLength(jsonLength) {
      jsonLengthLimit = jsonLength / 2;
    },

    resetJsonLengthLimit() {
      jsonLengthLimit = MAX_BATCH_JSON_LENGTH;
    },

    recordDuration(durationMs) {
      if (durationMs >= SLOW_DURATION_MS) divisor = Math.min(MAX_DIVISOR, divisor * 4);
      if (durationMs < FAST_DURATION_MS) divisor = Math.max(1, divisor / 2);
    },
  };
}
