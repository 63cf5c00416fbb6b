import { Semaphore } from "es-toolkit";
import { CONNECTION_TIMEOUT_MS } from "./createPool.js";

export const MAX_CONNECTIONS_PER_SHARE = 4;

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

/** Returns `query` and `connect` of `pool`, limited to MAX_CONNECTIONS_PER_SHARE connections. */
export function createPoolShare(pool, { timeoutMs = CONNECTION_TIMEOUT_MS } = {}) {
  const semaphore = new Semaphore(MAX_CONNECTIONS_PER_SHARE);

  return {
    async query(...args) {
      await acquirePermit(semaphore, timeoutMs);
      return pool.query(...args).finally(() => semaphore.release());
    },

    async connect() {
      await acquirePermit(semaphore, timeoutMs);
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
