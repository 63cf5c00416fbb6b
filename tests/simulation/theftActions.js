// A dishonest cashier takes cash from their drawer, and uses the app to hide the shortage.
import { cutPower, disconnectDevice, killApp, skipHours } from "./environmentActions.js";
import { closeOldestDay } from "./managerActions.js";
import { pickAmount, pickUid } from "./randomInput.js";
import { endRequestsInFlight, runDevices } from "./runDevices.js";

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

const THEFTS = [stealFromDrawer, stealQueuedTopup, stealBackdatedTopup, stealCancelledRefund];

/** The cashier of the first device steals, in the scenario that has a thief. */
export async function stealCash(simulation) {
  const { scenario, random, devices } = simulation;
  const [device] = devices;
  if (!scenario.hasThief || device.app.isSubmitting || device.app.isSignInOpen) return;
  await random.pickItem(THEFTS)(simulation, device);
  device.linkState = "lossy";
}
