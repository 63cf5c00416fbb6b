import { randomBytes } from "node:crypto";
import {
  dropDatabase,
  getDatabaseUrl,
  queryMaintenanceDatabase,
} from "../../../dev/server/database.js";
import { prepareDemoDatabase } from "../../../dev/server/prepareDemoDatabase.js";
import { startDevelopmentServer } from "../../../dev/server/startDevelopmentServer.js";

/** 21:40 in Asia/Amman and 20:40 in Asia/Hebron, hours from a change of business date. */
const START_TIME_MS = Date.parse("2026-12-18T18:40:00Z");

export function generateDatabaseName() {
  return `naqra_test_${randomBytes(6).toString("hex")}`;
}

export function seedTemplateDatabase(databaseName) {
  return prepareDemoDatabase({ databaseName, nowMs: START_TIME_MS });
}

/**
 * Starts the real server on a copy of the database `templateName`, with a clock that runs from
 * START_TIME_MS. The caller must call `close()`, which drops the copy.
 */
export async function startDemoServer(templateName) {
  const databaseName = generateDatabaseName();
  await queryMaintenanceDatabase(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  const offsetMs = START_TIME_MS - Date.now();
  const clock = { now: () => Date.now() + offsetMs };
  const server = await startDevelopmentServer({ databaseUrl: getDatabaseUrl(databaseName), clock });
  return {
    ...server,
    clock,
    async close() {
      await server.close();
      await dropDatabase(databaseName);
    },
  };
}
