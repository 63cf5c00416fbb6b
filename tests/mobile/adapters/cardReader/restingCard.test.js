import { bleMock } from "../support/bleModuleMock.js";
import {
  OTHER_UID,
  UART_READER,
  UART_SERVICE_UUID,
  UID,
  flushPromises,
  foregroundApp,
  registerCardReaderHooks,
  startCardReader,
} from "../support/cardReaderHarness.js";
import { describeOnPlatform } from "../support/describeOnPlatform.js";
import { nfcMock } from "../support/nfcModuleMock.js";
import {
  ABSENCE_TIMEOUT_MS,
  RESUME_TIMEOUT_MS,
} from "../../../../mobile/src/adapters/cardReader/createPresenceTracker.js";

const POLLING_GAP_MS = 30_000;

registerCardReaderHooks();

let cardReader;
let reads;

/** The tests for a reader that reports no removal. `interruptPolling` lasts POLLING_GAP_MS. */
function describeRestingCard(title, { setUpReader, emitUid, interruptPolling }) {
  async function detectCard(uid, { delayMs = 0 } = {}) {
    await jest.advanceTimersByTimeAsync(delayMs);
    emitUid(uid);
    await flushPromises();
  }

  describe(`${title}: after a tap and a polling gap`, () => {
    beforeEach(async () => {
      ({ cardReader, reads } = await startCardReader());
      setUpReader?.();
      await detectCard(UID);
      await interruptPolling();
    });

    test("the same card is not delivered, however long it is detected", async () => {
      for (let index = 0; index < 10; index += 1) {
        await detectCard(UID, { delayMs: ABSENCE_TIMEOUT_MS - 1 });
      }

      expect(reads.map(({ uid }) => uid)).toEqual([UID]);
    });

    test("the same card becomes restingUid", async () => {
      await detectCard(UID);

      expect(cardReader.getState().restingUid).toBe(UID);
    });

    test("restingUid is cleared ABSENCE_TIMEOUT_MS after the last detection", async () => {
      await detectCard(UID);

      await jest.advanceTimersByTimeAsync(ABSENCE_TIMEOUT_MS);

      expect(cardReader.getState().restingUid).toBeNull();
    });

    test("a resting card is delivered after an absence of ABSENCE_TIMEOUT_MS", async () => {
      await detectCard(UID);

      await detectCard(UID, { delayMs: ABSENCE_TIMEOUT_MS });

      expect(reads.map(({ uid }) => uid)).toEqual([UID, UID]);
    });

    test("the same card is delivered when it arrives after RESUME_TIMEOUT_MS", async () => {
      await detectCard(UID, { delayMs: RESUME_TIMEOUT_MS });

      expect(reads.map(({ uid }) => uid)).toEqual([UID, UID]);
    });

    test("another card is delivered at once", async () => {
      await detectCard(OTHER_UID);

      expect(reads.map(({ uid }) => uid)).toEqual([UID, OTHER_UID]);
    });
  });
}

async function suspendApp() {
  await jest.advanceTimersByTimeAsync(POLLING_GAP_MS);
  await foregroundApp();
}

function emitTag(uid) {
  nfcMock.tapTag({ id: uid });
}

describeRestingCard("a keyboard reader", {
  emitUid: (uid) => cardReader.submitKeyboardInput(uid),
  interruptPolling: suspendApp,
});

describeRestingCard("a UART reader that reconnects", {
  setUpReader() {
    bleMock.serviceUuid = UART_SERVICE_UUID;
    cardReader.setExternalReader(UART_READER);
  },
  emitUid(uid) {
    bleMock.notifyCharacteristic("6e400003-b5a3-f393-e0a9-e50e24dcca9e", Buffer.from(`${uid}\n`));
  },
  async interruptPolling() {
    bleMock.setState("PoweredOff");
    await jest.advanceTimersByTimeAsync(POLLING_GAP_MS);
    bleMock.setState("PoweredOn");
  },
});

describeOnPlatform("android", () => {
  describeRestingCard("phone NFC in a suspended app", {
    emitUid: emitTag,
    interruptPolling: suspendApp,
  });

  describeRestingCard("phone NFC that is switched off and on", {
    emitUid: emitTag,
    async interruptPolling() {
      nfcMock.setEnabled(false);
      await jest.advanceTimersByTimeAsync(POLLING_GAP_MS);
      nfcMock.setEnabled(true);
    },
  });
});

describeOnPlatform("ios", () => {
  function startPaymentSession() {
    cardReader.startSession({ message: "3.500 JD", pendingMessage: "Card read" });
  }

  describeRestingCard("the next payment session", {
    setUpReader: startPaymentSession,
    emitUid: emitTag,
    async interruptPolling() {
      cardReader.finishSession({ isSuccess: true, message: "Charged" });
      await jest.advanceTimersByTimeAsync(POLLING_GAP_MS);
      startPaymentSession();
    },
  });

  test("the first payment session skips the last card of the previous process", async () => {
    ({ cardReader, reads } = await startCardReader({ lastUid: UID }));
    await jest.advanceTimersByTimeAsync(POLLING_GAP_MS);
    startPaymentSession();
    await flushPromises();

    emitTag(UID);
    await flushPromises();

    expect(reads).toEqual([]);
    expect(cardReader.getState().restingUid).toBe(UID);
  });

  test("a session that is not a payment delivers a resting card", async () => {
    ({ cardReader, reads } = await startCardReader());
    startPaymentSession();
    await flushPromises();
    emitTag(UID);
    await flushPromises();

    cardReader.startSession({ message: "Tap the card" });
    await jest.advanceTimersByTimeAsync(ABSENCE_TIMEOUT_MS - 1);
    emitTag(UID);
    await flushPromises();

    expect(reads.map(({ uid }) => uid)).toEqual([UID, UID]);
  });
});
