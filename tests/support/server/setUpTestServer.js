import { after, beforeEach } from "node:test";
import { START_TIME } from "./clock.js";
import { startTestServer } from "./testServer.js";

/** Starts the server of one node:test file. Each test begins with the clock at START_TIME. */
export async function setUpTestServer(environment) {
  const server = await startTestServer({ environment });
  beforeEach(() => server.clock.setTime(START_TIME));
  after(() => server.close());
  return server;
}
