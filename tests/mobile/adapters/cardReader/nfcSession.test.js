import {
  OTHER_UID,
  UID,
  flushPromises,
  registerCardReaderHooks,
  startCardReader,
} from "../support/cardReaderHarness.js";
import { describeOnPlatform } from "../support/describeOnPlatform.js";
import { IOS_ERROR_CODES, nfcMock } from "../support/nfcModuleMock.js";
import {
  BUSY_REOPEN_DELAY_MS,
  CLOSE_TIMEOUT_MS,
  REOPEN_DELAY_MS,
  WATCHDOG_TIMEOUT_MS,
} from "../../../../mobile/src/adapters/cardReader/nfc/createIosNfcSheet.js";
import { RESULT_TIMEOUT_MS } from "../../../../mobile/src/adapters/cardReader/nfc/createNfcSession.js";

registerCardReaderHooks();

async function openSession(options) {
  const { cardReader, reads } = await startCardReader();
  const outcome = cardReader.startSession({ message: "3.500 JD", ...options });
  await flushPromises();
  return { cardReader, reads, outcome };
}

async function tapCard(uid) {
  nfcMock.tapTag({ id: uid, tech: "mifare" });
  await flushPromises();
}

describeOnPlatform("android", () => {
  test("startSession completes without a native session", async () => {
    const { outcome } = await openSession();

    expect(await outcome).toBe("completed");
    expect(nfcMock.sessionCount).toBe(0);
  });
});

describeOnPlatform("ios", () => {
  test("opens a tag session that shows the message", async () => {
    await openSession();

    expect(nfcMock.session).toMatchObject({
      alertMessage: "3.500 JD",
      technologies: ["mifare", "IsoDep", "iso15693"],
    });
  });

  test("closes the sheet after one read", async () => {
    await openSession();

    await tapCard(UID);

    expect(nfcMock.session).toBeNull();
  });

  test("completes when the subscriber calls stopSession during the read", async () => {
    const { cardReader, outcome } = await openSession();
    cardReader.subscribeToReads(cardReader.stopSession);

    await tapCard(UID);

    expect(await outcome).toBe("completed");
  });

  test.each([
    ["userCancel", "cancelled"],
    ["timeout", "timeout"],
    ["systemBusy", "busy"],
    ["unexpected", "failed"],
  ])("maps the %s error to %s", async (errorName, expectedOutcome) => {
    const { outcome } = await openSession();

    nfcMock.invalidateSession(IOS_ERROR_CODES[errorName]);

    expect(await outcome).toBe(expectedOutcome);
  });

  test("stopSession cancels the open session", async () => {
    const { cardReader, outcome } = await openSession();

    cardReader.stopSession();
    await flushPromises();

    expect(await outcome).toBe("cancelled");
    expect(nfcMock.session).toBeNull();
  });

  test("drops a tag that is still being read when stopSession is called", async () => {
    const { cardReader, reads } = await openSession();

    nfcMock.tapTag({ id: UID });
    cardReader.stopSession();
    await flushPromises();

    expect(reads).toEqual([]);
  });

  test.each([
    { errorName: "userCancel", elapsedMs: REOPEN_DELAY_MS - 1, sessionCount: 1 },
    { errorName: "userCancel", elapsedMs: REOPEN_DELAY_MS, sessionCount: 2 },
    { errorName: "systemBusy", elapsedMs: BUSY_REOPEN_DELAY_MS - 1, sessionCount: 1 },
    { errorName: "systemBusy", elapsedMs: BUSY_REOPEN_DELAY_MS, sessionCount: 2 },
  ])(
    "has opened $sessionCount of 2 sessions $elapsedMs ms after $errorName ends the first",
    async ({ errorName, elapsedMs, sessionCount }) => {
      const { cardReader, outcome } = await openSession();
      nfcMock.invalidateSession(IOS_ERROR_CODES[errorName]);
      await outcome;

      cardReader.startSession({ message: "2.000 JD" });
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(nfcMock.sessionCount).toBe(sessionCount);
    },
  );

  test("startSession cancels the previous session", async () => {
    const { cardReader, outcome } = await openSession();

    cardReader.startSession({ message: "2.000 JD" });

    expect(await outcome).toBe("cancelled");
  });

  test("never opens a session that is stopped while queued", async () => {
    const { cardReader } = await openSession();

    cardReader.startSession({ message: "2.000 JD" });
    cardReader.stopSession();
    await jest.runAllTimersAsync();

    expect(nfcMock.sessionCount).toBe(1);
  });

  test("times out a session that never calls back", async () => {
    const { outcome } = await openSession();

    await jest.advanceTimersByTimeAsync(WATCHDOG_TIMEOUT_MS);

    expect(await outcome).toBe("timeout");
  });

  test("reports busy when the previous session never closes", async () => {
    const { cardReader } = await openSession();
    nfcMock.ignoresInvalidation = true;

    const outcome = cardReader.startSession({ message: "2.000 JD" });
    await jest.advanceTimersByTimeAsync(CLOSE_TIMEOUT_MS + REOPEN_DELAY_MS);

    expect(await outcome).toBe("busy");
  });

  test("setSessionMessage updates the open sheet", async () => {
    const { cardReader } = await openSession({ isContinuous: true });

    cardReader.setSessionMessage("2 cards added");

    expect(nfcMock.session.alertMessage).toBe("2 cards added");
  });

  test("a continuous session delivers each consecutive card once", async () => {
    const { reads } = await openSession({ isContinuous: true });

    await tapCard(UID);
    await tapCard(UID);
    await tapCard(OTHER_UID);

    expect(reads).toEqual([
      { uid: UID, isExternal: false },
      { uid: OTHER_UID, isExternal: false },
    ]);
  });

  test("a continuous session is cancelled when the sheet closes between reads", async () => {
    const { cardReader, outcome } = await openSession({ isContinuous: true });
    cardReader.subscribeToReads(() => nfcMock.invalidateSession(IOS_ERROR_CODES.userCancel));

    await tapCard(UID);

    expect(await outcome).toBe("cancelled");
  });

  describe("after the tap of a payment session", () => {
    let cardReader;

    beforeEach(async () => {
      ({ cardReader } = await openSession({ pendingMessage: "Card read" }));
      await tapCard(UID);
    });

    test("the sheet shows pendingMessage", () => {
      expect(nfcMock.session.alertMessage).toBe("Card read");
    });

    test("stopSession leaves the sheet open", async () => {
      cardReader.stopSession();
      await flushPromises();

      expect(nfcMock.closedSheet).toBeNull();
    });

    test.each([
      { isSuccess: true, message: "Charged", mark: "success" },
      { isSuccess: false, message: "Short balance", mark: "error" },
    ])(
      "finishSession closes the sheet with the $mark mark",
      async ({ isSuccess, message, mark }) => {
        cardReader.finishSession({ isSuccess, message });
        await flushPromises();

        expect(nfcMock.closedSheet).toEqual({ mark, message });
      },
    );

    test("the sheet closes with the error mark after RESULT_TIMEOUT_MS", async () => {
      await jest.advanceTimersByTimeAsync(RESULT_TIMEOUT_MS);

      expect(nfcMock.closedSheet).toEqual({ mark: "error", message: "Card read" });
    });

    test("startSession does not wait for the result", async () => {
      cardReader.startSession({ message: "2.000 JD" });
      await jest.advanceTimersByTimeAsync(REOPEN_DELAY_MS);

      expect(nfcMock.session.alertMessage).toBe("2.000 JD");
    });
  });
});
