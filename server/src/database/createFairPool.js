import { AsyncLocalStorage } from "node:async_hooks";
import { memoize, Semaphore } from "es-toolkit";
import { CONNECTION_TIMEOUT_MS } from "./createPool.js";

export const MAX_CONNECTIONS_PER_SHARE = 4;

const shareKeyStorage = new AsyncLocalStorage();

/** Counts each connection that `callback` takes from a fair pool against the share of `shareKey`. */
export function runWithPoolShare(shareKey, callback) {
  return shareKeyStorage.run(shareKey, callback);
}

function acquirePermit(semaphore, timeoutMs) {
  return new Promise((resolve, reject) => {
    const acquisition = semaphore.acquire();
    const timer = setTimeout(() => {
      acquisition.then(() => semaphore.release());
      reject(new Error(`No connection of the pool share was released within ${timeoutMs} ms`));
    }, timeoutMs);
    acquisition.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * Returns `query` and `connect` of `pool`, limited to MAX_CONNECTIONS_PER_SHARE connections for
 * each key of `runWithPoolShare`. A call outside `runWithPoolShare` is not limited.
 */
export function createFairPool(pool, { timeoutMs = CONNECTION_TIMEOUT_MS } = {}) {
  const getSemaphore = memoize(
    (shareKey) => new Semaphore(shareKey ? MAX_CONNECTIONS_PER_SHARE : Infinity),
  );

  /** Resolves with the semaphore that the caller must release. */
  async function enterShare() {
    const semaphore = getSemaphore(shareKeyStorage.getStore());
    await acquirePermit(semaphore, timeoutMs);
    return semaphore;
  }

  return {
    async query(...args) {
      const semaphore = await enterShare();
      return pool.query(...args).finally(() => semaphore.release());
    },

    async connect() {
      const semaphore = await enterShare();
      const client = await pool.connect().catch((error) => {
        semaphore.release();
        throw error;
      });
      return {
        query: (...args) => client.query(...args),
        release(isBroken) {
          client.release(isBroken);
          semaphore.release();
        },
      };
    },
  };
}
