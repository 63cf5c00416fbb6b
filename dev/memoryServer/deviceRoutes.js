import { toCacheRow } from "@naqra/domain/cacheRow";
import { sumStandTotals } from "@naqra/domain/dayTotals";
import { isSyncFailure } from "@naqra/domain/ledger/applyOperation";
import { isDeviceTimeBehind } from "@naqra/domain/ledger/bookingDay";
import { isDeviceTimeAhead } from "@naqra/domain/ledger/earliestTime";
import { operationSchema } from "@naqra/domain/schemas/operation";
import { toStandDayMovements, STAND_DAY_MOVEMENT_COUNT } from "@naqra/domain/standDay";
import { UTC_OFFSET_MINUTES } from "./createVenueState.js";
import { toResponseMovement } from "./toResponseMovement.js";

const CARD_HISTORY_LENGTH = 10;

function createErrorResponse(status, code, card) {
  return { status, body: { code, message: `The request was refused with ${code}`, card } };
}

function postMovement(state, caller, body) {
  const operation = operationSchema.safeParse(body).data;
  if (!operation) return createErrorResponse(400, "invalid_input");
  const result = state.bookOperation(operation, { ...caller, isQueued: false });
  const { movement, card } = result;
  if (!movement) return createErrorResponse(409, result.code, card);
  const status = result.status === "applied" ? 201 : 200;
  return { status, body: { movement: toResponseMovement(movement), card } };
}

function getCard({ clock, ledger, movements }, uid) {
  const card = ledger.cardsByUid.get(uid);
  if (!card) return createErrorResponse(404, "unknown_card");
  const history = movements.filter(({ cardId }) => cardId === card.id).slice(-CARD_HISTORY_LENGTH);
  const serverTime = new Date(clock.now()).toISOString();
  return {
    status: 200,
    body: { card, movements: history.reverse().map(toResponseMovement), serverTime },
  };
}

function bookQueuedOperation(state, caller, operation) {
  const parsedOperation = operationSchema.safeParse(operation).data;
  const result = parsedOperation
    ? state.bookOperation(parsedOperation, { ...caller, isQueued: true })
    : { status: "rejected", code: "invalid_input" };
  if (isSyncFailure(operation, result)) {
    const failure = { operation, status: result.status, code: result.code };
    state.syncFailuresByKey.set(JSON.stringify([caller.device.id, operation]), failure);
  }
  return result;
}

function getCardPage({ ledger }, { afterVersion, cardLimit }, touchedCards) {
  const changedCards = [...ledger.cardsByUid.values()]
    .filter((card) => card.version > afterVersion)
    .sort((first, second) => first.version - second.version);
  const pageCards = changedCards.slice(0, cardLimit);
  return {
    cards: [...new Set([...pageCards, ...touchedCards])].map(toCacheRow),
    cardCursor: pageCards.at(-1)?.version ?? afterVersion,
    hasMoreCards: changedCards.length > cardLimit,
  };
}

function getProfile({ ledger }, { stand }, knownProfileHash) {
  const staff = [...ledger.staffById.values()].filter(({ standId }) => standId === stand.id);
  const profile = { venue: ledger.venue, stand, staff };
  // A device only compares and returns profileHash, so the unhashed text serves.
  const profileHash = JSON.stringify(profile);
  return profileHash === knownProfileHash ? { profileHash } : { ...profile, profileHash };
}

function getStandDayUpdate({ ledger, movements, clock }, { stand }, knownHash) {
  if (stand.kind === "entrance" || knownHash === undefined) return {};
  const businessDate = ledger.getBusinessDate(clock.now());
  const dayIds = ledger.days.filter(({ date }) => date === businessDate).map(({ id }) => id);
  const dayMovements = movements.filter(
    ({ standId, dayId }) => standId === stand.id && dayIds.includes(dayId),
  );
  const standDayHash = `${businessDate}/${dayMovements.length}`;
  if (standDayHash === knownHash) return { standDayHash };

  const totals = sumStandTotals(
    dayMovements.map((movement) => ({ ...movement, movementCount: 1 })),
  );
  const latestMovements = dayMovements.slice(-STAND_DAY_MOVEMENT_COUNT).map(toResponseMovement);
  const standDay = {
    businessDate,
    ...totals,
    movements: toStandDayMovements(latestMovements.reverse()),
  };
  return { standDay, standDayHash };
}

function postSync(state, { device }, request) {
  const { operations, cardCursor, cardLimit, profileHash, standDayHash } = request;
  const clockReading = { ...request, receivedAtMs: state.clock.now() };
  const caller = {
    device,
    isDeviceClockBehind: isDeviceTimeBehind(clockReading),
    isDeviceClockAhead: isDeviceTimeAhead(clockReading),
  };
  const results = operations.map((operation) => bookQueuedOperation(state, caller, operation));
  const touchedCards = results.map(({ card }) => card).filter((card) => card && !card.returnedAt);
  const body = {
    results: results.map(({ status }, index) => ({ id: operations[index].id, status })),
    ...getCardPage(state, { afterVersion: cardCursor ?? 0, cardLimit }, touchedCards),
    ...getProfile(state, device, profileHash),
    ...getStandDayUpdate(state, device, standDayHash),
    serverTime: new Date(state.clock.now()).toISOString(),
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
  };
  return { status: 200, body };
}

/** Returns `{ status, body }`. The names in `headers` are lower-case. */
export function routeRequest(state, { method, url, headers, body }) {
  const device = [...state.devicesById.values()].find(
    ({ token }) => token && headers.authorization === `Bearer ${token}`,
  );
  if (!device) return createErrorResponse(401, "invalid_token");

  const caller = { device, signedInStaffId: headers["x-staff-id"] };
  const route = `${method} ${url}`;
  if (route === "POST /movements") return postMovement(state, caller, body);
  if (route === "POST /sync") return postSync(state, caller, body);
  if (route.startsWith("GET /cards/")) return getCard(state, url.split("/").at(-1));
  return createErrorResponse(404, "not_found");
}
