// A dishonest cashier takes cash from their drawer, and uses the app to hide the shortage.
import { millisecondsInMinute } from "date-fns/constants";
import { cutPower, disconnectDevice, killApp, skipHours } from "./environmentActions.js";
import { closeOldestDay } from "./managerActions.js";
import { pickAmount, pickUid } from "./randomInput.js";
import { endRequestsInFlight, runDevices } from "./runDevices.js";
import { isSuccess } from "./screenRecord.js";

const GUEST_ABSENCE_MS = 15 * millisecondsInMinute;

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

async function stealCancelledRefund(simulation, device) {
  device.linkState = "reliable";
  device.app.client.requestSync();
  await endRequestsInFlight(simulation);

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
async function keepVoidedCash(simulation, device, { name, fields, voidType }) {
  const payment = await completeOperation(simulation, device, fields);
  if (!payment) return;
  const voidFields = { type: voidType, refMovementId: payment.id };
  if (!(await completeOperation(simulation, device, voidFields, payment))) return;
  const { staffId } = device.binding;
  simulation.physicalCash.voidThefts.push({ name, staffId, paymentId: payment.id });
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
