import assert from "node:assert/strict";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import { pick, range } from "es-toolkit";
import { startTestServer } from "../../support/server/testServer.js";
import { createMarket } from "./createMarket.js";
import { planDishonestActs } from "./dishonestActs.js";
import { closeDay, payStand, writeOffCards } from "./managerActions.js";
import { VENUE_SETTINGS } from "./parameters.js";
import { runDay, startDay } from "./runDay.js";
import { downloadWorkbook } from "./workbookFile.js";

const HONEST_PLAN = { acts: [], hooksByDayNumber: {} };

/** On the day after the last card expires, pays the stands and writes off what is left. */
async function settleEvent(market) {
  startDay(market, market.size.dayCount + VENUE_SETTINGS.validityDays + 1);
  for (const stand of market.stands) await payStand(market, stand);
  await writeOffCards(market);
  await closeDay(market);
}

/** Runs a market on a temporary database, and resolves with the `outcome` that checks.js takes. */
export async function runEvent({ seed, size, hasDishonestActs = false, onDayClosed = () => {} }) {
  const server = await startTestServer();
  try {
    const market = await createMarket(server, { seed, size });
    const { acts, hooksByDayNumber } = hasDishonestActs ? planDishonestActs(market) : HONEST_PLAN;
    for (const dayNumber of range(1, size.dayCount + 1)) {
      await runDay(market, dayNumber, hooksByDayNumber[dayNumber]);
      onDayClosed(dayNumber);
    }
    await settleEvent(market);
    assert.deepEqual(market.errors, []);
    return {
      ...pick(market, ["model", "alerts", "caseNames", "guestNumbersByOperationId"]),
      acts,
      sheets: await downloadWorkbook(market),
      ledgerProblems: await verifyLedger(server.pool),
    };
  } finally {
    await server.close();
  }
}
