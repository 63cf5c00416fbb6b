import { randomUUID } from "node:crypto";
import { createApiClient, requireSuccess } from "./apiClient.js";
import { buildCashCount, buildCashEntry } from "./cashActions.js";
import { buildFee, buildPayout, recordStandEntry } from "./settlementActions.js";
import {
  buildBinding,
  buildNewCards,
  buildNewStaffMember,
  buildNewStand,
  buildRedemption,
  createVenueWithOverdraft,
} from "./testVenue.js";

export const ANYONE = ["anonymous", "account", "manager", "entrance", "stand"];
const DEVICES = ["manager", "entrance", "stand"];
const MANAGER = ["manager"];
const SETUP = ["account", "manager"];
const DATE_RANGE = { from: "2027-01-01", to: "2027-01-31" };

/** Creates a venue with one record of each kind that a route can name. */
export async function createRouteFixture(server) {
  const fixture = await createVenueWithOverdraft(server);
  const { venue, manager, entrance, stand, card, charge } = fixture;
  const codeFields = { id: randomUUID(), role: "stand", standId: stand.standId };
  const [spareCard, pairing, balanceLink, standEntry] = await Promise.all([
    venue.addSpareCard(),
    requireSuccess(manager.post("/pairing-codes", codeFields)),
    requireSuccess(entrance.post(`/cards/${card.id}/balance-link`)),
    recordStandEntry(manager, stand, buildFee(500)),
    requireSuccess(manager.post(`/movements/${charge.id}/accept`)),
    entrance.bookTopup(card, 10_000),
    stand.syncOperations([null]),
  ]);
  const [syncFailure] = await venue.listSyncFailures();
  const balanceToken = balanceLink.url.split("/").at(-1);
  return { ...fixture, ...pairing, spareCard, syncFailure, balanceToken, standEntry };
}

function buildOperation({ manager, entrance, stand, card, charge }, role) {
  if (role === "manager") return manager.buildCompensation("reversal", charge);
  if (role === "entrance") {
    return entrance.buildTopup(card, 1, { method: "terminal", slipRef: "A1" });
  }
  return stand.buildCharge(card, 1, { note: "Tea", cashPart: null });
}

const buildPageRequest = () => ({ query: { cursor: "" } });

/**
 * Every route, as `[route, roles, buildRequest]`. `buildRequest(fixture, role)` returns the
 * `{ parameter, query, body }` of a request that succeeds for each of `roles`.
 */
