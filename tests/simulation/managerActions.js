// These actions need a connection, so they reach the server directly.
import assert from "node:assert/strict";
import {
  countCashOnHand,
  endAllShifts,
  handBackCash,
  listBankReports,
  runCount,
} from "./cashActions.js";
import { isSuccess } from "./screenRecord.js";

export async function reverseAndRecord(simulation, movement) {
  const { server, screenRecord } = simulation;
  if (!(await server.reverseMovement(movement))) return;
  screenRecord.reversedIds.add(movement.id);
  await handBackCash(simulation, movement);
}

function listMistypedTopups({ screenRecord }) {
  return screenRecord.listSubmissions().filter(({ paidMinor }) => paidMinor !== undefined);
}

/** Corrects each mistyped top-up that has reached the server and that its cashier has not voided. */
export async function correctMistypedTopups(simulation) {
  const { server, screenRecord, physicalCash } = simulation;
  const { correctedIds } = screenRecord;
  for (const { device, operation, paidMinor } of listMistypedTopups(simulation).filter(isSuccess)) {
    const { id } = operation;
    if (correctedIds.has(id) || physicalCash.isHandedBack(id) || device.app.isSubmitting) continue;
    if (!(await server.listMovements()).some((movement) => movement.id === id)) continue;
    assert.ok(await server.correctTopup(operation, paidMinor), `Correcting ${id} was refused`);
    correctedIds.add(id);
  }
}

/** Reverses a recent movement, whose undo or cancel may still be in a device's queue. */
export async function reverseRecentMovement(simulation) {
  const movements = await simulation.server.listMovements();
  const mistypedIds = listMistypedTopups(simulation).map(({ operation }) => operation.id);
  const candidates = movements
    .filter(({ type }) => type === "charge" || type === "topup")
    .filter(({ id, correctedMovementId }) => !mistypedIds.includes(correctedMovementId ?? id));
  const movement = simulation.random.pickItem(candidates.slice(-4));
  await reverseAndRecord(simulation, movement);
}

async function decideReviews(simulation, day) {
  const { server, random, screenRecord } = simulation;
  for (const movement of await server.listMovements()) {
    if (movement.dayId !== day.id || movement.review !== "pending") continue;
    if (movement.type === "charge" && random.getBoolean()) {
      await reverseAndRecord(simulation, movement);
    } else {
      await server.acceptMovement(movement);
      screenRecord.recordCardEvent("acceptReview", { movementId: movement.id });
    }
  }
}

/** Decides the day's pending reviews, counts its cash, and closes it with the override. */
export async function closeOldestDay(simulation) {
  const { server, random, screenRecord, physicalCash } = simulation;
  const day = (await server.listDays()).find(({ status }) => status === "open");
  if (!day) return;
  await runCount(simulation, async () => {
    await correctMistypedTopups(simulation);
    await decideReviews(simulation, day);
    if (random.getBoolean()) await endAllShifts(simulation, day);
    const countedMinor = await countCashOnHand(simulation, day);
    await server.closeDay(day.id, countedMinor, await listBankReports(simulation, day));
    physicalCash.getOpenCashDay(day.date).closedDayId = day.id;
    screenRecord.closedDays.push(await server.getDay(day.id));
  });
}

export async function disableOrEnableStaffMember({ server, random }, { binding }) {
  await server.setStaffActive(binding.staffId, random.getBoolean(0.7));
}

export async function revokeDevice({ server }, { binding }) {
  await server.revokeDevice(binding);
}

/** Signs in again on a device that a 401 response signed out. */
export async function rebindDevice({ server }, { binding, app }) {
  if (!app.isSignInOpen) return;
  binding.token = await server.rebindDevice(binding);
  app.isSignInOpen = false;
  app.client.startSync();
}
