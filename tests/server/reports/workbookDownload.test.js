import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { MAX_WORKBOOK_MOVEMENT_COUNT } from "@naqra/domain/workbook";
import { readSnapshot } from "@naqra/server/database/query";
import { createWorkbook } from "@naqra/server/modules/reports/service";
import { writeWorkbook } from "@naqra/server/modules/reports/writeWorkbook";
import { uniq } from "es-toolkit";
import {
  assertError,
  copyMovement,
  createVenueWithCharge,
  setUpSharedServer,
  waitUntil,
} from "../../support/server/index.js";
import { JANUARY } from "../../support/server/settlementActions.js";
import { getWorkbook, parseWorkbook, readSheet } from "../../support/server/workbook.js";

const server = await setUpSharedServer();

function writeTextRows(rowBatches) {
  const columns = [{ key: "text", header: "Text", format: "text" }];
  const sheets = [{ name: "Rows", note: "", columns, rowBatches, totals: [] }];
  return writeWorkbook({ sheets, currency: "JOD", title: "", subtitle: "" });
}

function startEndlessWorkbook() {
  const source = { batchCount: 0, isClosed: false };
  function* generateBatches() {
    try {
      for (;;) {
        source.batchCount += 1;
        yield [{ text: randomBytes(10_000).toString("hex") }];
      }
    } finally {
      source.isClosed = true;
    }
  }
  return { source, stream: writeTextRows(generateBatches()) };
}

test("a range beyond the movement limit is refused", async () => {
  const { manager, dayId } = await createVenueWithCharge(server);
  await server.pool.query(
    "UPDATE day_totals SET movement_count = $2 WHERE day_id = $1 AND type = 'charge'",
    [dayId, MAX_WORKBOOK_MOVEMENT_COUNT],
  );

  assertError(await manager.get(`/report.xlsx?${JANUARY}`), 400, "report_too_large");
});

test("each of 1,002 movements is listed once", async () => {
  const { manager, charge } = await createVenueWithCharge(server);
  await copyMovement(server.pool, charge, {}, 1000);

  const { rows } = readSheet(await getWorkbook(server, manager), "Movements");

  assert.equal(rows.length, 1002);
  assert.equal(uniq(rows.map((row) => row["Movement ID"])).length, 1002);
});

test("charges booked during the download are on no sheet", async () => {
  const { venue, stand, card } = await createVenueWithCharge(server);
  const reportLimiter = {
    limitReport: (venueId, callback) => callback(),
    async readReport(venueId, callback) {
      const result = await readSnapshot(server.pool, callback);
      await stand.bookCharge(card, 100);
      return result;
    },
  };
  const query = { from: "2027-01-01", to: "2027-01-31", lang: "en" };

  const { stream } = await createWorkbook(
    { ...server, reportLimiter },
    { venueId: venue.id },
    query,
  );
  const workbook = await parseWorkbook(await buffer(stream));

  assert.equal(readSheet(workbook, "Reconciliation").rows.at(-1).Amount, 6.5);
  assert.equal(readSheet(workbook, "Movements").totals.at(-1)["Change in card balances"], 6.5);
});

test("a workbook that is not read stops reading rows", async (context) => {
  const { source, stream } = startEndlessWorkbook();
  context.after(() => stream.destroy());
  await waitUntil(() => stream.writableNeedDrain && stream.readableLength > 0);
  const { batchCount } = source;

  for (let turn = 0; turn < 50; turn += 1) await yieldToEventLoop();

  assert.equal(source.batchCount, batchCount);
});

test("an abandoned workbook closes its row source", async () => {
  const { source, stream } = startEndlessWorkbook();
  await waitUntil(() => stream.writableNeedDrain);

  stream.destroy();

  await waitUntil(() => source.isClosed);
});

test("a failing row source fails the stream instead of ending it", async () => {
  function* generateBatches() {
    yield [{ text: "First row" }];
    throw new Error("Connection lost");
  }

  await assert.rejects(buffer(writeTextRows(generateBatches())), /Connection lost/);
});
