import { MAX_CARDS_PER_SYNC, MAX_OPERATIONS_PER_SYNC } from "@naqra/domain/limits";
import { REQUEST_TIMEOUT_MS } from "../lib/createApiClient.js";

const SLOW_DURATION_MS = REQUEST_TIMEOUT_MS / 2;
const FAST_DURATION_MS = REQUEST_TIMEOUT_MS / 5;
const MAX_DIVISOR = 64;

/**
 * Sizes each sync by the duration of the previous one. On a slow link a full batch would time out
 * at every attempt, and the device would stay offline.
 */
export function createSyncLimits() {
  let divisor = 1;
  return {
    getOperationLimit: () => Math.ceil(MAX_OPERATIONS_PER_SYNC / divisor),
    getCardLimit: () => Math.ceil(MAX_CARDS_PER_SYNC / divisor),

    recordDuration(durationMs) {
      if (durationMs >= SLOW_DURATION_MS) divisor = Math.min(MAX_DIVISOR, divisor * 4);
      if (durationMs < FAST_DURATION_MS) divisor = Math.max(1, divisor / 2);
    },
  };
}
