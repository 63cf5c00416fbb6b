// A backend is `{ name, createVenue, close }`. `createVenue(seed)` resolves with `{ clock, server }`,
// and `server` has the methods of the in-memory server.
import assert from "node:assert/strict";
import { MANAGER_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import { createRandom } from "../../dev/createRandom.js";
import { createMemoryServer } from "../../dev/memoryServer/createMemoryServer.js";
import { requireSuccess } from "../support/server/apiClient.js";
import { createFakeClock, START_TIME } from "../support/server/clock.js";
import { startTestServer } from "../support/server/testServer.js";
import { buildBinding, createTestVenue } from "../support/server/testVenue.js";
import { createNodeCrypto } from "./support/connectOfflineClient.js";

// A night venue allows splits, and a short validity lets cards expire within a run.
const VENUE_SETTINGS = { type: "night", validityDays: 1, maxBalanceMinor: 50_000 };

export function startMemoryBackend() {
  return {
    name: "memory",
    createVenue(seed) {
      const clock = createFakeClock();
      const crypto = createNodeCrypto(createRandom(`server:${seed}`).createUuid);
      return { clock, server: createMemoryServer({ clock, crypto, venue: VENUE_SETTINGS }) };
    },
    close() {},
  };
}

function adaptTestVenue(app, venue) {
  const { manager } = venue;

  /** Reads every page of a list, and returns the records oldest first. */
  async function listRecords(path, field) {
    const records = [];
    let cursor = null;
    do {
      const page = await requireSuccess(manager.get(cursor ? `${path}?cursor=${cursor}` : path));
      records.push(...page[field]);
      cursor = page.nextCursor;
    } while (cursor);
    return records.reverse();
  }

  return {
    addStand: venue.addStand,
    getCard: venue.getCard,
    getDay: venue.getDay,
    closeDay: venue.closeDay,
    listDays: () => listRecords("/days", "days"),
    listMovements: () => listRecords("/movements", "movements"),
    listSyncFailures: () => listRecords("/sync-failures", "syncFailures"),
    revokeDevice: ({ id }) => requireSuccess(manager.delete(`/devices/${id}`)),
    setStaffActive: (id, active) => requireSuccess(manager.patch(`/staff/${id}`, { active })),
    setCardStatus: ({ id }, status) => requireSuccess(manager.patch(`/cards/${id}`, { status })),
    acceptMovement: ({ id }) => requireSuccess(manager.post(`/movements/${id}/accept`, {})),
    addCard({ uid, status }) {
      return status === "spare" ? venue.addSpareCard({ uid }) : venue.addActiveCard({ uid });
    },
    replaceCard(entrance, oldCard, newCard) {
      return requireSuccess(entrance.post(`/cards/${oldCard.id}/replace`, { newUid: newCard.uid }));
    },
    async rebindDevice(device) {
      const response = venue.getAccountClient().put(`/devices/${device.id}`, buildBinding(device));
      return (await requireSuccess(response)).token;
    },
    async reverseMovement(target) {
      const type = MANAGER_COMPENSATION_TYPES[target.type];
      return (await manager.sendCompensation(type, target)).status === 201;
    },
    async handleRequest(request) {
      const response = await app.inject(request);
      return { status: response.statusCode, text: response.body };
    },
  };
}

/** Runs the real server on a temporary database. `close` also runs the server's ledger check. */
export async function startPostgresBackend() {
  const testServer = await startTestServer();
  return {
    name: "postgres",
    async createVenue() {
      testServer.clock.setTime(START_TIME);
      const venue = await createTestVenue(testServer);
      await venue.changeSettings(VENUE_SETTINGS);
      return { clock: testServer.clock, server: adaptTestVenue(testServer.app, venue) };
    },
    async close() {
      try {
        assert.deepEqual(await verifyLedger(testServer.pool), []);
      } finally {
        await testServer.close();
      }
    },
  };
}
