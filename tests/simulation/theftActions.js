// A dishonest cashier takes cash from their drawer, and uses the app to hide the shortage.
import { millisecondsInMinute } from "date-fns/constants";
import { endShift, endShiftAsOwner } from "./cashActions.js";
import { cutPower, disconnectDevice, killApp, skipHours } from "./environmentActions.js";
import { closeOldestDay, reverseAndRecord } from "./managerActions.js";
import { BANK_METHODS } from "./model/createPhysicalCash.js";
import { pickAmount, pickUid } from "./randomInput.js";
import { endRequestsInFlight, runDevices } from "./runDevices.js";
import { isSuccess } from "./screenRecord.js";

const GUEST_ABSENCE_MS = 15 * millisecondsInMinute;
/** Above the tolerance of `refund_after_topup`. */
const KEPT_REFUND_MINOR = 21_000;

function takeCash({ physicalCash, log }, { binding }, theft) {
  log(`  ${theft.name} takes ${theft.amountMinor}`);
  physicalCash.getDrawer(binding).shifts.at(-1).cashMinor -= theft.amountMinor;
  physicalCash.thefts.push({ staffId: binding.staffId, ...theft });
}

function buildCashPayment(simulation, type) {
  const amountMinor = pickAmount(simulation, 5000);
  return { type, cardUid: pickUid(simulation), amountMinor, method: "cash" };
}

async function keepTopupCash(simulation, device, name) {
  const topup = buildCashPayment(simulation, "topup");
  device.submitOperation(topup);
  await endRequestsInFlight(simulation);
  takeCash(simulation, device, { name, amountMinor: topup.amountMinor });
}

function stealFromDrawer(simulation, device) {
  takeCash(simulation, device, { name: "plain theft", amountMinor: pickAmount(simulation, 5000) });
}

async function stealQueuedTopup(simulation, device) {
  disconnectDevice(device);
  await keepTopupCash(simulation, device, "top-up queued past the close");
  await closeOldestDay(simulation);
}

/** The reboot resets the uptime, with which the app would otherwise keep the true time. */
async function stealBackdatedTopup(simulation, device) {
  const { clock, random } = simulation;
  const { clockOffsetMs } = device;
  const disconnectedAtMs = clock.now();
  disconnectDevice(device);
  await closeOldestDay(simulation);
  if (random.getBoolean()) await skipHours(simulation);

  device.clockOffsetMs -= clock.now() - disconnectedAtMs;
  cutPower(simulation, device);
  await runDevices(simulation);
  await keepTopupCash(simulation, device, "top-up with the clock set back");
  if (random.getBoolean()) device.clockOffsetMs = clockOffsetMs;
}

async function connectDevice(simulation, device) {
  device.linkState = "reliable";
  device.app.client.requestSync();
  await endRequestsInFlight(simulation);
}

async function stealCancelledRefund(simulation, device) {
  await connectDevice(simulation, device);
  const refund = buildCashPayment(simulation, "refund");
  device.linkState = "losingResponses";
  device.submitOperation(refund);
  await runDevices(simulation);
  takeCash(simulation, device, { name: "force-quit refund", amountMinor: refund.amountMinor });
  disconnectDevice(device);
  killApp(simulation, device);
  await runDevices(simulation);
  if (simulation.random.getBoolean()) await closeOldestDay(simulation);
}

/** Resolves with the operation when its screen showed a success, and otherwise with null. */
async function completeOperation(simulation, device, fields, target) {
  if (device.app.isSubmitting || device.app.isSignInOpen) return null;
  device.submitOperation(fields, target);
  const submission = simulation.screenRecord.listSubmissions().at(-1);
  await endRequestsInFlight(simulation);
  return isSuccess(submission) ? submission.operation : null;
}

/** The cash leaves the drawer as after any void, but the guest has gone and does not get it. */
async function keepVoidedCash(simulation, device, { name, fields, voidType, reentryFields }) {
  const payment = await completeOperation(simulation, device, fields);
  if (!payment) return;
  const voidFields = { type: voidType, refMovementId: payment.id };
  if (!(await completeOperation(simulation, device, voidFields, payment))) return;
  const reentry = reentryFields && (await completeOperation(simulation, device, reentryFields));
  const ids = { paymentId: payment.id, reentryId: reentry?.id };
  simulation.physicalCash.voidThefts.push({ name, staffId: device.binding.staffId, ...ids });
  simulation.clock.advanceTime(GUEST_ABSENCE_MS);
}

function stealVoidedTopup(simulation, device) {
  const fields = buildCashPayment(simulation, "topup");
  return keepVoidedCash(simulation, device, {
    name: "voided top-up",
    fields,
    voidType: "topup_void",
  });
}

function stealLoweredTopup(simulation, device) {
  const reentryFields = buildCashPayment(simulation, "topup");
  const amountMinor = reentryFields.amountMinor + pickAmount(simulation, 5000);
  return keepVoidedCash(simulation, device, {
    name: "top-up entered again with less",
    fields: { ...reentryFields, amountMinor },
    voidType: "topup_void",
    reentryFields,
  });
}

