import { randomUUID } from "node:crypto";
import { createMemoryServer } from "../../../../dev/memoryServer/createMemoryServer.js";
import { createNodeCrypto } from "../../../simulation/support/connectOfflineClient.js";
import { START_TIME } from "../../../support/server/clock.js";
import { CARD_UID, createTestDevice } from "./testDevice.js";

/**
 * Starts fake timers and creates a venue with a synced `stand` and `entrance`, and one active card
 * that holds 10,000 minor units. `venue` and `card` override their fields.
 */
export async function createTestVenue({ venue, card: cardFields } = {}) {
  jest.useFakeTimers({ now: Date.parse(START_TIME) });
  const crypto = createNodeCrypto(randomUUID);
  const server = createMemoryServer({ clock: { now: () => Date.now() }, crypto, venue });
  const card = await server.addCard({ uid: CARD_UID, balanceMinor: 10_000, ...cardFields });

  async function addDevice(kind) {
    const device = createTestDevice({ server, crypto }, server.addStand({ name: kind, kind }));
    await device.restartApp();
    device.requests = [];
    return device;
  }

  return {
    server,
    card,
    addDevice,
    stand: await addDevice("stand"),
    entrance: await addDevice("entrance"),
    getServerBalance: () => server.getCard(card).balanceMinor,
    listBookedTypes: () => server.listMovements().map(({ type }) => type),
  };
}

/** Advances the fake timers, and runs every promise callback that becomes due. */
export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
