import {
  advanceTime,
  CARD_UID,
  createFixedTransport,
  createTestVenue,
  deliverRequest,
  hangRequest,
  loseRequest,
  loseResponse,
  showCaptivePortal,
} from "./support/index.js";

const NO_RESPONSE_CASES = [
  ["a network error", loseRequest],
  ["status 429", createFixedTransport(429, { code: "rate_limited", message: "Too fast" })],
  ["status 503", createFixedTransport(503, { code: "database_unavailable", message: "Down" })],
  ["a captive portal's page with status 200", showCaptivePortal],
  ["a captive portal's JSON with status 200", createFixedTransport(200, { captive: true })],
  ["status 403 without this API's body", createFixedTransport(403, "Forbidden")],
];

describe("with a response", () => {
  test("returns the server's success and enqueues nothing", async () => {
    const { stand } = await createTestVenue();

    const result = await stand.submitCharge(3500);

    expect(result).toMatchObject({
      errorCode: null,
      isOffline: false,
      card: { balanceMinor: 6500 },
    });
    expect(stand.getQueuedCount()).toBe(0);
  });

  test("returns the server's refusal and enqueues nothing", async () => {
    const { server, card, stand } = await createTestVenue();
    server.setCardStatus(card, "hold");

    const result = await stand.submitCharge(3500);

    expect(result).toMatchObject({ errorCode: "card_on_hold", isOffline: false });
    expect(stand.getQueuedCount()).toBe(0);
  });
});

describe("without a response", () => {
  test.each(NO_RESPONSE_CASES)("enqueues an approved charge after %s", async (_, transport) => {
    const { stand } = await createTestVenue();
    stand.transport = transport;

    const result = await stand.submitCharge(3500);

    expect(result).toMatchObject({
      errorCode: null,
      isOffline: true,
      card: { balanceMinor: 6500 },
    });
    expect(stand.getQueuedCount()).toBe(1);
  });

  test("has no result 1 ms before the timeout of 10 s", async () => {
    const { stand } = await createTestVenue();
    stand.transport = hangRequest;
    stand.submitCharge(3500);

    await advanceTime(9999);

    expect(stand.client.getPendingResult()).toBeNull();
  });

  test("has an offline result after 10 s without a response", async () => {
    const { stand } = await createTestVenue();
    stand.transport = hangRequest;
    stand.submitCharge(3500);

    await advanceTime(10_000);

    expect(stand.client.getPendingResult()).toMatchObject({ errorCode: null, isOffline: true });
  });

  test("books a charge once when only its response was lost", async () => {
    const { stand, listBookedTypes } = await createTestVenue();
    stand.transport = loseResponse;
    await stand.submitCharge(3500);

    await stand.reconnectNetwork();

    expect(listBookedTypes()).toEqual(["charge"]);
  });

  test("books a top-up once when only its response was lost", async () => {
    const { entrance, getServerBalance } = await createTestVenue();
    entrance.transport = loseResponse;
    await entrance.submitTopup(5000);

    await entrance.reconnectNetwork();

    expect(getServerBalance()).toBe(15_000);
  });

  test("books a displayed success for review when the lost response was a refusal", async () => {
    const { server, card, stand } = await createTestVenue();
    server.setCardStatus(card, "hold");
    stand.transport = loseResponse;
    await stand.submitCharge(3500);

    await stand.reconnectNetwork();

    expect(server.listMovements()).toMatchObject([{ type: "charge", review: "pending" }]);
  });

  test("cancels a booked charge that the cache refused", async () => {
    const { server, stand, entrance } = await createTestVenue();
    await entrance.submitTopup(5000);
    stand.transport = loseResponse;

    const result = await stand.submitCharge(12_000);
    await stand.reconnectNetwork();

    expect(result.errorCode).toBe("short_balance");
    expect(server.listMovements().at(-1)).toMatchObject({
      type: "undo",
      refMovementId: result.operation.id,
      reason: "request_cancelled",
    });
  });

  test("cancels a refund", async () => {
    const { entrance, listBookedTypes } = await createTestVenue();
    entrance.transport = loseResponse;

    const result = await entrance.submitRefund(4000);
    await entrance.reconnectNetwork();

    expect(result.errorCode).toBe("no_connection");
    expect(listBookedTypes()).toEqual(["refund", "refund_void"]);
  });

  test("never books a request that arrives after its cancel", async () => {
    const { entrance, listBookedTypes } = await createTestVenue();
    entrance.transport = jest.fn(loseRequest);
    await entrance.submitRefund(4000);
    const [deliverDelayedRequest] = entrance.transport.mock.lastCall;
    await entrance.reconnectNetwork();

    deliverDelayedRequest();

    expect(listBookedTypes()).toEqual([]);
  });

  test("returns success for an undo and books it once", async () => {
    const { stand, listBookedTypes } = await createTestVenue();
    const charge = await stand.submitCharge(3500);
    stand.transport = loseResponse;

    const result = await stand.submitUndo(charge);
    await stand.reconnectNetwork();

    expect(result).toMatchObject({ errorCode: null, card: { balanceMinor: 10_000 } });
    expect(listBookedTypes()).toEqual(["charge", "undo"]);
  });

  test("returns success for a sent void even when the cache refuses it", async () => {
    const { stand, entrance } = await createTestVenue();
    const topup = await entrance.submitTopup(5000);
    await stand.submitCharge(15_000);
    await entrance.client.requestSync();
    entrance.transport = loseRequest;

    const result = await entrance.submitVoid(topup);

    expect(result).toMatchObject({ errorCode: null, isOffline: true });
  });

  test("resolves a lookup with the cached card", async () => {
    const { stand } = await createTestVenue();
    stand.transport = showCaptivePortal;

    const lookup = await stand.client.lookUpCard(CARD_UID);

    expect(lookup).toMatchObject({ isOffline: true, card: { balanceMinor: 10_000 } });
  });
});

describe("offline state", () => {
  test("sends no further request after one without a response", async () => {
    const { stand } = await createTestVenue();
    stand.transport = loseRequest;
    await stand.client.lookUpCard(CARD_UID);

    await stand.submitCharge(1000);

    expect(stand.listRequestBodies("/movements")).toEqual([]);
  });

  test("sends no request after markOffline", async () => {
    const { stand } = await createTestVenue();
    stand.client.markOffline();

    await stand.submitCharge(1000);

    expect(stand.requests).toEqual([]);
  });

  test("enqueues an undo after its queued charge although the server is reachable", async () => {
    const { stand, listBookedTypes } = await createTestVenue();
    stand.transport = loseRequest;
    const charge = await stand.submitCharge(3500);
    stand.transport = deliverRequest;

    await stand.submitUndo(charge);
    await stand.client.requestSync();

    expect(listBookedTypes()).toEqual(["charge", "undo"]);
  });

  test("reports queuedOperationCount after an offline charge", async () => {
    const { stand } = await createTestVenue();
    stand.disconnectNetwork();

    await stand.submitCharge(1000);

    expect(stand.onChange.mock.lastCall).toMatchObject([
      { isOffline: true, queuedOperationCount: 1 },
    ]);
  });

  test("reports online once a sync empties the queue", async () => {
    const { stand } = await createTestVenue();
    stand.disconnectNetwork();
    await stand.submitCharge(1000);

    await stand.reconnectNetwork();

    expect(stand.onChange.mock.lastCall).toMatchObject([
      { isOffline: false, queuedOperationCount: 0 },
    ]);
  });
});
