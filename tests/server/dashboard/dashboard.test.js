import assert from "node:assert/strict";
import { once } from "node:events";
import { describe, test } from "node:test";
import { createLiveDashboards } from "@naqra/server/modules/dashboard/createLiveDashboards";
import { WebSocket, WebSocketServer } from "ws";
import {
  assertFields,
  createTestVenue,
  createVenueWithCard,
  createVenueWithCharge,
  DAY_MS,
  HOUR_MS,
  listIds,
  openLiveDashboard,
  runConcurrently,
  setUpTestServer,
  waitUntil,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const serverUrl = await server.listen();
const ABNORMAL_CLOSURE = 1006;

describe("the dashboard", () => {
  test("returns today's totals and cardBalanceMinor", async () => {
    const { venue, manager, entrance, stand, card } = await createVenueWithCharge(server);
    await entrance.bookTopup(card, 2000, { method: "terminal", slipRef: "A1" });
    await entrance.bookRefund(card, 400);
    await manager.bookCompensation("reversal", await stand.bookCharge(card, 50));

    const { totals, cardBalanceMinor } = await venue.getDashboard();

    assert.equal(cardBalanceMinor, 8100);
    assert.deepEqual(totals, {
      chargedMinor: 3500,
      chargeCount: 1,
      cashTopupMinor: 10_000,
      terminalTopupMinor: 2000,
      cashRefundMinor: 400,
      terminalRefundMinor: 0,
      cashPartMinor: 0,
      tipMinor: 0,
      promoMinor: 0,
      depositMinor: 0,
      reversedMinor: 50,
      cashInMinor: 0,
      cashOutMinor: 0,
      lateCashMinor: 0,
      unexplainedLateCashMinor: 0,
      lateTerminalMinor: 0,
      bankTransferTopupMinor: 0,
      bankTransferRefundMinor: 0,
      lateBankTransferMinor: 0,
    });
  });

  test("lists every selling stand, highest total first", async () => {
    const { venue, stand } = await createVenueWithCharge(server);
    const { standId } = await venue.addStand({ name: "Candles" });

    assert.deepEqual((await venue.getDashboard()).stands, [
      {
        id: stand.standId,
        name: "Mulled Drinks",
        displayName: "Mulled Drinks",
        chargedMinor: 3500,
        chargeCount: 1,
        cashPartMinor: 0,
        tipMinor: 0,
      },
      {
        id: standId,
        name: "Candles",
        displayName: "Candles",
        chargedMinor: 0,
        chargeCount: 0,
        cashPartMinor: 0,
        tipMinor: 0,
      },
    ]);
  });

  test("deducts a reversal from the hour of its charge", async () => {
    const { venue, manager, stand, card, charge } = await createVenueWithCharge(server);
    await stand.bookCharge(card, 100);
    server.clock.advanceTime(HOUR_MS);
    await stand.bookCharge(card, 200);

    await manager.bookCompensation("reversal", charge);

    assert.deepEqual((await venue.getDashboard()).hourlyCharges, [
      { hourStart: "2027-01-07T12:00:00.000Z", chargedMinor: 100 },
      { hourStart: "2027-01-07T13:00:00.000Z", chargedMinor: 200 },
    ]);
  });

  test("has no movements on a new business date, and lists the earlier day in openDays", async () => {
    const { venue, dayId } = await createVenueWithCharge(server);

    server.clock.advanceTime(DAY_MS);

    const { totals, ...dashboard } = await venue.getDashboard();
    assert.equal(totals.chargedMinor, 0);
    assertFields(dashboard, { movements: [], openDays: [{ id: dayId, date: "2027-01-07" }] });
  });
});

describe("today at a stand", () => {
  test("has no other stand's movement", async () => {
    const { venue, stand, card, charge } = await createVenueWithCharge(server);
    await (await venue.addStand({ name: "Candles" })).bookCharge(card, 700);

    const { body } = await stand.get(`/stands/${stand.standId}/today`);

    assertFields(body, { chargedMinor: 3500, chargeCount: 1 });
    assert.deepEqual(listIds(body.movements), [charge.id]);
  });

  test("counts every charge and lists the latest 20", async () => {
    const { stand, card } = await createVenueWithCharge(server);
    const laterCharges = Array.from({ length: 20 }, () => stand.buildCharge(card, 1));
    await stand.syncOperations(laterCharges);

    const { body } = await stand.get(`/stands/${stand.standId}/today`);

    assert.equal(body.chargeCount, 21);
    assert.deepEqual(listIds(body.movements), listIds(laterCharges).reverse());
  });
});

describe("the live dashboard", () => {
  async function createVenueWithSubscriber(context) {
    const fixture = await createVenueWithCard(server);
    return { ...fixture, live: await openLiveDashboard(context, serverUrl, fixture.manager) };
  }

  test("starts with the current dashboard", async (context) => {
    const { venue, live } = await createVenueWithSubscriber(context);

    assert.deepEqual(live.dashboards[0], await venue.getDashboard());
  });

  test("pushes a new pending review", async (context) => {
    const { stand, card, live } = await createVenueWithSubscriber(context);

    await stand.syncOperations([stand.buildCharge(card, 12_000)]);

    await live.waitForDashboard(({ pendingReviewCount }) => pendingReviewCount === 1);
  });

  test("coalesces the pushes of consecutive charges", async (context) => {
    const { stand, card, live } = await createVenueWithSubscriber(context);

    for (let index = 0; index < 30; index += 1) await stand.bookCharge(card, 1);

    await live.waitForDashboard(({ totals }) => totals.chargeCount === 30);
    assert.ok(live.dashboards.length < 20);
  });

  test("never pushes another venue's totals", async (context) => {
    const { live } = await createVenueWithSubscriber(context);
    const other = await createVenueWithSubscriber(context);

    await other.stand.bookCharge(other.card, 1);

    await other.live.waitForDashboard(({ totals }) => totals.chargeCount === 1);
    assert.ok(live.dashboards.every(({ totals }) => totals.chargeCount === 0));
  });

  test("refuses the upgrade of a stand device", async (context) => {
    const { stand } = await createTestVenue(server);

    await assert.rejects(openLiveDashboard(context, serverUrl, stand), /403/);
  });

  for (const [description, invalidateToken] of [
    ["revoked", ({ manager }) => manager.delete(`/devices/${manager.id}`)],
    ["bound again", (venue) => venue.bindDevice(venue.manager)],
  ]) {
    test(`closes with 4401 when its device is ${description}`, async (context) => {
      const { venue, live } = await createVenueWithSubscriber(context);

      await invalidateToken(venue);

      assert.equal(await live.waitForCloseCode(), 4401);
    });
  }

  test("drops a device's oldest socket when it opens a sixth", async (context) => {
    const { manager, live } = await createVenueWithSubscriber(context);

    await runConcurrently(5, () => openLiveDashboard(context, serverUrl, manager));

    assert.equal(await live.waitForCloseCode(), ABNORMAL_CLOSURE);
  });
});

describe("a subscriber", () => {
  /** Runs the module on its own socket server, so that the test sends each heartbeat. */
  async function subscribeWithManualHeartbeat(context, socketOptions) {
    const { id: venueId, manager } = await createTestVenue(server);
    const services = { getPoolShare: () => server.pool, clock: server.clock };
    const liveDashboards = createLiveDashboards(services, server.app.log);
    const socketServer = new WebSocketServer({ host: "127.0.0.1", port: 0 });
    context.after(() => socketServer.close());
    socketServer.on("connection", (socket) =>
      liveDashboards.addSubscriber(socket, { id: manager.id, venueId, tokenVersion: 1 }),
    );
    await once(socketServer, "listening");
    const url = `ws://127.0.0.1:${socketServer.address().port}`;
    const live = await openLiveDashboard(context, url, manager, socketOptions);
    const [serverSocket] = socketServer.clients;
    return { live, serverSocket, ...liveDashboards };
  }

  test("that responds to each ping stays connected", async (context) => {
    const { serverSocket, sendHeartbeats } = await subscribeWithManualHeartbeat(context);

    sendHeartbeats();
    await once(serverSocket, "pong");
    sendHeartbeats();

    assert.equal(serverSocket.readyState, WebSocket.OPEN);
  });

  test("that ignores a ping is dropped at the next heartbeat", async (context) => {
    const { live, sendHeartbeats } = await subscribeWithManualHeartbeat(context, {
      autoPong: false,
    });

    sendHeartbeats();
    sendHeartbeats();

    assert.equal(await live.waitForCloseCode(), ABNORMAL_CLOSURE);
  });

  test("that leaves over 1 MB unread is dropped at the next push", async (context) => {
    const { live, serverSocket, requestPushForAll } = await subscribeWithManualHeartbeat(context);
    live.socket.pause();
    serverSocket.send(JSON.stringify("a".repeat(32 * 1024 * 1024)));

    requestPushForAll();

    await waitUntil(() => serverSocket.readyState === WebSocket.CLOSED);
  });
});
