import { randomBytes, randomUUID } from "node:crypto";
import { getDeviceRole } from "@naqra/domain/roles";
import { normalizeUid } from "@naqra/domain/uid";
import { queryRow } from "@naqra/server/database/query";
import { signAccountToken } from "@naqra/server/lib/tokens";
import { createApiClient, requireSuccess } from "./apiClient.js";
import { seedVenue, TEST_PASSWORD, TEST_PIN } from "./seedVenue.js";
import { createTestDevice } from "./testDevice.js";

export { TEST_PASSWORD, TEST_PIN };

export function generateUid() {
  return `04${randomBytes(6).toString("hex").toUpperCase()}`;
}

/** Returns the `cards` of `POST /cards`. */
export function buildNewCards(cardCount) {
  return Array.from({ length: cardCount }, () => ({ uid: generateUid() }));
}

/** Returns the body of `POST /stands`. */
export function buildNewStand(fields) {
  const firstStaff = { name: "Samir", pin: TEST_PIN };
  return { id: randomUUID(), name: "Sweets", kind: "stand", firstStaff, ...fields };
}

/** Returns the body of `POST /staff`. */
export function buildNewStaffMember(fields) {
  return { id: randomUUID(), name: "Nour", role: "manager", pin: "246802", ...fields };
}

/** Returns the body of `PUT /devices/:id`. */
export function buildBinding({ role, standId = null }) {
  return { role, standId, label: `Test ${role} device`, appVersion: "1.1.0" };
}

/** Returns the body of `POST /pairing-codes/redeem`. */
export function buildRedemption(code, fields) {
  return { code, deviceId: randomUUID(), label: "Vendor device", appVersion: "1.1.0", ...fields };
}

function createSetupActions(server, accountRow) {
  /** Signs the token directly, which saves each test a password verification. */
  function getAccountClient() {
    const token = signAccountToken(server.app.jwt, accountRow, server.clock.now());
    return { ...createApiClient(server, { token }), token };
  }

  async function bindDevice({ id, role, standId = null, staffId }) {
    const binding = buildBinding({ role, standId });
    const { token } = await requireSuccess(getAccountClient().put(`/devices/${id}`, binding));
    return createTestDevice(server, { id, role, standId, staffId, token });
  }

  /** Binds a new device with the role, stand and signed-in staff member of `device`. */
  function addDevice(device) {
    return bindDevice({ ...device, id: randomUUID() });
  }

  /** Creates a stand and its first staff member, and resolves with a device bound to it. */
  async function addStand(fields) {
    const response = getAccountClient().post("/stands", buildNewStand(fields));
    const { stand, staffMember } = await requireSuccess(response);
    return addDevice({ role: getDeviceRole(stand), standId: stand.id, staffId: staffMember.id });
  }

  async function addStaffMember(fields) {
    const response = getAccountClient().post("/staff", buildNewStaffMember(fields));
    return (await requireSuccess(response)).staffMember;
  }

  return { getAccountClient, bindDevice, addDevice, addStand, addStaffMember };
}

function createCardActions({ pool }, { venueId, manager, entrance }) {
  const requireCard = async (response) => (await requireSuccess(response)).card;
  const getCard = ({ uid }) => requireCard(manager.get(`/cards/${uid}`));

  /** Resolves with the new card's `{ id, uid }`. */
  async function registerCard({ uid = generateUid(), label } = {}) {
    await requireSuccess(manager.post("/cards", { cards: [{ uid, label }] }));
    return queryRow(pool, "SELECT id, uid FROM cards WHERE venue_id = $1 AND uid = $2", [
      venueId,
      normalizeUid(uid),
    ]);
  }

  async function addSpareCard(fields) {
    return getCard(await registerCard(fields));
  }

  return {
    getCard,
    addSpareCard,
    getBalance: async (card) => (await getCard(card)).balanceMinor,
    holdCard: (card) => requireCard(manager.patch(`/cards/${card.id}`, { status: "hold" })),
    /** Registers a card, accepts the terms and tops it up in cash. */
    async addActiveCard({ balanceMinor = 0, ...fields } = {}) {
      const { id } = await registerCard(fields);
      const terms = { termsAnswer: "accepted", termsLang: "ar" };
      const card = await requireCard(entrance.post(`/cards/${id}/terms`, terms));
      return balanceMinor > 0 ? requireCard(entrance.sendTopup(card, balanceMinor)) : card;
    },
    /** Resolves with the new card. */
    async replaceCard(card) {
      const { uid } = await registerCard();
      return requireCard(entrance.post(`/cards/${card.id}/replace`, { newUid: uid }));
    },
  };
}

