import assert from "node:assert/strict";
import { createRandom } from "../../../dev/createRandom.js";
import { createDisk } from "../disk.js";
import { connectOfflineClient, createNodeCrypto } from "../support/connectOfflineClient.js";
import { createHttpClientFactory } from "../support/httpTransport.js";
import { createManualTimers } from "../support/manualTimers.js";

/** About the number of writes, flushes and renames in one online submission. */
const SUBMISSION_STORAGE_STEP_COUNT = 18;

/** One staff member's device, which runs the app's offline client against `server`. */
export function createDevice({ server, seed, errors }, name, binding) {
  const random = createRandom(`${seed}:${name}`);
  const disk = createDisk();
  let appProcess = null;
  let bootTimeMs = server.clock.now();
  const device = {
    name,
    binding,
    client: null,
    /** `connected`, `disconnected`, or `disconnecting`: one more request arrives, unanswered. */
    linkState: "connected",
    onDisconnect: null,
    clockOffsetMs: 0,
    /** The power fails during the next submission. */
    isPowerCutDue: false,
    startApp,
    killApp,
    cutPower,
    createOperation: (fields) =>
      device.client.createOperation({ ...fields, staffId: binding.staffId }),
    submitOperation,
    submitCardChange,
  };

  async function sendRequest(request) {
    const { linkState } = device;
    if (linkState === "disconnected") return null;
    const { statusCode: status, body: text } = await server.app.inject(request);
    if (status >= 500) errors.push(new Error(`${request.url} failed: ${text}`));
    if (linkState === "connected") return { status, text };
    device.linkState = "disconnected";
    device.onDisconnect?.();
    return null;
  }

  /** Resolves after the first sync attempt. */
  function startApp() {
    const newProcess = { isKilled: false };
    appProcess = newProcess;
    device.client = connectOfflineClient({
      binding,
      requestTimers: createManualTimers(),
      syncTimers: createManualTimers(),
      adapters: {
        fileStorage: disk.openFileStorage(newProcess),
        clock: { now: () => server.clock.now() + device.clockOffsetMs },
        uptimeClock: { now: () => server.clock.now() - bootTimeMs },
        crypto: createNodeCrypto(random.createUuid),
        createHttpClient: createHttpClientFactory(async (request) =>
          newProcess.isKilled ? null : sendRequest(request),
        ),
        crashReporter: { captureException: (error) => errors.push(error) },
      },
    });
    return device.client.startSync();
  }

  function killApp() {
    appProcess.isKilled = true;
  }

  function cutPower() {
    killApp();
    disk.clearFaults();
    disk.cutPower();
    device.isPowerCutDue = false;
    bootTimeMs = server.clock.now();
  }

  /** Resolves with the result that the restarted app shows, or null if staff must start again. */
  async function submitDuringPowerCut(operation, target, options) {
    disk.scheduleFault(random.getInteger(1, SUBMISSION_STORAGE_STEP_COUNT), cutPower);
    await device.client.submitOperation(operation, target, options);
    if (device.isPowerCutDue) cutPower();
    await startApp();
    const result = device.client.getPendingResult();
    const isDecided = result?.operation.id === operation.id && result.errorCode !== "interrupted";
    return isDecided ? result : null;
  }

  /** Resolves with the result that the screen shows. */
  async function submitOperation(fields, target = null, options = {}) {
    const operation = device.createOperation(fields);
    const submit = device.isPowerCutDue ? submitDuringPowerCut : device.client.submitOperation;
    const result = await submit(operation, target, options);
    if (!result) return submitOperation(fields, target, options);
    device.client.dismissResult(operation.id);
    return result;
  }

  /** Replaces a card, or returns it after `refund`. Resolves with the new card. */
  async function submitCardChange(change, refund = null) {
    const { cardChanges, dismissResult } = device.client;
    const id = refund?.id ?? random.createUuid();
    const { refundResult, outcome } = await cardChanges.submitChange({ ...change, id }, refund);
    const { errorCode } = outcome ?? refundResult;
    assert.equal(errorCode, null, `The ${change.type} of ${change.card.label} got ${errorCode}`);
    dismissResult(id);
    cardChanges.dismissChange(id);
    return outcome.card;
  }

  return device;
}
