import { getRetryDelayMs } from "../utils/retryDelay.js";

// The server sends the dashboard at least every 15 s, so this is two missed heartbeats.
const IDLE_TIMEOUT_MS = 35_000;
const BASE_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Receives dashboards over a WebSocket and reconnects with backoff. Returns `disconnect`. */
export function connectLiveDashboard({ createWebSocket, apiUrl }, { token, onDashboard, onDrop }) {
  const url = `${apiUrl.replace(/^http/, "ws").replace(/\/+$/, "")}/live`;
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleDrop() {
    closeSocket();
    failureCount += 1;
    const delayMs = getRetryDelayMs({
      failureCount,
      baseDelayMs: BASE_RECONNECT_DELAY_MS,
      maxDelayMs: MAX_RECONNECT_DELAY_MS,
    });
    restartTimer(openSocket, delayMs);
    onDrop();
  }

  function handleMessage({ data }) {
    failureCount = 0;
    restartTimer(handleDrop, IDLE_TIMEOUT_MS);
    onDashboard(JSON.parse(data));
  }

  function openSocket() {
    socket = createWebSocket({ url, token });
    socket.onmessage = handleMessage;
    socket.onclose = handleDrop;
    // A close event follows every error event.
    socket.onerror = () => {};
    restartTimer(handleDrop, IDLE_TIMEOUT_MS);
  }

  openSocket();
  return closeSocket;
}
