import { createWriteStream } from "node:fs";
import { mkdir, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { difference } from "es-toolkit";
import pg from "pg";
import { executeStatement, readSnapshot } from "../database/query.js";
import { EXPORTED_TABLES } from "./exportTables.js";

const ROWS_PER_FETCH = 1000;
// The files hold card UIDs, so only their owner may read them.
const FILE_OPTIONS = { mode: 0o600 };

async function* generateJsonLines(client, venueId, tableName) {
  const { condition, omittedColumns = [] } = EXPORTED_TABLES[tableName];
  const { fields } = await executeStatement(client, `SELECT * FROM ${tableName} LIMIT 0`);
  const columnNames = fields.map(({ name }) => name);
  const columnsSql = difference(columnNames, omittedColumns).map(pg.escapeIdentifier).join(", ");
  await executeStatement(
    client,
    `DECLARE export_cursor NO SCROLL CURSOR FOR
     SELECT row_to_json(exported_row)::text
     FROM (SELECT ${columnsSql} FROM ${tableName} WHERE ${condition}) AS exported_row`,
    [venueId],
  );
  let rows;
  do {
    ({ rows } = await executeStatement(client, `FETCH ${ROWS_PER_FETCH} FROM export_cursor`));
    yield rows.map(([json]) => `${json}\n`).join("");
  } while (rows.length === ROWS_PER_FETCH);
  await executeStatement(client, "CLOSE export_cursor");
}

/**
 * Writes one JSON Lines file for each table, from one snapshot. manifest.json is written last, so
 * an export without it is incomplete.
 */
export async function exportVenue({ pool, clock }, venueId, outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  if ((await readdir(outputDirectory)).length > 0) {
    throw new Error(`The output directory ${outputDirectory} must be empty`);
  }
  const tableNames = Object.keys(EXPORTED_TABLES);
  const manifest = { venueId, exportedAt: new Date(clock.now()).toISOString(), tableNames };
  await readSnapshot(pool, async (client) => {
    for (const tableName of tableNames) {
      await pipeline(
        generateJsonLines(client, venueId, tableName),
        createWriteStream(join(outputDirectory, `${tableName}.jsonl`), FILE_OPTIONS),
      );
    }
  });
  await writeFile(join(outputDirectory, "manifest.json"), JSON.stringify(manifest), FILE_OPTIONS);
}
