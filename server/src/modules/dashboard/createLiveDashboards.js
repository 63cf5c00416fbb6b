import { setTimeout as delay } from "node:timers/promises";
import { createSerializer } from "../../lib/responses.js";
import { findActiveDevices } from "../devices/repository.js";
import { dashboardSchema } from "./responses.js";
import { getDashboard } from "./service.js";

const MIN_PUSH_INTERVAL_MS = 250;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_SOCKETS_PER_DEVICE = 5;
const CLOSE_CODE_INVALID_TOKEN = 4401;

const serializeDashboard = createSerializer(dashboardSchema);

/** Pushes each venue's dashboard to the WebSockets that this process holds for it. */
export function createLiveDashboards({ getPoolShare, clock }, log) {
  /** Each subscriber is `{ socket, device, hasReceivedPong }`. */
  const subscribers = new Set();
  const staleVenueIds = new Set();
  const pushingVenueIds = new Set();

  async function pushDashboard(venueId) {
    const venueSubscribers = [...subscribers].filter(({ device }) => device.venueId === venueId);
    if (venueSubscribers.length === 0) return;
    const pool = getPoolShare(venueId);
    const message = serializeDashboard(await getDashboard({ pool, clock }, venueId));
    const deviceIds = venueSubscribers.map(({ device }) => device.id);
    const activeDevices = await findActiveDevices(pool, deviceIds);

    for (const { socket, device } of venueSubscribers) {
      const isAuthorized = activeDevices.some(
        ({ id, tokenVersion }) => id === device.id && tokenVersion === device.tokenVersion,
      );
      if (!isAuthorized) socket.close(CLOSE_CODE_INVALID_TOKEN, "invalid_token");
      else if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(message);
    }
  }

  /** Pushes at once, then coalesces further requests into one push per MIN_PUSH_INTERVAL_MS. */
  async function requestPush(venueId) {
    staleVenueIds.add(venueId);
    if (pushingVenueIds.has(venueId)) return;
    pushingVenueIds.add(venueId);
    while (staleVenueIds.delete(venueId)) {
      await pushDashboard(venueId).catch((error) => {
        log.warn({ err: error, venueId }, "Dashboard push failed");
      });
      await delay(MIN_PUSH_INTERVAL_MS, undefined, { ref: false });
    }
    pushingVenueIds.delete(venueId);
  }

  function requestPushForAll() {
    const venueIds = new Set([...subscribers].map(({ device }) => device.venueId));
    for (const venueId of venueIds) requestPush(venueId);
  }

  function addSubscriber(socket, device) {
    const deviceSubscribers = [...subscribers].filter((other) => other.device.id === device.id);
    if (deviceSubscribers.length >= MAX_SOCKETS_PER_DEVICE) {
      const [oldestSubscriber] = deviceSubscribers;
      subscribers.delete(oldestSubscriber);
      oldestSubscriber.socket.terminate();
    }
    const subscriber = { socket, device, hasReceivedPong: true };
    subscribers.add(subscriber);
    socket.on("close", () => subscribers.delete(subscriber));
    socket.on("pong", () => {
      subscriber.hasReceivedPong = true;
    });
    requestPush(device.venueId);
  }

  /**
   * Drops each socket that sent no pong for the previous ping. React Native exposes no ping event,
   * so the dashboard itself is the heartbeat that the app sees.
   */
  function sendHeartbeats() {
    for (const subscriber of subscribers) {
      if (subscriber.hasReceivedPong) subscriber.socket.ping();
      else subscriber.socket.terminate();
      subscriber.hasReceivedPong = false;
    }
    requestPushForAll();
  }

  return { addSubscriber, requestPush, requestPushForAll, sendHeartbeats };
}