export const ROUTE_TABLE = [
  ["GET /health", ANYONE],
  ["GET /openapi.json", ANYONE],
  ["POST /auth/login", ANYONE, ({ venue: { email, password } }) => ({ body: { email, password } })],
  ["POST /auth/logout", DEVICES],
  ["GET /privacy", ANYONE, () => ({ query: { lang: "en" } })],
  [
    "POST /auth/password",
    ["account"],
    ({ venue: { password } }) => ({ body: { currentPassword: password, newPassword: password } }),
  ],

  [
    "GET /balance/:token",
    ANYONE,
    ({ balanceToken }) => ({ parameter: balanceToken, query: { lang: "en" } }),
  ],

  ["GET /venue", SETUP],
  [
    "PATCH /venue",
    MANAGER,
    () => ({ body: { name: "Bazaar", termsAr: "شروط", validityDays: 9, maxBalanceMinor: 90_000 } }),
  ],
  ["GET /stands", SETUP],
  [
    "POST /stands",
    SETUP,
    (_fixture, role) => ({ body: buildNewStand({ name: `Stand of ${role}` }) }),
  ],
  ["POST /stands/archive", MANAGER, ({ stand }) => ({ body: { standIds: [stand.standId] } })],
  [
    "PATCH /stands/:id",
    MANAGER,
    ({ stand }) => ({ parameter: stand.standId, body: { name: "Toys", commissionBasisPoints: 5 } }),
  ],
  [
    "PUT /stands/:id/prices",
    ["manager", "stand"],
    ({ stand }) => ({
      parameter: stand.standId,
      body: { prices: [{ name: "Tea", amountMinor: 1 }] },
    }),
  ],
  ["GET /stands/:id/today", ["manager", "stand"], ({ stand }) => ({ parameter: stand.standId })],
  ["GET /staff", SETUP],
  [
    "POST /staff",
    SETUP,
    (_fixture, role) => ({
      body: buildNewStaffMember({ standId: null, pin: role === "account" ? "111111" : "222222" }),
    }),
  ],
  [
    "PATCH /staff/:id",
    SETUP,
    ({ manager }) => ({ parameter: manager.staffId, body: { pin: "111111" } }),
  ],

  ["GET /devices", MANAGER],
  [
    "PUT /devices/:id",
    ["account"],
    ({ manager }) => ({ parameter: manager.id, body: buildBinding(manager) }),
  ],
  [
    "PATCH /devices/:id",
    MANAGER,
    ({ stand }) => ({ parameter: stand.id, body: { label: "Red case" } }),
  ],
  ["DELETE /devices/:id", MANAGER, ({ stand }) => ({ parameter: stand.id })],
  ["POST /devices/:id/logout", ["account"], ({ stand }) => ({ parameter: stand.id })],
  ["GET /pairing-codes", MANAGER],
  [
    "POST /pairing-codes",
    MANAGER,
    () => ({ body: { id: randomUUID(), role: "stand", standId: null } }),
  ],
  ["DELETE /pairing-codes/:id", MANAGER, ({ pairingCode }) => ({ parameter: pairingCode.id })],
  ["POST /pairing-codes/lookup", ANYONE, ({ code }) => ({ body: { code } })],
  [
    "POST /pairing-codes/redeem",
    ANYONE,
    ({ code, stand }) => ({ body: buildRedemption(code, { deviceId: stand.id }) }),
  ],

  ["GET /cards/:uid", DEVICES, ({ card }) => ({ parameter: card.uid })],
  [
    "GET /cards",
    ["manager", "entrance"],
    ({ card }) => ({ query: { query: card.uid, cursor: "" } }),
  ],
  [
    "POST /cards",
    MANAGER,
    () => ({ body: { cards: [{ ...buildNewCards(1)[0], label: "A" }], updateLabels: true } }),
  ],
  [
    "POST /cards/compare",
    MANAGER,
    ({ card }) => ({ body: { cards: [{ uid: card.uid, label: "A" }] } }),
  ],
  ["POST /cards/delete-spares", MANAGER, ({ card }) => ({ body: { cardIds: [card.id] } })],
  [
    "PATCH /cards/:id",
    ["manager", "entrance"],
    ({ card }, role) => ({
      parameter: card.id,
      body: {
        status: "hold",
        holdReason: "lost",
        holderName: "Ali",
        ...(role === "manager" && { label: "A" }),
      },
    }),
  ],
  ["DELETE /cards/:id", MANAGER, ({ spareCard }) => ({ parameter: spareCard.id })],
  [
    "POST /cards/:id/return",
    ["manager", "entrance"],
    ({ spareCard }) => ({ parameter: spareCard.id }),
  ],
  [
    "POST /cards/:id/terms",
    ["entrance"],
    ({ card }) => ({ parameter: card.id, body: { termsAnswer: "accepted", termsLang: "ar" } }),
  ],
  [
    "POST /cards/:id/replace",
    ["entrance"],
    ({ card, spareCard }) => ({ parameter: card.id, body: { newUid: spareCard.uid } }),
  ],
  ["GET /card-counts", MANAGER],
  ["GET /leftover-cards", MANAGER, () => ({ query: { before: DATE_RANGE.from, cursor: "" } })],
  ["GET /leftover-cards/totals", MANAGER, () => ({ query: { before: DATE_RANGE.from } })],
  ["GET /leftover-cards.csv", MANAGER, () => ({ query: { before: DATE_RANGE.from } })],
  [
    "POST /write-offs",
    MANAGER,
    () => ({
      body: { id: randomUUID(), before: DATE_RANGE.from, expectedCardCount: 0, maxCardCount: 1 },
    }),
  ],
  ["POST /cards/:id/balance-link", ["manager", "entrance"], ({ card }) => ({ parameter: card.id })],

  ["POST /movements", DEVICES, (fixture, role) => ({ body: buildOperation(fixture, role) })],
  [
    "GET /movements",
    MANAGER,
    ({ dayId }) => ({ query: { dayId, standId: "", review: "", type: "", cursor: "" } }),
  ],
  ["GET /movements/:id", MANAGER, ({ charge }) => ({ parameter: charge.id })],
  ["POST /movements/:id/accept", MANAGER, ({ charge }) => ({ parameter: charge.id })],
  ["GET /review-groups", MANAGER],
  [
    "POST /review-groups/accept",
    MANAGER,
    ({ stand: { standId } }) => ({
      body: {
        standId,
        reviewReason: "short_balance",
        type: "charge",
        movementCount: 1,
        amountMinor: 12_000,
        lastSequence: 1,
      },
    }),
  ],
  [
    "POST /sync",
    DEVICES,
    (fixture, role) => ({
      body: {
        operations: [buildOperation(fixture, role)],
        remainingOperationCount: 0,
        cardCursor: null,
        profileHash: null,
        appVersion: "1.0.0",
      },
    }),
  ],
  ["GET /sync-failures", MANAGER, buildPageRequest],
  [
    "POST /sync-failures/:id/dismiss",
    MANAGER,
    ({ syncFailure }) => ({ parameter: syncFailure.id }),
  ],
  [
    "POST /sync-failures/dismiss",
    MANAGER,
    ({ syncFailure }) => ({ body: { newestFailureId: syncFailure.id } }),
  ],

  ["GET /dashboard", MANAGER],
  ["GET /live", MANAGER],
  ["GET /activity", MANAGER, buildPageRequest],
  ["GET /activity/corrections", MANAGER, buildPageRequest],
  ["GET /drawers", MANAGER],
  ["GET /shifts", ["entrance", "stand"]],
  [
    "POST /cash-entries",
    MANAGER,
    ({ entrance }) => ({ body: buildCashEntry(entrance, 5000, { reason: "Float" }) }),
  ],
  [
    "POST /cash-counts",
    DEVICES,
    (fixture, role) => ({ body: buildCashCount(fixture[role] ?? fixture.entrance, 5000) }),
  ],
  ["GET /days", MANAGER, buildPageRequest],
  ["GET /days/:id", MANAGER, ({ dayId }) => ({ parameter: dayId })],
  ["GET /days/:id/report.csv", MANAGER, ({ dayId }) => ({ parameter: dayId })],
  [
    "POST /days/:id/close",
    MANAGER,
    ({ dayId }) => ({
      parameter: dayId,
      body: { cashExpectedMinor: 20_000, cashCountedMinor: 0, overrideUnsynced: true },
    }),
  ],
  ["GET /earlier-days", MANAGER],
  ["POST /earlier-days/close", MANAGER, () => ({ body: { lastDate: "2027-01-06" } })],
  ["GET /settlement", MANAGER, () => ({ query: DATE_RANGE })],
  ["GET /report.xlsx", MANAGER, () => ({ query: { ...DATE_RANGE, lang: "en" } })],
  ["GET /settlement.csv", MANAGER, () => ({ query: DATE_RANGE })],
  [
    "GET /stands/:id/statement",
    ["manager", "stand"],
    ({ stand }) => ({ parameter: stand.standId, query: DATE_RANGE }),
  ],
  [
    "GET /stands/:id/statement.csv",
    ["manager", "stand"],
    ({ stand }) => ({ parameter: stand.standId, query: { ...DATE_RANGE, lang: "ar" } }),
  ],
  ["GET /report-range", ["manager", "stand"]],
  [
    "POST /stands/:id/entries",
    MANAGER,
    ({ stand }) => ({
      parameter: stand.standId,
      body: buildPayout(1000, -500, { reference: "A1", isFromDayCash: true }),
    }),
  ],
  [
    "POST /stand-fees",
    MANAGER,
    ({ stand: { standId } }) => ({
      body: { amountMinor: 500, reason: "Rent", entries: [{ id: randomUUID(), standId }] },
    }),
  ],
  [
    "POST /stand-entries/:id/void",
    MANAGER,
    ({ standEntry }) => ({ parameter: standEntry.id, body: { reason: "Wrong stand" } }),
  ],
];

export function getClient(server, venue, role) {
  if (role === "anonymous") return createApiClient(server);
  return role === "account" ? venue.getAccountClient() : venue[role];
}

/** Sends the result of a `buildRequest`. `body` is an object or JSON text. */
export function sendRouteRequest(client, route, { parameter, query, body } = {}) {
  const [method, pathPattern] = route.split(" ");
  const path = pathPattern.replace(/:\w+/, () => parameter);
  const headers = body === undefined ? {} : { "content-type": "application/json" };
  return client.sendRequest(method, `${path}?${new URLSearchParams(query)}`, body, headers);
}
