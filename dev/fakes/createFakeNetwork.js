import { createStore } from "zustand/vanilla";

/**
 * - "airplane": there is no network link, and requests fail at once.
 * - "internet_down": the link is up, and requests time out.
 * - "server_down": the link is up, and requests fail at once.
 * - "responses_lost": the server applies each request, and the response is dropped.
 */
const NETWORK_MODES = ["online", "airplane", "internet_down", "server_down", "responses_lost"];

function createNetworkError(config) {
  return Object.assign(new Error("Network Error"), { code: "ERR_NETWORK", config });
}

/** A download has no `timeout`, and ends when the app aborts it. */
function waitForTimeout({ timeout, signal }) {
  return new Promise((resolve) => {
    if (timeout) setTimeout(resolve, timeout);
    else signal.addEventListener("abort", resolve);
  });
}

/** Wraps two real transports. Every mode other than "online" also closes WebSockets. */
export function createFakeNetwork({ createHttpClient, createWebSocket }) {
  const store = createStore(() => ({ mode: "online" }));
  const getMode = () => store.getState().mode;

  async function interceptRequest(config) {
    const mode = getMode();
    if (mode === "online" || mode === "responses_lost") return config;
    if (mode === "internet_down") await waitForTimeout(config);
    throw createNetworkError(config);
  }

  function interceptResponse(response) {
    if (getMode() !== "online") throw createNetworkError(response.config);
    return response;
  }

  return {
    createHttpClient(config) {
      const client = createHttpClient(config);
      // axios runs the interceptors that are registered first closest to the transport.
      client.interceptors.request.use(interceptRequest);
      client.interceptors.response.use(interceptResponse);
      return client;
    },

    createWebSocket(options) {
      const socket = createWebSocket(options);
      function closeIfOffline() {
        if (getMode() !== "online") socket.close();
      }
      const unsubscribe = store.subscribe(closeIfOffline);
      socket.addEventListener("close", unsubscribe);
      // Closing during the handshake has no effect on Android, and emits "error" in Node.
      socket.addEventListener("open", closeIfOffline);
      socket.addEventListener("error", unsubscribe);
      closeIfOffline();
      return socket;
    },

    networkStatus: {
      subscribe(listener) {
        listener(getMode() !== "airplane");
        return store.subscribe(({ mode }, { mode: previousMode }) => {
          if (mode === "airplane" || previousMode === "airplane") listener(mode !== "airplane");
        });
      },
    },

    setMode(mode) {
      if (!NETWORK_MODES.includes(mode)) {
        throw new Error(`mode must be one of ${NETWORK_MODES.join(", ")}, received ${mode}`);
      }
      if (mode !== getMode()) store.setState({ mode });
    },
  };
}
