import { PERIPHERAL_ID, bleMock } from "../support/bleModuleMock.js";
import { simulateAcr1555u } from "../support/acr1555uSimulator.js";
import { UID, registerCardReaderHooks, startCardReader } from "../support/cardReaderHarness.js";
import {
  EMPTY_FIELD_POLL_COUNT,
  NOTIFICATION_SETUP_DELAY_MS,
  POLL_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from "../../../../mobile/src/adapters/cardReader/bluetooth/acr1555uProfile.js";

registerCardReaderHooks();

async function pairReader(simulatorState) {
  const simulator = Object.assign(simulateAcr1555u(), simulatorState);
  const { cardReader, reads } = await startCardReader();
  cardReader.setExternalReader({ profile: "acr1555u", id: PERIPHERAL_ID, name: "ACR1555U" });
  await jest.advanceTimersByTimeAsync(NOTIFICATION_SETUP_DELAY_MS);
  return { cardReader, reads, simulator };
}

function runPolls(pollCount) {
  return jest.advanceTimersByTimeAsync(pollCount * POLL_INTERVAL_MS);
}

test.each([23, 247])("reads a card at MTU %i", async (mtu) => {
  bleMock.mtu = mtu;
  const { reads, simulator } = await pairReader();

  simulator.cardUid = UID;
  await runPolls(1);

  expect(reads).toEqual([{ uid: UID, isExternal: true }]);
});

test("reads a card that stays on the reader once", async () => {
  const { reads, simulator } = await pairReader();

  simulator.cardUid = UID;
  await runPolls(50);

  expect(reads).toHaveLength(1);
});

test.each([
  { emptyPollCount: EMPTY_FIELD_POLL_COUNT - 1, readCount: 1 },
  { emptyPollCount: EMPTY_FIELD_POLL_COUNT, readCount: 2 },
])(
  "delivers $readCount reads of a card that is absent for $emptyPollCount polls",
  async ({ emptyPollCount, readCount }) => {
    const { reads, simulator } = await pairReader();
    simulator.cardUid = UID;
    await runPolls(10);

    simulator.cardUid = null;
    await runPolls(emptyPollCount);
    simulator.cardUid = UID;
    await runPolls(1);

    expect(reads).toHaveLength(readCount);
  },
);

test("reports a card that is present at the first connection as resting", async () => {
  const { cardReader, reads } = await pairReader({ cardUid: UID });

  expect(reads).toEqual([]);
  expect(cardReader.getState().restingUid).toBe(UID);
});

test("does not read a card again when it stays on the reader through a reconnect", async () => {
  const { cardReader, reads, simulator } = await pairReader();
  simulator.cardUid = UID;
  await runPolls(10);

  bleMock.dropConnection();
  await runPolls(20);

  expect(cardReader.getState().externalStatus).toBe("ready");
  expect(reads).toHaveLength(1);
});

test("keeps the connection when the sequence numbers wrap", async () => {
  await pairReader();

  await runPolls(300);

  expect(bleMock.connectCount).toBe(1);
});

test("waits for the final response after a time extension", async () => {
  const { reads, simulator } = await pairReader();

  Object.assign(simulator, { cardUid: UID, requestsTimeExtension: true });
  await runPolls(1);

  expect(reads).toEqual([{ uid: UID, isExternal: true }]);
});

test.each([
  ["power-on fails", { canPowerOn: false }],
  ["the APDU status is not 9000", { apduStatus: "6300" }],
])("delivers unreadable_card when %s", async (_description, fault) => {
  const { reads, simulator } = await pairReader();

  Object.assign(simulator, { cardUid: UID, ...fault });
  await runPolls(1);

  expect(reads).toEqual([{ errorCode: "unreadable_card", isExternal: true }]);
});

test("reports lost when the reader stops responding", async () => {
  const { cardReader, simulator } = await pairReader();

  simulator.isResponsive = false;
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(cardReader.getState().externalStatus).toBe("lost");
});

test("stops polling after the reader is removed", async () => {
  const { cardReader } = await pairReader();

  cardReader.setExternalReader(null);
  await runPolls(1);

  expect(jest.getTimerCount()).toBe(0);
});
