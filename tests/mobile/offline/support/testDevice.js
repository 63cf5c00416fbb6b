import { createFakeFileStorage } from "../../../../dev/fakes/createFakeFileStorage.js";
import { connectOfflineClient } from "../../../simulation/support/connectOfflineClient.js";
import { createHttpClientFactory } from "../../../simulation/support/httpTransport.js";
import { deliverRequest, loseRequest } from "./transports.js";

export const CARD_UID = "04A1B2C3D4E5F6";

const STORAGE_STEP_NAMES = ["writeFile", "flushFile", "renameFile", "deleteFile", "flushDirectory"];

/** Calls `device.beforeStorageStep(methodName, path)` before each change or flush. */
function observeStorageSteps(device) {
  const { fileStorage } = device;
  const observedMethods = STORAGE_STEP_NAMES.map((methodName) => [
    methodName,
    (path, ...args) => {
      device.beforeStorageStep(methodName, path);
      fileStorage[methodName](path, ...args);
    },
  ]);
  return { ...fileStorage, ...Object.fromEntries(observedMethods) };
}

function createOperationActions(device) {
  function submitOperation(fields, target) {
    const operation = device.client.createOperation({ staffId: device.binding.staffId, ...fields });
    return device.client.submitOperation(operation, target);
  }

  function createCardAction(defaultFields) {
    return (amountMinor, fields) =>
      submitOperation({ cardUid: CARD_UID, amountMinor, ...defaultFields, ...fields });
  }

  function createCompensationAction(type) {
    return ({ operation }) => submitOperation({ type, refMovementId: operation.id }, operation);
  }

  return {
    submitCharge: createCardAction({ type: "charge" }),
    submitTopup: createCardAction({ type: "topup", method: "cash" }),
    submitRefund: createCardAction({ type: "refund", method: "cash" }),
    submitUndo: createCompensationAction("undo"),
    submitVoid: createCompensationAction("topup_void"),
  };
}

/** The real offline client on fake storage. A test assigns `transport` to inject network faults. */
export function createTestDevice({ server, crypto }, binding) {
  const files = new Map();
  const device = {
    binding,
    files,
    fileStorage: createFakeFileStorage(files),
    transport: deliverRequest,
    clockOffsetMs: 0,
    bootTimeMs: 0,
    requests: [],
    client: null,
    beforeStorageStep() {},
    onChange: jest.fn(),
    onInvalidToken: jest.fn(),
    captureException: jest.fn(),
  };

  async function sendRequest(request) {
    device.requests.push(request);
    return device.transport(() => server.handleRequest(request));
  }

  /** Replaces the client with one that has only the stored files. Resolves after its first sync. */
  function restartApp() {
    device.client?.stopSync();
    device.client = connectOfflineClient({
      binding,
      onChange: device.onChange,
      onInvalidToken: device.onInvalidToken,
      adapters: {
        crypto,
        fileStorage: observeStorageSteps(device),
        clock: { now: () => Date.now() + device.clockOffsetMs },
        uptimeClock: { now: () => performance.now() - device.bootTimeMs },
        createHttpClient: createHttpClientFactory(sendRequest),
        crashReporter: { captureException: device.captureException },
      },
    });
    return device.client.startSync();
  }

  return Object.assign(device, createOperationActions(device), {
    restartApp,
    rebootDevice() {
      device.bootTimeMs = performance.now();
      return restartApp();
    },
    disconnectNetwork() {
      device.transport = loseRequest;
      device.client.markOffline();
    },
    reconnectNetwork() {
      device.transport = deliverRequest;
      return device.client.requestSync();
    },

    /** The disk is full from the write that follows `writeCount` successful writes. */
    fillDiskAfterWrites(writeCount) {
      let attemptCount = 0;
      device.beforeStorageStep = (methodName) => {
        if (methodName !== "writeFile") return;
        if (attemptCount === writeCount) device.fileStorage.setDiskFull(true);
        attemptCount += 1;
      };
    },

    getBalance: async () => (await device.client.lookUpCard(CARD_UID)).card.balanceMinor,
    getQueuedCount: () => device.client.getStatus().queuedOperationCount,
    listRecordPaths: (directory) =>
      [...files.keys()].filter((path) => path.startsWith(directory) && path.endsWith(".json")),
    listRequestBodies: (url) =>
      device.requests.filter((request) => request.url === url).map(({ body }) => body),
  });
}
