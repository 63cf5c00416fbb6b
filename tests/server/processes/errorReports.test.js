import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";
import { after, test } from "node:test";
import { fetchJson } from "../../support/server/chargeLoad.js";
import {
  assertRecords,
  createTestVenue,
  getServerEnvironment,
  runConcurrently,
  setUpTestServer,
  startServerProcess,
} from "../../support/server/index.js";

const server = await setUpTestServer();

const CARD_UID = "04A1B2C3D4E5F6";
const CARD_LABEL = "PIN 918273, 76.543 JD";

/** Makes every card insert fail with `sqlState`, and a message that quotes the card. */
function failCardInserts(sqlState) {
  return server.pool.query(`
    CREATE OR REPLACE FUNCTION fail_insert() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN RAISE E'Card %\\n    at %', NEW.label, NEW.uid USING ERRCODE = '${sqlState}'; END $$;
    CREATE OR REPLACE TRIGGER fail_insert BEFORE INSERT ON cards
      FOR EACH ROW EXECUTE FUNCTION fail_insert()`);
}

/** Accepts Sentry envelopes on a loopback port. An envelope's third line is its event. */
async function startSentryMock(context) {
  const events = [];
  const mock = createServer(async (request, response) => {
    events.push(JSON.parse((await readText(request)).split("\n")[2]));
    response.end("{}");
  });
  await once(mock.listen(0, "127.0.0.1"), "listening");
  context.after(() => mock.close());
  return { events, dsn: `http://publickey@127.0.0.1:${mock.address().port}/1` };
}

/** Sends failing requests to a server process, and stops it. */
async function causeServerErrors(context, { sqlState = "22000", requestCount = 1 } = {}) {
  const venue = await createTestVenue(server);
  await failCardInserts(sqlState);
  const { events, dsn } = await startSentryMock(context);
  const environment = { ...getServerEnvironment(server.database), SENTRY_DSN: dsn };
  const { url, stopProcess } = await startServerProcess(context, environment);
  const cards = [{ uid: CARD_UID, label: CARD_LABEL }];
  await runConcurrently(requestCount, () => fetchJson(`${url}/cards`, venue.manager, { cards }));
  const { output } = await stopProcess("SIGTERM");
  return { venueId: venue.id, events, output };
}

const serverError = await causeServerErrors({ after });

test("a server error is logged with the venue id", async (context) => {
  const { venueId, output } = serverError;

  assert.match(output, new RegExp(`"venueId":"${venueId}".*Unexpected server error`));
});

test("a server error reaches Sentry with the venue id and route", async (context) => {
  const { venueId, events } = serverError;

  assertRecords(events, [{ tags: { venueId, statusCode: 500, method: "POST", route: "/cards" } }]);
});

test("neither Sentry nor the log receives a value of the request", async (context) => {
  const { events, output } = serverError;

  assert.doesNotMatch(JSON.stringify(events) + output, new RegExp(`${CARD_UID}|${CARD_LABEL}`));
});

test("a database outage is reported once", async (context) => {
  const { events } = await causeServerErrors(context, { sqlState: "53100", requestCount: 5 });

  assert.equal(events.length, 1);
});
