import { ApiError } from "../../errors.js";
import { createLiveDashboards } from "./createLiveDashboards.js";
import { dashboardSchema } from "./responses.js";
import { getDashboard } from "./service.js";
import { listenForVenueChanges } from "./venueListener.js";

const HEARTBEAT_INTERVAL_MS = 15_000;

export default async function registerDashboardRoutes(app, { getPoolShare, config, clock }) {
  const liveDashboards = createLiveDashboards({ getPoolShare, clock }, app.log);
  const heartbeatTimer = setInterval(liveDashboards.sendHeartbeats, HEARTBEAT_INTERVAL_MS);
  const stopListening = listenForVenueChanges({
    databaseUrl: config.databaseUrl,
    log: app.log,
    onChange: liveDashboards.requestPush,
    onConnect: liveDashboards.requestPushForAll,
  });

  app.addHook("onClose", async () => {
    clearInterval(heartbeatTimer);
    await stopListening();
  });

  app.get("/dashboard", {
    config: { roles: ["manager"] },
    schema: { response: { 200: dashboardSchema } },
    handler: ({ context, caller }) => getDashboard(context, caller.venueId),
  });

  app.get("/live", {
    config: { roles: ["manager"] },
    schema: { response: { 101: dashboardSchema.describe("Each WebSocket message") } },
    wsHandler: (socket, { caller }) => liveDashboards.addSubscriber(socket, caller.device),
    handler() {
      throw new ApiError("invalid_input", { message: "/live requires a WebSocket upgrade" });
    },
  });
}
