import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createVenueWithCard,
  getCsvRecords,
  setUpSharedServer,
} from "../../support/server/index.js";
import { getWorkbook, readSheet } from "../../support/server/workbook.js";

const server = await setUpSharedServer();
const { manager, entrance, card, dayId } = await createVenueWithCard(server);
const topup = await entrance.bookTopup(card, 100_000, { method: "terminal", slipRef: "7001" });
await manager.bookCompensation("topup_void", topup, { correctedAmountMinor: 10_000 });

test("the workbook lists a top-up's void under the top-up's slip", async () => {
  const { rows } = readSheet(await getWorkbook(server, manager), "Movements");

  const amounts = rows.filter((row) => row["Slip reference"] === "7001").map((row) => row.Amount);

  assert.deepEqual(amounts, [100, -100, 10]);
});

test("the day report lists a top-up's void under the top-up's slip", async () => {
  const records = await getCsvRecords(manager, `/days/${dayId}/report.csv`);

  const amounts = records.filter(({ slipRef }) => slipRef === "7001").map(({ amount }) => amount);

  assert.deepEqual(amounts, ["100.000", "-100.000", "10.000"]);
});
