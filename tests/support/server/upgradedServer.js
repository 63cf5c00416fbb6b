import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { applyMigrations } from "@naqra/server/database/migrations";
import { isPlainObject, mapValues, sortBy } from "es-toolkit";
import { requireSuccess } from "./apiClient.js";
import { createEmptyDatabase } from "./database.js";
import { createTestDevice } from "./testDevice.js";
import { startTestServer } from "./testServer.js";

function readFixture(fileName) {
  return readFileSync(new URL(`../fixtures/formatVersion1/${fileName}`, import.meta.url), "utf8");
}

export const VERSION_1_DEVICES = JSON.parse(readFixture("devices.json"));
export const VERSION_1_REQUESTS = JSON.parse(readFixture("requests.json"));
export const VERSION_1_RESPONSES = JSON.parse(readFixture("responses.json"));

/**
 * Restores the format version 1 database, migrates it and starts the server at the time of the
 * dump. `devices` holds an API client for each device name. The caller must call `close()`.
 */
export async function startUpgradedServer(databaseOptions) {
  const database = await createEmptyDatabase(databaseOptions);
  try {
    await database.pool.query(readFixture("database.sql"));
    await applyMigrations(database.pool);
  } catch (error) {
    await database.drop();
    throw error;
  }
  const server = await startTestServer({ database });
  server.clock.setTime(VERSION_1_RESPONSES.time);
  const devices = mapValues(VERSION_1_DEVICES, ({ id, role, standId, staffId, secureItems }) => {
    const token = secureItems["naqra.deviceToken"];
    return createTestDevice(server, { id, role, standId, staffId, token });
  });
  return { ...server, devices };
}

/** Returns `value` with only the fields that `template` has, and with each list sorted by id. */
function selectFields(value, template) {
  if (Array.isArray(value) && Array.isArray(template)) {
    const templates = sortBy(template, ["id"]);
    return sortBy(value, ["id"]).map((item, index) => selectFields(item, templates[index]));
  }
  if (isPlainObject(value) && isPlainObject(template)) {
    return mapValues(template, (fieldTemplate, key) => selectFields(value[key], fieldTemplate));
  }
  return value;
}

/** Asserts that `GET url` has every value of `expectedBody`. It may have additional fields. */
export async function assertResponseIncludes(client, url, expectedBody) {
  const body = await requireSuccess(client.get(url));
  assert.deepEqual(selectFields(body, expectedBody), selectFields(expectedBody, expectedBody));
}
