import { after, beforeEach } from "node:test";
import { START_TIME } from "./clock.js";
import { startTestServer } from "./testServer.js";

let sharedServer = null;

/** Starts the server of one node:test file. Each test begins with the clock at START_TIME. */
export async function setUpTestServer(environment) {
  const server = await startTestServer({ environment });
  beforeEach(() => server.clock.setTime(START_TIME));
  after(() => server.close());
  return server;
}

/**
 * Like `setUpTestServer`, but the files of a shard share the server and its database. Use it when
 * the tests touch only their own venues: no schema change, `verifyLedger`, `listen` or rate limit.
 */
export async function setUpSharedServer() {
  if (!sharedServer) return setUpTestServer();
  const { clock } = sharedServer;
  clock.setTime(START_TIME);
  beforeEach(() => clock.setTime(START_TIME));
  return sharedServer;
}

/** Provides the server of `setUpSharedServer` until `runFiles()` resolves. */
export async function runWithSharedServer(runFiles) {
  sharedServer = await startTestServer();
  await runFiles();
  await sharedServer.close();
}
