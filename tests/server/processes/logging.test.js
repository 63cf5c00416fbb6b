import assert from "node:assert/strict";
import { test } from "node:test";
import { fetchJson } from "../../support/server/chargeLoad.js";
import {
  createVenueWithCard,
  getServerEnvironment,
  PUBLIC_URL,
  requireSuccess,
  setUpTestServer,
  startServerProcess,
  TEST_PASSWORD,
  TEST_PIN,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const environment = getServerEnvironment(server.database);

test("the debug log of failing requests holds no UID, PIN, amount or token", async (context) => {
  const { venue, manager, entrance, card } = await createVenueWithCard(server);
  const amountMinor = 87_654_321;
  await venue.changeSettings({ maxBalanceMinor: 99_999_999 });
  // The detail of this constraint's error quotes the whole row.
  await server.pool.query("ALTER TABLE movements ADD CHECK (amount_minor < 80000000)");
  const balanceLink = await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`));
  const { url, stopProcess } = await startServerProcess(context, environment, "debug");

  await fetchJson(`${url}/movements`, entrance, entrance.buildTopup(card, amountMinor));
  await fetchJson(`${url}/staff`, manager, { pin: TEST_PIN });
  await fetchJson(`${url}/auth/login`, {}, { email: "a@naqra.test", password: TEST_PASSWORD });
  await fetchJson(balanceLink.url.replace(PUBLIC_URL, url), {});
  for (const path of ["/cards/", "/cards?query=", "/cards/%", "/unknown/"]) {
    await fetchJson(url + path + card.uid, entrance);
  }
  const { output } = await stopProcess("SIGTERM");

  assert.match(output, /"route":"\/movements".*"code":"23514"/);
  const secrets = [
    card.uid,
    TEST_PIN,
    TEST_PASSWORD,
    amountMinor,
    entrance.token,
    balanceLink.url.split("/").at(-1),
  ];
  assert.doesNotMatch(output, new RegExp(`(?<!\\d)(${secrets.join("|")})(?!\\d)`));
});
