import assert from "node:assert/strict";
import { createRandom } from "../../dev/createRandom.js";
import * as cards from "./cardActions.js";
import * as cash from "./cashActions.js";
import { createDevice } from "./device.js";
import * as environment from "./environmentActions.js";
import { checkInvariants } from "./invariants.js";
import * as manager from "./managerActions.js";
import { createPhysicalCash } from "./model/createPhysicalCash.js";
import { createNetwork } from "./network.js";
import { readLedger } from "./readLedger.js";
import { runDevices } from "./runDevices.js";
import { createScreenRecord } from "./screenRecord.js";
import { runStaffAction } from "./staffActions.js";
import * as standEntries from "./standEntryActions.js";
import { stealCash, stealUndoneSplit } from "./theftActions.js";

export const STEP_COUNT = 200;

const MAX_STEP_DURATION_MS = 4000;
const STAND_KINDS = ["entrance", "entrance", "bar", "bar", "kitchen"];
// Few cards, so that devices often spend from the same one.
const ISSUED_UIDS = ["04000001", "04000002", "04000003", "04000004", "04000005"];
const SPARE_UIDS = ["04000006", "04000007", "04000008"];

// With `hasAccurateTime`, honest staff have correct clocks and no request stays in flight across a
// count, so each drawer must balance. Without it, only the cash of all days together must.
const SCENARIOS = [
  { name: "wrong clocks", hasAccurateTime: false, hasThief: false },
  { name: "honest staff", hasAccurateTime: true, hasThief: false },
  { name: "dishonest cashier", hasAccurateTime: true, hasThief: true },
];

/** Each is `[weight, action]`. An action takes the simulation and one of its devices. */
const ACTIONS = [
  [110, runStaffAction],
  [28, environment.fireSyncTimer],
  [24, environment.fireRequestTimeouts],
  [10, environment.deliverDelayedMessage],
  [14, environment.changeLinkState],
  [1, environment.startOutage],
  [2, environment.killApp],
  [5, environment.scheduleKill],
  [2, environment.cutPower],
  [5, environment.schedulePowerCut],
  [2, environment.scheduleFullDisk],
  [10, environment.freeDiskSpace],
  [3, environment.changeDeviceClock],
  [2, environment.skipHours],
  [3, cards.holdOrReactivateCard],
  [3, cards.replaceLostCard],
  [5, cards.returnAnyCard],
  [1, cards.answerTerms],
  [4, cards.grantPromo],
  [1, cards.revokePromo],
  [2, cards.deleteOrRegisterSpare],
  [1, cards.writeOffCards],
  [3, cards.showBalanceLink],
  [2, cash.addFloat],
  [2, cash.takeCashOut],
  [4, cash.endShift],
  [5, stealCash],
  [1, stealUndoneSplit],
  [1, standEntries.recordFeeOrCredit],
  [2, standEntries.recordPayoutTwice],
  [1, standEntries.voidStandEntry],
  [5, manager.reverseRecentMovement],
  [3, manager.correctMistypedTopups],
  [2, manager.closeOldestDay],
  [1, manager.disableOrEnableStaffMember],
  [1, manager.revokeDevice],
  [6, manager.rebindDevice],
];

function pickSettings(random) {
  return {
    // A night venue allows splits, and a short validity lets cards expire within a run.
    type: "night",
    validityDays: 1,
    maxBalanceMinor: 50_000,
    bankTransferAlias: "WINTER",
    tipsAllowed: true,
    defaultCommissionBasisPoints: 1250,
    offlineAllowanceMinor: random.getBoolean(0.7) ? 5000 : 0,
    cardDepositMinor: random.getBoolean(0.6) ? 1000 : 0,
    refundsAllowed: random.getBoolean(0.85),
  };
}

async function createSimulation(backend, seed, log) {
  const random = createRandom(seed);
  const settings = pickSettings(random);
  const { clock, server } = await backend.createVenue(seed, settings);
  const physicalCash = createPhysicalCash(clock);
  const simulation = {
    clock,
    server,
    random,
    log,
    settings,
    physicalCash,
    scenario: SCENARIOS[seed % SCENARIOS.length],
    network: createNetwork({ server, random, log }),
    screenRecord: createScreenRecord({ clock, log, physicalCash }),
    /** Unexpected errors from the work that devices do in the background. */
    errors: [],
    devices: [],
    uids: [...ISSUED_UIDS, ...SPARE_UIDS],
    /** The cards that guests tap most often. */
    issuedUids: new Set(ISSUED_UIDS),
    deletedUids: new Set(),
    /** The `{ id, uid }` of every row, returned or not, oldest first. */
    cardRows: [],
    /** An entrance that takes no payments and always has a connection. */
    cardDesk: await server.addStand({ name: "Card desk", kind: "entrance" }),
  };
  log(`${simulation.scenario.name}: ${JSON.stringify(settings)}`);
  for (const uid of simulation.uids) await cards.registerSpare(simulation, uid);
  for (const [index, kind] of STAND_KINDS.entries()) {
    const name = `${kind}${index}`;
    simulation.devices.push(createDevice(simulation, name, await server.addStand({ name, kind })));
  }
  return simulation;
}

async function runStep(simulation, runAction, device) {
  simulation.clock.advanceTime(simulation.random.getInteger(1, MAX_STEP_DURATION_MS));
  simulation.log(`${runAction.name} (${device.name})`);
  await runAction(simulation, device);
  await runDevices(simulation);
}

/** Syncs every device and tops up every issued card, before the first fault. */
async function initializeVenue(simulation) {
  const { devices, settings } = simulation;
  const [entrance] = devices;
  for (const device of devices) device.startApp();
  await runDevices(simulation);
  for (const cardUid of ISSUED_UIDS) {
    entrance.submitOperation({
      type: "topup",
      cardUid,
      amountMinor: 10_000,
      method: "cash",
      depositMinor: settings.cardDepositMinor,
      acceptedTermsLang: "ar",
    });
    await runDevices(simulation);
  }
  for (const device of devices) environment.fireSyncTimer(simulation, device);
  await runDevices(simulation);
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
  await manager.correctMistypedTopups(simulation);
  await runOnEveryDevice(environment.fireSyncTimer);
  for (const { name, app } of devices) {
    assert.ok(!app.client.getStatus().isOffline, `${name} is still offline after recovery`);
  }
}

/**
 * Runs one seed and resolves with `{ ledger, screens }`. Rejects with the replay command when
 * an invariant fails. `log(line)` receives the trace, which is the same for each run of a seed.
 * `areFlushesIgnored` models storage that never flushes, on which a run is expected to fail.
 */
export async function runSimulation(backend, seed, log = () => {}, { areFlushesIgnored } = {}) {
  try {
    const simulation = await createSimulation(backend, seed, log);
    const { random, devices } = simulation;
    await initializeVenue(simulation);
    if (areFlushesIgnored) for (const { disk } of devices) disk.ignoreFlushes();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await runStep(simulation, random.pickWeighted(ACTIONS), random.pickItem(devices));
    }
    await recoverDevices(simulation);
    const ledger = await readLedger(simulation);
    return { ledger, screens: checkInvariants(simulation, ledger) };
  } catch (error) {
    const replayCommand = `npm run simulate -- --backend ${backend.name} --seed ${seed}`;
    const message = `Seed ${seed} failed: ${error.message}\nReplay: ${replayCommand}`;
    throw new Error(message, { cause: error });
  }
}
