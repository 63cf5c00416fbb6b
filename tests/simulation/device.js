import assert from "node:assert/strict";
import { createDisk } from "./disk.js";
import { connectOfflineClient, createNodeCrypto } from "./support/connectOfflineClient.js";
import { createHttpClientFactory } from "./support/httpTransport.js";
import { createManualTimers } from "./support/manualTimers.js";

const LOOKUP_ERROR_CODES = ["invalid_token", "unknown_card", "card_not_cached"];

/**
 * A stand or entrance device that runs the app's offline client. JavaScript cannot stop a running
 * function, so a killed app process continues without any effect on disk, network or screen.
 */
export function createDevice({ clock, network, random, screenRecord, errors }, name, binding) {
  const device = {
    name,
    binding,
    disk: createDisk(),
    linkState: "reliable",
    clockOffsetMs: 0,
    bootTimeMs: clock.now(),
    /** The running app process. */
    app: null,
    /** The last charge or top-up that the screen displayed as successful. */
    undoTarget: null,
    startApp,
    lookUpCard,
    submitOperation,
    dismissResult,
  };
  const dismissedIds = new Set();

  function createAdapters(app) {
    return {
      fileStorage: device.disk.openFileStorage(app),
      clock: { now: () => clock.now() + device.clockOffsetMs },
      uptimeClock: { now: () => clock.now() - device.bootTimeMs },
      crypto: createNodeCrypto(random.createUuid),
      createHttpClient: createHttpClientFactory(async (request) =>
        app.isKilled ? null : network.sendRequest(request, device.linkState),
      ),
      crashReporter: {
        captureException(error) {
          if (!error.cause?.message.startsWith("No space left")) errors.push(error);
        },
      },
    };
  }

  function displayResult(app, result) {
    if (app.isKilled) return;
    const { id } = result.operation;
    assert.ok(!dismissedIds.has(id), `Operation ${id} was displayed after its dismissal`);
    screenRecord.recordResult(result);
    const isUndoable = !result.errorCode && ["charge", "topup"].includes(result.operation.type);
    device.undoTarget = isUndoable ? result.operation : null;
  }

  /** On a full disk, a result whose record holds the only copy of a queue entry stays pending. */
  function dismissResult({ operation }) {
    const { app } = device;
    app.client.dismissResult(operation.id);
    if (!app.isKilled && !app.client.getPendingResult()) dismissedIds.add(operation.id);
  }

  function startApp() {
    const app = {
      isKilled: false,
      isSubmitting: false,
      isSignInOpen: false,
      requestTimers: createManualTimers(),
      syncTimers: createManualTimers(),
    };
    device.app = app;
    app.client = connectOfflineClient({
      adapters: createAdapters(app),
      binding,
      requestTimers: app.requestTimers,
      syncTimers: app.syncTimers,
      onInvalidToken() {
        app.isSignInOpen = true;
      },
    });
    const pendingResult = app.client.getPendingResult();
    if (pendingResult) displayResult(app, pendingResult);
    app.client.startSync();
  }

  /** Resolves with the displayed lookup, or with null when there is none. Never rejects. */
  async function lookUpCard(uid) {
    const { app } = device;
    const requestedAtMs = clock.now();
    try {
      const lookup = await app.client.lookUpCard(uid);
      if (app.isKilled) return null;
      screenRecord.lookups.push({ ...lookup, requestedAtMs });
      return lookup;
    } catch (error) {
      if (!LOOKUP_ERROR_CODES.includes(error.code)) errors.push(error);
      return null;
    }
  }

  /** Resolves when the result is displayed, which can be many steps later. Never rejects. */
  async function submitOperation(fields, target = null, { usesAllowance, paidMinor } = {}) {
    const { app } = device;
    const operation = app.client.createOperation({ ...fields, staffId: binding.staffId });
    screenRecord.recordSubmission({ device, operation, target, usesAllowance, paidMinor });
    app.isSubmitting = true;
    try {
      displayResult(app, await app.client.submitOperation(operation, target, { usesAllowance }));
    } catch (error) {
      errors.push(error);
    }
    app.isSubmitting = false;
  }

  return device;
}
