import { millisecondsInMinute } from "date-fns/constants";
import { AppState } from "react-native";
import { getDirection } from "../utils/language.js";

const MANAGER_LOCK_DELAY_MS = 5 * millisecondsInMinute;

/** Calls `listener` now and after each change of `store`'s `key`. Returns an unsubscribe function. */
function watchValue(store, key, listener) {
  listener(store.getState()[key]);
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}

function applyLanguage({ i18n, adapters }, language) {
  i18n.changeLanguage(language);
  adapters.setLayoutDirection(getDirection(language));
}

function watchAppState({ adapters: { clock }, sessionStore, offlineClient, queryClient }) {
  let backgroundTimeMs = null;
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") backgroundTimeMs ??= clock.now();
    // iOS passes through "inactive" for its NFC sheet, which is not a return to the foreground.
    if (appState !== "active" || backgroundTimeMs === null) return;

    const backgroundDurationMs = clock.now() - backgroundTimeMs;
    backgroundTimeMs = null;
    const { binding, lockDevice } = sessionStore.getState();
    const isLockDue = backgroundDurationMs >= MANAGER_LOCK_DELAY_MS || backgroundDurationMs < 0;
    if (binding?.role === "manager" && isLockDue) lockDevice();
    offlineClient.requestSync();
    queryClient.invalidateQueries();
  });
  return () => subscription.remove();
}

/** Locks the device when a sync brings another PIN for the signed-in staff member. */
function watchPinReset({ queueStore, sessionStore }) {
  return queueStore.subscribe(({ profile }, { profile: previousProfile }) => {
    const { staffId, lockDevice } = sessionStore.getState();
    // A profile without a hash holds a change that was made on this device.
    if (!previousProfile || !profile?.profileHash) return;
    const findPinHash = ({ staff }) => staff.find(({ id }) => id === staffId)?.pinHash;
    const previousPinHash = findPinHash(previousProfile);
    if (previousPinHash && previousPinHash !== findPinHash(profile)) lockDevice();
  });
}

/** Returns the card of the undismissed result, or else of the last operation that was not undone. */
function getLastCardUid(offlineClient) {
  const result = offlineClient.getPendingResult();
  const [undoableOperation] = offlineClient.getStatus().undoableOperations;
  return (result?.target ?? result?.operation ?? undoableOperation)?.cardUid;
}

/** Starts everything that runs outside React. Returns a function that stops it. */
export function startRuntime(runtime) {
  const { adapters, offlineClient, queryClient, resultStore } = runtime;
  const { preferencesStore, sessionStore, queueStore, saleStore, overlayStore } = runtime;

  const stopFunctions = [
    watchValue(preferencesStore, "language", (language) => applyLanguage(runtime, language)),
    watchValue(preferencesStore, "externalReader", adapters.cardReader.setExternalReader),
    watchValue(sessionStore, "deviceToken", (deviceToken) => {
      queryClient.removeQueries();
      if (deviceToken) offlineClient.startSync();
      else offlineClient.stopSync();
    }),
    sessionStore.subscribe(({ binding }, previousSession) => {
      if (binding !== previousSession.binding) resultStore.getState().clearUndoWindows();
    }),
    watchValue(sessionStore, "staffId", () => {
      saleStore.getState().clearSale();
      overlayStore.getState().closeModals();
    }),
    watchValue(queueStore, "profile", (profile) => {
      const { staffId, lockDevice } = sessionStore.getState();
      if (profile && !profile.staff.some(({ id }) => id === staffId)) lockDevice();
    }),
    watchValue(queueStore, "isOffline", (isOffline) => {
      if (!isOffline) queryClient.invalidateQueries();
    }),
    adapters.networkStatus.subscribe((isConnected) => {
      if (isConnected) offlineClient.requestSync();
      else offlineClient.markOffline();
    }),
    watchPinReset(runtime),
    watchAppState(runtime),
    offlineClient.stopSync,
    () => queryClient.clear(),
  ];
  adapters.cardReader.start({ lastUid: getLastCardUid(offlineClient) });
  sessionStore.getState().restoreSession();

  return function stopRuntime() {
    for (const stopFunction of stopFunctions) stopFunction();
  };
}
