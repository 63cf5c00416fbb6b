import pg from "pg";
import { VENUE_CHANNEL } from "../../ledger/venueLock.js";

const RECONNECT_DELAY_MS = 500;

/**
 * Calls `onChange(venueId)` after each commit under a venue lock, in any process. Calls
 * `onConnect()` after each connection, because notifications during an outage are lost.
 * Returns a function that stops listening.
 */
export function listenForVenueChanges({ databaseUrl, log, onChange, onConnect }) {
  let client = null;
  let reconnectTimer = null;
  let isStopped = false;

  async function connectClient() {
    const newClient = new pg.Client({
      connectionString: databaseUrl,
      keepAlive: true,
      connectionTimeoutMillis: 5000,
    });
    client = newClient;
    newClient.on("notification", ({ payload }) => onChange(payload));
    newClient.on("error", (error) => log.warn({ err: error }, "LISTEN connection lost"));
    newClient.once("end", () => {
      if (!isStopped) reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await newClient.query(`LISTEN ${VENUE_CHANNEL}`);
      onConnect();
    } catch (error) {
      if (!isStopped) log.warn({ err: error }, "LISTEN connection failed");
      await newClient.end();
    }
  }

  connectClient();

  return async function stopListening() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
