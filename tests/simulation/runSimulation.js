import assert from "node:assert/strict";
import { createRandom } from "../../dev/createRandom.js";
import { createDevice } from "./device.js";
import * as environment from "./environmentActions.js";
import { checkInvariants } from "./invariants.js";
import * as manager from "./managerActions.js";
import { createNetwork } from "./network.js";
import { createScreenRecord } from "./screenRecord.js";
import { runStaffAction } from "./staffActions.js";

export const STEP_COUNT = 200;

const MAX_STEP_DURATION_MS = 4000;
const STAND_KINDS = ["entrance", "entrance", "bar", "bar", "kitchen"];
// Few cards, so that devices often spend from the same one.
const ISSUED_UIDS = ["04000001", "04000002", "04000003", "04000004", "04000005"];
const SPARE_UIDS = ["04000006", "04000007", "04000008"];

/** Each is `[weight, action]`. An action takes the simulation and one of its devices. */
const ACTIONS = [
  [90, runStaffAction],
  [28, environment.fireSyncTimer],
  [24, environment.fireRequestTimeouts],
  [10, environment.deliverDelayedMessage],
  [10, environment.changeLinkState],
  [2, environment.killApp],
  [5, environment.scheduleKill],
  [2, environment.cutPower],
  [5, environment.schedulePowerCut],
  [2, environment.scheduleFullDisk],
  [10, environment.freeDiskSpace],
  [3, environment.changeDeviceClock],
  [1, environment.skipHours],
  [2, manager.holdOrReactivateCard],
  [5, manager.reverseRecentMovement],
  [2, manager.replaceLostCard],
  [2, manager.closeOldestDay],
  [1, manager.disableOrEnableStaffMember],
  [1, manager.revokeDevice],
  [6, manager.rebindDevice],
];

async function createSimulation(backend, seed, log) {
  const { clock, server } = await backend.createVenue(seed);
  const random = createRandom(seed);
  const simulation = {
    clock,
    server,
    random,
    log,
    network: createNetwork({ server, random, log }),
    screenRecord: createScreenRecord({ clock, log }),
    /** Unexpected errors from the work that devices do in the background. */
    errors: [],
    devices: [],
    issuedCards: [],
    spareCards: [],
    replacementDevice: await server.addStand({ name: "Lost cards", kind: "entrance" }),
  };
  for (const uid of ISSUED_UIDS) simulation.issuedCards.push(await server.addCard({ uid }));
  for (const uid of SPARE_UIDS) {
    simulation.spareCards.push(await server.addCard({ uid, status: "spare" }));
  }
  for (const [index, kind] of STAND_KINDS.entries()) {
    const name = `${kind}${index}`;
    simulation.devices.push(createDevice(simulation, name, await server.addStand({ name, kind })));
  }
  return simulation;
}

/** Runs the devices until each is idle or waits, and restarts those that were killed. */
async function runDevices({ network, devices, errors }) {
  const listKilledDevices = () => devices.filter(({ app }) => app.isKilled);
  do {
    for (const device of listKilledDevices()) device.startApp();
    await network.runUntilIdle();
  } while (listKilledDevices().length > 0);
  if (errors.length > 0) throw errors[0];
}

async function runStep(simulation, runAction, device) {
  simulation.clock.advanceTime(simulation.random.getInteger(1, MAX_STEP_DURATION_MS));
  simulation.log(`${runAction.name} (${device.name})`);
  await runAction(simulation, device);
  await runDevices(simulation);
}

/** Syncs every device and tops up every card, before the first fault. */
async function initializeVenue(simulation) {
  const { devices, issuedCards } = simulation;
  const [entrance] = devices;
  for (const device of devices) device.startApp();
  await runDevices(simulation);
  for (const { uid } of issuedCards) {
    entrance.submitOperation({ type: "topup", cardUid: uid, amountMinor: 10_000, method: "cash" });
    await runDevices(simulation);
  }
  for (const device of devices) device.linkState = "lossy";
}

/** Ends every fault. The devices must then recover through their own timers. */
async function recoverDevices(simulation) {
  const { devices, network } = simulation;
  async function runOnEveryDevice(runAction) {
    for (const device of devices) await runStep(simulation, runAction, device);
  }

  for (const device of devices) {
    device.linkState = "reliable";
    device.disk.clearFaults();
  }
  await runOnEveryDevice(environment.fireRequestTimeouts);
  await runOnEveryDevice(environment.fireSyncTimer);
  await runOnEveryDevice(manager.rebindDevice);
  while (network.hasDelayedMessages()) await network.deliverDelayedMessage();
  await runOnEveryDevice(environment.fireSyncTimer);
  for (const { name, app } of devices) {
    assert.ok(!app.client.getStatus().isOffline, `${name} is still offline after recovery`);
  }
}

async function readLedger({ server, devices, issuedCards }) {
  const days = await server.listDays();
  const lookups = devices.flatMap(({ app }) => {
    app.client.markOffline();
    return issuedCards.map(({ uid }) => app.client.lookUpCard(uid));
  });
  return {
    cachedCards: (await Promise.all(lookups)).map(({ card }) => card),
    cards: await Promise.all(issuedCards.map((card) => server.getCard(card))),
    days: await Promise.all(days.map(({ id }) => server.getDay(id))),
    movements: await server.listMovements(),
    syncFailures: await server.listSyncFailures(),
  };
}

/**
 * Runs one seed and resolves with `{ ledger, submissions }`. Rejects with the replay command when
 * an invariant fails. `log(line)` receives the trace, which is the same for each run of a seed.
 * `areFlushesIgnored` models storage that never flushes, on which a run is expected to fail.
 */
export async function runSimulation(backend, seed, log = () => {}, { areFlushesIgnored } = {}) {
  try {
    const simulation = await createSimulation(backend, seed, log);
    const { random, devices, screenRecord } = simulation;
    await initializeVenue(simulation);
    if (areFlushesIgnored) for (const { disk } of devices) disk.ignoreFlushes();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await runStep(simulation, random.pickWeighted(ACTIONS), random.pickItem(devices));
    }
    await recoverDevices(simulation);
    const ledger = await readLedger(simulation);
    checkInvariants(screenRecord, ledger);
    return { ledger, submissions: screenRecord.listSubmissions() };
  } catch (error) {
    const replayCommand = `npm run simulate -- --backend ${backend.name} --seed ${seed}`;
    const message = `Seed ${seed} failed: ${error.message}\nReplay: ${replayCommand}`;
    throw new Error(message, { cause: error });
  }
}
