import { millisecondsInHour } from "date-fns/constants";
import { LINK_STATES } from "./network.js";
import { endRequestsInFlight } from "./runDevices.js";

// More than the number of writes, flushes, renames and deletions of one submission.
const MAX_STORAGE_STEP_COUNT = 24;

export function fireSyncTimer(simulation, { app }) {
  app.syncTimers.firePendingTimers();
}

export function fireRequestTimeouts(simulation, { app }) {
  app.requestTimers.firePendingTimers();
}

export async function deliverDelayedMessage({ network }) {
  if (network.hasDelayedMessages()) await network.deliverDelayedMessage();
}

export function changeLinkState({ random }, device) {
  device.linkState = random.getBoolean() ? "lossy" : random.pickItem(LINK_STATES);
  const isReportedByNetInfo = random.getBoolean();
  if (!isReportedByNetInfo) return;
  if (device.linkState === "disconnected") device.app.client.markOffline();
  else device.app.client.requestSync();
}

export function disconnectDevice(device) {
  device.linkState = "disconnected";
  device.app.client.markOffline();
}

export function startOutage({ devices }) {
  for (const device of devices) disconnectDevice(device);
}

export function killApp(simulation, device) {
  simulation.log(`  ${device.name} is killed`);
  device.app.isKilled = true;
}

export function scheduleKill(simulation, device) {
  const stepCount = simulation.random.getInteger(1, MAX_STORAGE_STEP_COUNT);
  device.disk.scheduleFault(stepCount, () => killApp(simulation, device));
}

/** Each unflushed change is lost or kept independently of the others. */
export function cutPower({ random, log, clock }, device) {
  log(`  ${device.name} loses power`);
  device.app.isKilled = true;
  device.bootTimeMs = clock.now();
  device.disk.cutPower({
    isChangeLost: () => random.getBoolean(),
    getKeptLength: (length) => random.pickItem([0, Math.floor(length / 2), length]),
  });
}

export function schedulePowerCut(simulation, device) {
  const stepCount = simulation.random.getInteger(1, MAX_STORAGE_STEP_COUNT);
  device.disk.scheduleFault(stepCount, () => cutPower(simulation, device));
}

export function scheduleFullDisk({ random }, { disk }) {
  disk.scheduleFault(random.getInteger(1, MAX_STORAGE_STEP_COUNT), () => disk.setDiskFull(true));
}

export function freeDiskSpace(simulation, { disk }) {
  disk.setDiskFull(false);
}

export function changeDeviceClock({ random, clock, scenario }, device) {
  if (scenario.hasAccurateTime) return;
  const offsetTo1970Ms = -clock.now();
  const offsetsMs = [0, millisecondsInHour, -millisecondsInHour, offsetTo1970Ms];
  device.clockOffsetMs = random.pickItem(offsetsMs);
}

/** Crosses business dates and lets cards expire. */
export async function skipHours(simulation) {
  const { random, clock, scenario } = simulation;
  if (scenario.hasAccurateTime) await endRequestsInFlight(simulation);
  clock.advanceTime(random.getInteger(1, 24) * millisecondsInHour);
}
