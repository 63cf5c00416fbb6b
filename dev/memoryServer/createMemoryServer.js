import { createCashActions } from "./createCashActions.js";
import { createManagerActions } from "./createManagerActions.js";
import { createSettlementActions } from "./createSettlementActions.js";
import { createSetupActions } from "./createSetupActions.js";
import { createVenueState } from "./createVenueState.js";
import { routeRequest } from "./deviceRoutes.js";

/**
 * An in-memory server for one venue: `POST /movements`, `POST /sync` and `GET /cards/:uid` over
 * the ledger rules of `domain`. `crypto` is the app's adapter, and `venue` overrides settings.
 */
export function createMemoryServer({ clock, crypto, venue }) {
  const state = createVenueState({ clock, crypto, venue });
  const { addManager, ...setupActions } = createSetupActions(state);
  const manager = addManager();
  const cashActions = createCashActions(state, manager);
  const liveListeners = new Set();

  return {
    ...setupActions,
    ...cashActions,
    ...createSettlementActions(state, cashActions),
    ...createManagerActions(state, manager),

    /** Takes `{ method, url, headers, body }` and returns `{ status, text }`, with JSON text. */
    handleRequest(request) {
      const { status, body } = routeRequest(state, request);
      return { status, text: JSON.stringify(body) };
    },

    /** Stands in for the `/live` WebSocket. Returns the function that unsubscribes. */
    subscribeToLiveEvents(listener) {
      liveListeners.add(listener);
      return () => liveListeners.delete(listener);
    },

    /** Sends a scripted event to every subscriber. */
    emitLiveEvent(event) {
      for (const listener of liveListeners) listener(event);
    },
  };
}
