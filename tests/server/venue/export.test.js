import assert from "node:assert/strict";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";
import { EXCLUDED_TABLE_NAMES, EXPORTED_TABLES } from "@naqra/server/admin/exportTables";
import { exportVenue } from "@naqra/server/admin/exportVenue";
import { sortBy } from "es-toolkit";
import {
  assertRecords,
  buildNewCards,
  createVenueWithCharge,
  requireSuccess,
  runAdminCommand,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const temporaryDirectory = await mkdtemp(join(tmpdir(), "naqra-export-"));
after(() => rm(temporaryDirectory, { recursive: true }));

async function listValues(text) {
  return (await server.pool.query({ text, rowMode: "array" })).rows.flat();
}

test("every table is exported or excluded", async () => {
  const tableNames = await listValues(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );

  assert.deepEqual(
    [...Object.keys(EXPORTED_TABLES), ...EXCLUDED_TABLE_NAMES].sort(),
    tableNames.sort(),
  );
});

test("every column that names a hash, token or secret is omitted", async () => {
  const { rows } = await server.pool.query(
    `SELECT table_name AS "tableName", column_name AS "columnName" FROM information_schema.columns
     WHERE table_name = ANY($1) AND column_name ~ 'hash|token|secret|password'`,
    [Object.keys(EXPORTED_TABLES)],
  );

  const exportedColumns = rows.filter(
    ({ tableName, columnName }) => !EXPORTED_TABLES[tableName].omittedColumns?.includes(columnName),
  );

  assert.deepEqual(exportedColumns, []);
});

test("an output directory that holds a file is refused", async () => {
  const { venue } = await createVenueWithCharge(server);
  await writeFile(join(temporaryDirectory, "cards.jsonl"), "");

  await assert.rejects(exportVenue(server, venue.id, temporaryDirectory), /must be empty/);
});

describe("export-venue", () => {
  const outputDirectory = join(temporaryDirectory, "export");
  const readText = (fileName) => readFile(join(outputDirectory, fileName), "utf8");
  let otherFixture;

  before(async () => {
    const { venue, manager, card } = await createVenueWithCharge(server);
    otherFixture = await createVenueWithCharge(server);
    await requireSuccess(manager.post("/cards", { cards: buildNewCards(1000) }));
    await requireSuccess(manager.post(`/cards/${card.id}/balance-link`, {}));
    const options = ["--email", venue.email, "--output-directory", outputDirectory];
    await runAdminCommand(server.database, ["export-venue", ...options]);
  });

  async function readRecords(tableName) {
    const lines = (await readText(`${tableName}.jsonl`)).trimEnd().split("\n");
    return lines.map((line) => JSON.parse(line));
  }

  async function filterExportedValues(values) {
    const texts = await Promise.all((await readdir(outputDirectory)).map(readText));
    return values.filter((value) => texts.some((text) => text.includes(value)));
  }

  test("writes the venue's movements", async () => {
    assertRecords(sortBy(await readRecords("movements"), ["sequence"]), [
      { type: "topup", amount_minor: 10_000 },
      { type: "charge", amount_minor: 3500 },
    ]);
  });

  test("writes a table that exceeds one fetch", async () => {
    assert.equal((await readRecords("cards")).length, 1001);
  });

  test("writes no password hash, PIN hash or balance link token", async () => {
    const secrets = await listValues(`
      SELECT password_hash FROM accounts
      UNION SELECT pin_hash FROM staff
      UNION SELECT token FROM balance_links`);

    assert.deepEqual(await filterExportedValues(secrets), []);
  });

  test("writes nothing of another venue", async () => {
    const { venue, card, dayId } = otherFixture;

    assert.deepEqual(await filterExportedValues([venue.id, card.id, dayId]), []);
  });
});
