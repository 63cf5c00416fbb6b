import { createStore } from "zustand";
import { createApiClient } from "../lib/createApiClient.js";
import { createI18n } from "../lib/createI18n.js";
import { createQueryClient } from "../lib/createQueryClient.js";
import { createOfflineClient } from "../offline/createOfflineClient.js";
import { createServices } from "../services/createServices.js";
import { createEntranceStore } from "../stores/createEntranceStore.js";
import { createOverlayStore } from "../stores/createOverlayStore.js";
import { createPreferencesStore } from "../stores/createPreferencesStore.js";
import { createResultStore } from "../stores/createResultStore.js";
import { createSaleStore } from "../stores/createSaleStore.js";
import { createSessionStore } from "../stores/createSessionStore.js";

/** The refusals that show a change since the device's last sync. */
const STALE_STATE_CODES = ["staff_disabled", "refund_not_permitted", "card_reissued"];

/** Builds the stores, API clients and offline client from the adapters. */
export function createRuntime(adapters) {
  const { createHttpClient, apiUrl } = adapters;
  const preferencesStore = createPreferencesStore(adapters);
  const sessionStore = createSessionStore(adapters);
  const getSession = sessionStore.getState;

  const deviceClient = createApiClient({
    createHttpClient,
    apiUrl,
    getToken: () => getSession().deviceToken,
    getStaffId: () => getSession().staffId,
    onError(error, token) {
      if (!error.isRefusal) offlineClient.markOffline();
      if (error.code === "invalid_token") getSession().discardDeviceToken(token);
      if (STALE_STATE_CODES.includes(error.code)) offlineClient.requestSync();
    },
    onSuccess(path) {
      if (path !== "/sync" && queueStore.getState().isOffline) offlineClient.requestEarlySync();
    },
  });

  const accountClient = createApiClient({
    createHttpClient,
    apiUrl,
    getToken: () => getSession().accountToken,
    getStaffId: () => null,
    onError(error) {
      if (error.code === "invalid_token") getSession().endSetup();
    },
  });

  const services = createServices(deviceClient);
  const offlineClient = createOfflineClient({
    adapters,
    services,
    getDeviceId: () => getSession().binding?.deviceId,
    onChange: (status) => queueStore.setState(status),
  });
  const queueStore = createStore(offlineClient.getStatus);

  return {
    adapters,
    services,
    accountServices: createServices(accountClient),
    offlineClient,
    queryClient: createQueryClient(),
    i18n: createI18n(preferencesStore.getState().language),
    preferencesStore,
    sessionStore,
    queueStore,
    saleStore: createSaleStore(),
    entranceStore: createEntranceStore(),
    resultStore: createResultStore(adapters, offlineClient),
    overlayStore: createOverlayStore(),
  };
}