function createManagerActions(manager) {
  const getBody = (url) => requireSuccess(manager.get(url));
  const getDay = (dayId) => getBody(`/days/${dayId}`);
  return {
    getDay,
    getDashboard: () => getBody("/dashboard"),
    getMovement: async ({ id }) => (await getBody(`/movements/${id}`)).movement,
    listMovements: async (query = "") => (await getBody(`/movements?${query}`)).movements,
    listSyncFailures: async () => (await getBody("/sync-failures")).syncFailures,
    changeSettings: (settings) => requireSuccess(manager.patch("/venue", settings)),
    disableStaffMember: (id) => requireSuccess(manager.patch(`/staff/${id}`, { active: false })),
    /** Closes a day with the expected cash counted, overriding any unsynced device. */
    async closeDay(dayId) {
      const { cashExpectedMinor } = (await getDay(dayId)).day;
      const cashCountedMinor = Math.max(cashExpectedMinor, 0);
      const request = { cashExpectedMinor, cashCountedMinor, overrideUnsynced: true };
      return (await requireSuccess(manager.post(`/days/${dayId}/close`, request))).day;
    },
  };
}

/**
 * Creates a venue with three bound devices: `manager` (Maha), `entrance` (Elias, at Main Gate)
 * and `stand` (Samir, at Mulled Drinks). Every PIN is TEST_PIN.
 */
export async function createTestVenue(server, fields) {
  const { record, accountRow, bindings } = await seedVenue(server, fields);
  const [manager, entrance, stand] = bindings.map((binding) => createTestDevice(server, binding));
  return {
    ...record,
    email: accountRow.email,
    password: TEST_PASSWORD,
    ...createSetupActions(server, accountRow),
    ...createCardActions(server, { venueId: record.id, manager, entrance }),
    ...createManagerActions(manager),
    manager,
    entrance,
    stand,
  };
}

/** Creates a test venue and one active card. `dayId` is the day of the card's cash top-up. */
export async function createVenueWithCard(server, { balanceMinor = 10_000, ...fields } = {}) {
  const venue = await createTestVenue(server, fields);
  const { manager, entrance, stand } = venue;
  const card = await venue.addActiveCard({ balanceMinor });
  const { rows } = await server.pool.query("SELECT id FROM days WHERE venue_id = $1", [venue.id]);
  return { venue, manager, entrance, stand, card, dayId: rows[0]?.id };
}

/** Adds an online `charge` of 3500 to `createVenueWithCard`, which leaves 6500 on the card. */
export async function createVenueWithCharge(server) {
  const fixture = await createVenueWithCard(server);
  const operation = fixture.stand.buildCharge(fixture.card, 3500);
  return { ...fixture, operation, charge: await fixture.stand.bookOperation(operation) };
}

/** Adds a queued `charge` of 12,000 to `createVenueWithCard`, which leaves a pending review. */
export async function createVenueWithOverdraft(server) {
  const fixture = await createVenueWithCard(server);
  const charge = fixture.stand.buildCharge(fixture.card, 12_000);
  await fixture.stand.syncOperations([charge]);
  return { ...fixture, charge };
}
