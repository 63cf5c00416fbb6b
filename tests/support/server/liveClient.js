import { once } from "node:events";
import { WebSocket } from "ws";
import { createAuthHeaders } from "./apiClient.js";
import { waitUntil } from "./concurrency.js";

/** Opens `/live` until the test of `context` ends, and resolves after the first dashboard. */
export async function openLiveDashboard(context, serverUrl, device, socketOptions) {
  const socket = new WebSocket(`${serverUrl}/live`, {
    headers: createAuthHeaders(device),
    ...socketOptions,
  });
  const dashboards = [];
  let closeCode = null;
  socket.on("message", (data) => dashboards.push(JSON.parse(data)));
  socket.on("close", (code) => {
    closeCode = code;
  });
  await once(socket, "message");
  context.after(() => socket.terminate());
  return {
    socket,
    dashboards,
    waitForDashboard: (predicate) => waitUntil(() => predicate(dashboards.at(-1))),
    waitForCloseCode: () => waitUntil(() => closeCode),
  };
}
