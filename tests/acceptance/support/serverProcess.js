// Runs the real server in a child process, because Jest's React Native environment cannot load it.
// serverClient.js calls the functions below, and any function in their results, over IPC.
import { updateSuspension } from "@naqra/server/admin/repository";
import { startTestServer } from "../../support/server/testServer.js";
import { createTestVenue } from "../../support/server/testVenue.js";

const server = await startTestServer();
const { publicUrl } = server.config;
const exposedFunctions = [];

function exposeFunction(_key, value) {
  return typeof value === "function" ? { functionIndex: exposedFunctions.push(value) - 1 } : value;
}

function sendResult(result) {
  process.send(JSON.stringify({ result }, exposeFunction));
}

/** Creates a venue as the provider issues it: an account, and no stand, staff or device. */
async function createEmptyVenue() {
  const venue = await createTestVenue(server);
  for (const tableName of ["devices", "staff", "stands"]) {
    await server.pool.query(`DELETE FROM ${tableName} WHERE venue_id = $1`, [venue.id]);
  }
  return venue;
}

process.on("message", async ({ functionIndex, args }) => {
  try {
    sendResult(await exposedFunctions[functionIndex](...args));
  } catch (error) {
    process.send(JSON.stringify({ errorStack: error.stack }));
  }
});

// The channel also closes when Jest is interrupted, so the database is dropped then too.
process.on("SIGINT", () => {});
process.on("disconnect", () => server.close());

sendResult({
  url: await server.listen(),
  setTime: server.clock.setTime,
  createVenue: (fields) => createTestVenue(server, fields),
  createEmptyVenue,
  async unlinkAccount(email) {
    await server.pool.query("UPDATE accounts SET venue_id = NULL WHERE email = $1", [email]);
  },
  suspendVenue: (venueId) => updateSuspension(server.pool, venueId, true),
  setMinimumAppVersion(minimumAppVersion) {
    server.config.minimumAppVersion = minimumAppVersion;
  },
  setHasPublicUrl(hasPublicUrl) {
    server.config.publicUrl = hasPublicUrl ? publicUrl : null;
  },
});
