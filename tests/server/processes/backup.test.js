import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { after, describe, test } from "node:test";
import { promisify } from "node:util";
import { difference } from "es-toolkit";
import {
  assertBookedOnce,
  createVenueForLoad,
  fetchJson,
  listChargeIds,
  startChargeLoad,
} from "../../support/server/chargeLoad.js";
import {
  createEmptyDatabase,
  getServerEnvironment,
  setUpTestServer,
  startServerProcess,
} from "../../support/server/index.js";

// The in-process app only creates fixtures. All load goes to real server processes.
const server = await setUpTestServer();
const { database } = server;
const environment = getServerEnvironment(database);
const runProgram = promisify(execFile);

async function restoreBackup() {
  const restoredDatabase = await createEmptyDatabase();
  after(() => restoredDatabase.drop());
  const dumpArguments = ["--format=custom", "--dbname", database.url];
  const { stdout } = await runProgram("pg_dump", dumpArguments, {
    encoding: "buffer",
    maxBuffer: 2 ** 28,
  });
  const restore = runProgram("pg_restore", [
    "--single-transaction",
    "--no-owner",
    "--dbname",
    restoredDatabase.url,
  ]);
  restore.child.stdin.end(stdout);
  await restore;
  return restoredDatabase;
}

async function restoreBackupUnderLoad(venue) {
  const { url } = await startServerProcess({ after }, environment);
  const load = startChargeLoad({ after }, { ...venue, getUrl: () => url });
  await load.waitForCharges(100);
  const idsBeforeDump = [...load.acknowledgedIds];
  const restoredDatabase = await restoreBackup();
  await load.stopClients();
  return { load, idsBeforeDump, restoredDatabase };
}

const venue = await createVenueForLoad(server);
const syncBeforeDump = await venue.stand.syncOperations();
const { load, idsBeforeDump, restoredDatabase } = await restoreBackupUnderLoad(venue);
const restoredIds = await listChargeIds(restoredDatabase, venue);
const restoredProcess = await startServerProcess({ after }, getServerEnvironment(restoredDatabase));

describe("a pg_dump restored into a new database", () => {
  test("contains each charge acknowledged before the dump", () => {
    assert.deepEqual(difference(idsBeforeDump, restoredIds), []);
  });

  test("books each retried charge once", async (context) => {
    await load.repeatCharges(restoredProcess.url);

    await assertBookedOnce(context, { venue, loads: [load], database: restoredDatabase });
  });

  test("reports a new cardCacheId", async () => {
    const { profileHash } = syncBeforeDump;

    const { body } = await fetchJson(`${restoredProcess.url}/sync`, venue.stand, { profileHash });

    assert.notEqual(body.venue.cardCacheId, syncBeforeDump.venue.cardCacheId);
  });
});
