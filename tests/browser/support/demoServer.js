import { createDatabase, dropDatabase, getDatabaseUrl } from "../../../dev/server/database.js";
import { prepareDemoDatabase } from "../../../dev/server/prepareDemoDatabase.js";
import { startDevelopmentServer } from "../../../dev/server/startDevelopmentServer.js";
import { generateDatabaseName } from "../../support/server/database.js";

/** 21:40 in Asia/Amman and 20:40 in Asia/Hebron, hours from a change of business date. */
const START_TIME_MS = Date.parse("2026-12-18T18:40:00Z");

/** Early enough that a seeded device counts as unsynced from the start of a test. */
const SEED_END_TIME_MS = START_TIME_MS - 2 * 60_000;

function createRunningClock(startTimeMs) {
  let offsetMs = startTimeMs - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    setTime(timeMs) {
      offsetMs = timeMs - Date.now();
    },
  };
}

export function seedTemplateDatabase(databaseName) {
  return prepareDemoDatabase({ databaseName, nowMs: SEED_END_TIME_MS });
}

/**
 * Starts the real server on a copy of the database `templateName`, with a clock that runs from
 * START_TIME_MS. The caller must call `close()`, which drops the copy.
 */
export async function startDemoServer(templateName) {
  const databaseName = generateDatabaseName();
  await createDatabase(databaseName, templateName);
  const clock = createRunningClock(START_TIME_MS);
  const server = await startDevelopmentServer({ databaseUrl: getDatabaseUrl(databaseName), clock });
  return {
    ...server,
    clock,
    async close() {
      // A socket that Chromium opened but never used would delay the graceful shutdown.
      server.app.server.closeAllConnections();
      await server.close();
      await dropDatabase(databaseName);
    },
  };
}
