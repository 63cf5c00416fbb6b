import { Socket } from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import pg from "pg";
import { CONNECTION_TIMEOUT_MS } from "../../database/createPool.js";
import { VENUE_CHANNEL } from "../../ledger/venueLock.js";

const RECONNECT_DELAY_MS = 500;

/**
 * Calls `onChange(venueId)` after each commit under a venue lock, in any process. Calls
 * `onConnect()` after each connection, because notifications during an outage are lost.
 * A connection that does not answer a heartbeat within `heartbeatIntervalMs` is replaced.
 * Returns a function that stops listening.
 */
export function listenForVenueChanges({
  databaseUrl,
  log,
  onChange,
  onConnect,
  heartbeatIntervalMs = 2000,
}) {
  let socket = null;
  let reconnectTimer = null;
  let isStopped = false;

  function logFailure(error) {
    if (!isStopped) log.warn({ err: error }, "LISTEN connection failed");
  }

  async function runConnection() {
    // `client.end()` waits for the peer, so a stalled connection is closed through its socket.
    const newSocket = new Socket();
    socket = newSocket;
    const client = new pg.Client({
      connectionString: databaseUrl,
      stream: () => newSocket,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: heartbeatIntervalMs,
    });
    client.on("notification", ({ payload }) => onChange(payload));
    client.on("error", logFailure);
    newSocket.once("close", () => {
      if (!isStopped) reconnectTimer = setTimeout(runConnection, RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${VENUE_CHANNEL}`);
      onConnect();
      while (!newSocket.destroyed) {
        await client.query("SELECT 1");
        await delay(heartbeatIntervalMs, undefined, { ref: false });
      }
    } catch (error) {
      logFailure(error);
      newSocket.destroy();
    }
  }

  runConnection();

  return async function stopListening() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.destroy();
  };
}