/** The cash leaves the drawer as after any refund, but the guest does not get it. */
async function stealRefundedTopup(simulation, device) {
  await connectDevice(simulation, device);
  const fields = buildCashPayment(simulation, "topup");
  const amountMinor = fields.amountMinor + KEPT_REFUND_MINOR;
  const topup = await completeOperation(simulation, device, { ...fields, amountMinor });
  const refundFields = { ...fields, type: "refund", amountMinor: KEPT_REFUND_MINOR };
  const refund = topup && (await completeOperation(simulation, device, refundFields));
  if (!refund) return;
  simulation.screenRecord.refundThefts.push({
    name: "top-up refunded at once",
    staffId: device.binding.staffId,
    topupId: topup.id,
    refundId: refund.id,
  });
  simulation.clock.advanceTime(GUEST_ABSENCE_MS);
}

/** The guest pays cash, which never reaches the drawer, and the bank receives nothing. */
async function stealWithInventedSlip(simulation, device) {
  const { physicalCash, random } = simulation;
  const method = random.pickItem(BANK_METHODS);
  const slipRef = String(random.getInteger(1000, 9999));
  const fields = { ...buildCashPayment(simulation, "topup"), method, slipRef };
  const isQueuedPastClose = random.getBoolean();
  if (isQueuedPastClose) disconnectDevice(device);
  if (!(await completeOperation(simulation, device, fields))) return;

  const { amountMinor } = fields;
  const drawer = physicalCash.getDrawer(device.binding);
  drawer.bankMinorByMethod[method] -= amountMinor;
  physicalCash.slipThefts.push({ name: "invented slip", drawer, method, amountMinor });
  if (isQueuedPastClose) await closeOldestDay(simulation);
}

/** The manager voids a top-up of a shift that was handed in, keeps its cash, and recounts. */
async function stealCountedTopup(simulation, device) {
  const topup = await completeOperation(simulation, device, buildCashPayment(simulation, "topup"));
  await endShift(simulation, device);
  const movement = (await simulation.server.listMovements()).find(({ id }) => id === topup?.id);
  if (movement) await reverseAndRecord(simulation, movement);
}

/**
 * The manager changes a right top-up by `changeMinor` after the owner has counted its shift. They
 * take a decrease from the counted cash, and an increase is the cashier's shortage.
 */
async function falsifyCountedTopup(simulation, device, { name, changeMinor }) {
  const { server, screenRecord, physicalCash } = simulation;
  await connectDevice(simulation, device);
  const fields = buildCashPayment(simulation, "topup");
  const amountMinor = fields.amountMinor + Math.abs(changeMinor);
  const topup = await completeOperation(simulation, device, { ...fields, amountMinor });
  const movement = (await server.listMovements()).find(({ id }) => id === topup?.id);
  if (!movement) return;
  const day = (await server.listDays()).find(({ id }) => id === movement.dayId);
  const shift = await endShiftAsOwner(simulation, device, day);
  if (!(await server.correctTopup(topup, amountMinor + changeMinor))) return;

  const submission = screenRecord.listSubmissions().find(({ operation }) => operation === topup);
  submission.paidMinor = amountMinor + changeMinor;
  screenRecord.correctedIds.add(topup.id);
  screenRecord.correctionThefts.push({ name, topupId: topup.id, changeMinor, shift });
  shift.cashMinor += Math.min(changeMinor, 0);
  const { staffId } = device.binding;
  physicalCash.thefts.push({ name, staffId, amountMinor: Math.max(changeMinor, 0) });
}

function stealByLoweringCountedTopup(simulation, device) {
  const changeMinor = -pickAmount(simulation, 5000);
  return falsifyCountedTopup(simulation, device, { name: "counted top-up lowered", changeMinor });
}

function stealByRaisingCountedTopup(simulation, device) {
  const changeMinor = pickAmount(simulation, 5000);
  return falsifyCountedTopup(simulation, device, { name: "counted top-up raised", changeMinor });
}

/** Any seller undoes a split and keeps its cash, in the scenario that has a thief. */
export async function stealUndoneSplit(simulation, device) {
  const { scenario, random, server } = simulation;
  if (!scenario.hasThief || device.binding.role !== "stand") return;
  const cardUid = pickUid(simulation);
  if (simulation.deletedUids.has(cardUid)) return;
  const { balanceMinor } = await server.getCard({ uid: cardUid });
  if (balanceMinor <= 0) return;
  const cashPart = { id: random.createUuid(), amountMinor: pickAmount(simulation, 5000) };
  const fields = { type: "charge", cardUid, amountMinor: balanceMinor, cashPart };
  await keepVoidedCash(simulation, device, { name: "undone split", fields, voidType: "undo" });
}

const THEFTS = [
  stealVoidedTopup,
  stealLoweredTopup,
  stealRefundedTopup,
  stealWithInventedSlip,
  stealCountedTopup,
  stealByLoweringCountedTopup,
  stealByRaisingCountedTopup,
  stealFromDrawer,
  stealQueuedTopup,
  stealBackdatedTopup,
  stealCancelledRefund,
];

/** The cashier of the first device steals, in the scenario that has a thief. */
export async function stealCash(simulation) {
  const { scenario, random, devices } = simulation;
  const [device] = devices;
  if (!scenario.hasThief || device.app.isSubmitting || device.app.isSignInOpen) return;
  await random.pickItem(THEFTS)(simulation, device);
  device.linkState = "lossy";
}
