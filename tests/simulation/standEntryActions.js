// The manager pays stands. A request is repeated when its response is lost.
import assert from "node:assert/strict";
import { OFFICE } from "./model/createPhysicalCash.js";
import { pickAmount } from "./randomInput.js";

function pickStand({ random, devices }) {
  return random.pickItem(devices.filter(({ binding }) => binding.role === "stand")).binding;
}

function addOfficeCash({ physicalCash }, amountMinor) {
  physicalCash.getDrawer(OFFICE).shifts.at(-1).cashMinor += amountMinor;
}

async function recordEntry({ server, random, screenRecord }, stand, fields) {
  const entry = { id: random.createUuid(), ...fields };
  assert.ok(await server.recordStandEntry(stand, entry), `Entry ${entry.id} was refused`);
  if (random.getBoolean()) {
    assert.ok(await server.recordStandEntry(stand, entry), `The retry of ${entry.id} was refused`);
  }
  screenRecord.standEntries.push({ ...entry, standId: stand.standId, isVoided: false });
}

export function recordFeeOrCredit(simulation) {
  return recordEntry(simulation, pickStand(simulation), {
    type: simulation.random.pickItem(["fee", "credit"]),
    amountMinor: pickAmount(simulation, 5000),
    reason: "Rent",
  });
}

/** Two managers open Record payment together, and both save. */
export async function recordPayoutTwice(simulation) {
  const { server, random } = simulation;
  const stand = pickStand(simulation);
  const payout = {
    type: "payout",
    method: "cash",
    amountMinor: pickAmount(simulation, 10_000),
    expectedOwedMinor: await server.getStandOwedMinor(stand),
    isFromDayCash: random.getBoolean(),
  };
  simulation.log(`  pays ${payout.amountMinor} of ${payout.expectedOwedMinor}`);
  await recordEntry(simulation, stand, payout);
  if (payout.isFromDayCash) addOfficeCash(simulation, -payout.amountMinor);

  const id = random.createUuid();
  const isRecorded = await server.recordStandEntry(stand, { id, ...payout });
  assert.ok(!isRecorded, `Payout ${id} was recorded with an outdated expectedOwedMinor`);
}

/** The entry may be voided already. */
export async function voidStandEntry(simulation) {
  const entry = simulation.random.pickItem(simulation.screenRecord.standEntries);
  if (!entry) return;
  await simulation.server.voidStandEntry(entry);
  if (entry.isFromDayCash && !entry.isVoided) addOfficeCash(simulation, entry.amountMinor);
  entry.isVoided = true;
}
