import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { buildApp } from "@naqra/server/app";
import {
  assertFields,
  createApiClient,
  createVenueWithCard,
  createVenueWithCharge,
  PUBLIC_URL,
  requireSuccess,
  runConcurrently,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const guest = createApiClient(server);

async function getBalanceUrl({ entrance, card }) {
  return (await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`))).url;
}

async function getPage(fixture, query = "?lang=en") {
  return guest.get(new URL(await getBalanceUrl(fixture)).pathname + query);
}

describe("the balance link", () => {
  test("is at PUBLIC_URL with a 128-bit token", async () => {
    const [origin, token] = (await getBalanceUrl(await createVenueWithCard(server))).split(
      "/balance/",
    );

    assert.equal(origin, PUBLIC_URL);
    assert.equal(Buffer.from(token, "base64url").length, 16);
  });

  test("is stable for a card", async () => {
    const fixture = await createVenueWithCard(server);

    assert.equal(await getBalanceUrl(fixture), await getBalanceUrl(fixture));
  });

  test("is null without PUBLIC_URL", async (context) => {
    const { entrance, card } = await createVenueWithCard(server);
    const app = await buildApp({ ...server, config: { ...server.config, publicUrl: null } });
    context.after(() => app.close());

    assert.equal(await getBalanceUrl({ entrance: createApiClient({ app }, entrance), card }), null);
  });

  test("is in no response to a stand device", async () => {
    const fixture = await createVenueWithCard(server);
    const { stand, card } = fixture;
    const token = (await getBalanceUrl(fixture)).split("/").at(-1);

    const responses = [
      await stand.sendCharge(card, 1),
      await stand.get(`/cards/${card.uid}`),
      await stand.syncOperations(),
    ];

    assert.ok(!JSON.stringify(responses).includes(token));
  });
});

describe("the balance page", () => {
  test("shows the balance, valid-until date, label, movements and terms", async () => {
    const fixture = await createVenueWithCharge(server);
    await fixture.manager.patch(`/cards/${fixture.card.id}`, { label: "Gold 7" });

    const { body } = await getPage(fixture);

    for (const text of ["6.500", "6 February 2027", "Gold 7", "−3.500", fixture.venue.termsEn]) {
      assert.ok(body.includes(text), `The page must contain ${text}`);
    }
  });

  test("is right-to-left Arabic for a guest who accepted the terms in Arabic", async () => {
    const { body } = await getPage(await createVenueWithCard(server), "");

    assert.match(body, /<html lang="ar" dir="rtl">.*6 شباط 2027/s);
  });

  test("lists only the last 10 movements", async () => {
    const fixture = await createVenueWithCard(server);
    await runConcurrently(11, () => fixture.stand.bookCharge(fixture.card, 1));

    assert.equal((await getPage(fixture)).body.match(/<li>/g).length, 10);
  });

  test("resolves a chain of two replacements", async () => {
    const fixture = await createVenueWithCard(server);
    const { venue, stand, card } = fixture;
    const { pathname } = new URL(await getBalanceUrl(fixture));

    await stand.bookCharge(await venue.replaceCard(await venue.replaceCard(card)), 1234);

    assert.match((await guest.get(pathname)).body, /8\.766/);
  });

  for (const [description, getLabel] of [
    ["no label", () => null],
    ["the UID as its label", (uid) => uid],
    ["the UID inside its label", (uid) => `NTAG ${uid.toLowerCase()}`],
  ]) {
    test(`reveals no UID or staff name of a card with ${description}`, async () => {
      const fixture = await createVenueWithCharge(server);
      const { id, uid } = fixture.card;
      await fixture.manager.patch(`/cards/${id}`, { label: getLabel(uid) });

      const { body } = await getPage(fixture);

      assert.doesNotMatch(body, new RegExp(`${uid.slice(-6)}|Samir|Elias`, "i"));
    });
  }

  test("escapes the venue name, terms and label", async () => {
    const markup = "<script>alert(1)</script>";
    const fixture = await createVenueWithCard(server);
    await fixture.venue.changeSettings({ name: markup, termsEn: markup });
    await fixture.manager.patch(`/cards/${fixture.card.id}`, { label: markup });

    const { body } = await getPage(fixture);

    assert.doesNotMatch(body, /<script/);
    assert.equal(body.match(/&lt;script&gt;/g).length, 4);
  });

  test("forbids scripts, caching and referrers", async () => {
    const { headers } = await getPage(await createVenueWithCard(server));

    assert.match(headers["content-security-policy"], /default-src 'none'/);
    assertFields(headers, { "cache-control": "no-store", "referrer-policy": "no-referrer" });
  });

  test("ignores an unsupported language", async () => {
    assert.equal((await getPage(await createVenueWithCard(server), "?lang=fr")).status, 200);
  });

  test("returns a 404 page for an unknown token", async () => {
    const { status, body } = await guest.get(`/balance/${"A".repeat(22)}?lang=en`);

    assert.equal(status, 404);
    assert.match(body, /This link is not valid/);
  });
});
