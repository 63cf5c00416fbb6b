import assert from "node:assert/strict";
import { once } from "node:events";
import { get } from "node:http";
import { finished } from "node:stream/promises";
import { before, describe, test } from "node:test";
import {
  assertFields,
  copyMovement,
  createAuthHeaders,
  createVenueWithCard,
  createVenueWithCharge,
  getCsvRecords,
  parseCsvAmount,
  setUpTestServer,
  waitUntil,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const serverUrl = await server.listen();

function getDayRecords({ manager, dayId }) {
  return getCsvRecords(manager, `/days/${dayId}/report.csv`);
}

describe("the day CSV", () => {
  test("starts with one byte order mark and the nine columns", async () => {
    const { manager, dayId } = await createVenueWithCard(server);

    const { headers, body } = await manager.get(`/days/${dayId}/report.csv`);

    assert.equal(headers["content-type"], "text/csv; charset=utf-8");
    assert.ok(body.startsWith("\uFEFFtime,stand,staff,card,type,method,amount,slipRef,reason\r\n"));
    assert.equal(body.lastIndexOf("\uFEFF"), 0);
  });

  test("has the local time, the UID tail and a plain decimal amount", async () => {
    const fixture = await createVenueWithCharge(server);

    const [, chargeRecord] = await getDayRecords(fixture);

    assert.deepEqual(chargeRecord, {
      time: "2027-01-07 15:00:00",
      stand: "Mulled Drinks",
      staff: "Samir",
      card: `…${fixture.card.uid.slice(-6)}`,
      type: "charge",
      method: "card",
      amount: "3.500",
      slipRef: "",
      reason: "",
    });
  });

  test("has the label, slipRef and two decimals for an ILS terminal top-up", async () => {
    const fixture = await createVenueWithCard(server, { currency: "ILS" });
    const card = await fixture.venue.addActiveCard({ label: "VIP 1" });
    await fixture.entrance.bookTopup(card, 123_405, { method: "terminal", slipRef: "A123" });

    const [, record] = await getDayRecords(fixture);

    assertFields(record, { card: "VIP 1", amount: "1234.05", slipRef: "A123" });
  });

  for (const [text, expectedCell] of [
    ['كنافة "أبو علي", نابلس', 'كنافة "أبو علي", نابلس'],
    ["Tea;\nCoffee", "Tea;\nCoffee"],
    ["=1+1", "'=1+1"],
    ["+1+1", "'+1+1"],
    ["-1+1", "'-1+1"],
    ["@SUM(A1)", "'@SUM(A1)"],
  ]) {
    test(`writes ${JSON.stringify(text)} as ${JSON.stringify(expectedCell)}`, async () => {
      const fixture = await createVenueWithCharge(server);
      await fixture.manager.patch(`/stands/${fixture.stand.standId}`, { name: text });
      await fixture.manager.bookCompensation("reversal", fixture.charge, { reason: text });

      const records = await getDayRecords(fixture);

      assertFields(records.at(-1), { stand: expectedCell, reason: expectedCell });
    });
  }

  test("lists each of 1,001 movements once, in booking order", async () => {
    const fixture = await createVenueWithCard(server, { balanceMinor: 1 });
    const amounts = Array.from({ length: 1001 }, (_, index) => index + 1);
    const topups = amounts.map((amountMinor) =>
      fixture.entrance.buildTopup(fixture.card, amountMinor),
    );
    await fixture.entrance.syncOperations(topups.slice(1, 501));
    await fixture.entrance.syncOperations(topups.slice(501));

    const records = await getDayRecords(fixture);

    assert.deepEqual(
      records.map(({ amount }) => parseCsvAmount(amount)),
      amounts,
    );
  });
});

describe("a download of 40 MB", () => {
  const ROW_COUNT = 10_000;
  let fixture;

  before(async () => {
    fixture = await createVenueWithCharge(server);
    await copyMovement(server.pool, fixture.charge, { reason: "a".repeat(4000) }, ROW_COUNT);
  });

  /** Resolves with the unread response and the server's end of its socket. */
  async function startDownload(extraHeaders) {
    const headers = { ...createAuthHeaders(fixture.manager), ...extraHeaders };
    const request = get(`${serverUrl}/days/${fixture.dayId}/report.csv`, { headers, agent: false });
    const [[response], [serverSocket]] = await Promise.all([
      once(request, "response"),
      once(server.app.server, "connection"),
    ]);
    return { response, serverSocket };
  }

  const isPoolIdle = () => server.pool.idleCount === server.pool.totalCount;

  test("that stalls stops reading rows and holds no database connection", async (context) => {
    const query = context.mock.method(server.pool, "query");

    const { response, serverSocket } = await startDownload();
    context.after(() => response.destroy());

    await waitUntil(() => serverSocket.writableNeedDrain && isPoolIdle());
    const results = await Promise.all(query.mock.calls.map(({ result }) => result));
    assert.ok(results.flatMap(({ rows }) => rows).length < ROW_COUNT);
  });

  test("has an idle timeout of 60 s", async (context) => {
    const { response, serverSocket } = await startDownload();
    context.after(() => response.destroy());

    assert.equal(serverSocket.timeout, 60_000);
  });

  test("that is never read is closed by the idle timeout", async (context) => {
    const { response, serverSocket } = await startDownload();
    context.after(() => response.destroy());

    serverSocket.setTimeout(50);

    await waitUntil(() => serverSocket.destroyed && isPoolIdle());
  });

  for (const encoding of ["identity", "gzip"]) {
    test(`in ${encoding} encoding is aborted, not truncated, by a database error`, async (context) => {
      const { response } = await startDownload({ "accept-encoding": encoding });

      context.mock.method(server.pool, "query", () => Promise.reject(new Error("Connection lost")));

      await assert.rejects(finished(response.resume()), { code: "ECONNRESET" });
    });
  }
});
