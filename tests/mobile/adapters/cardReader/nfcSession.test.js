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
} from "../../../../mobile/src/adapters/cardReader/nfc/createIosNfcSession.js";

registerCardReaderHooks();

async function openSession({ isContinuous = false } = {}) {
  const { cardReader, reads } = await startCardReader();
  const outcome = cardReader.startSession({ message: "3.500 JD", isContinuous });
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

  test("opens the next session REOPEN_DELAY_MS after the previous one closes", async () => {
    const { cardReader } = await openSession();

    cardReader.stopSession();
    cardReader.startSession({ message: "2.000 JD" });
    await jest.advanceTimersByTimeAsync(REOPEN_DELAY_MS - 1);
    expect(nfcMock.session).toBeNull();
    await jest.advanceTimersByTimeAsync(1);

    expect(nfcMock.session.alertMessage).toBe("2.000 JD");
  });

  test("waits BUSY_REOPEN_DELAY_MS after a busy session", async () => {
    const { cardReader, outcome } = await openSession();
    nfcMock.invalidateSession(IOS_ERROR_CODES.systemBusy);
    await outcome;

    cardReader.startSession({ message: "2.000 JD" });
    await jest.advanceTimersByTimeAsync(BUSY_REOPEN_DELAY_MS - 1);
    expect(nfcMock.session).toBeNull();

    await jest.advanceTimersByTimeAsync(1);
    expect(nfcMock.session.alertMessage).toBe("2.000 JD");
  });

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
});
