import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  createApiClient,
  createVenueWithCard,
  createVenueWithCharge,
  MINUTE_MS,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const guest = createApiClient(server);

async function getLinkPath({ entrance, card }) {
  const { url } = await requireSuccess(entrance.post(`/cards/${card.id}/balance-link`));
  return new URL(url).pathname;
}

async function getPageText(path) {
  const { body } = await guest.get(`${path}?lang=en`);
  return body.split("<main>")[1].replace(/<.+?>/g, "").replace(/\s+/g, " ");
}

async function getCardPageText(fixture) {
  return getPageText(await getLinkPath(fixture));
}

test("a link with a trailing slash shows the balance", async () => {
  const path = await getLinkPath(await createVenueWithCard(server));

  assert.match(await getPageText(`${path}/`), /10\.000 JD/);
});

test("a venue with default settings shows no deposit, free credit or contact", async () => {
  assert.doesNotMatch(
    await getCardPageText(await createVenueWithCard(server)),
    /deposit|free|Questions/i,
  );
});

for (const [settings, expectedPattern] of [
  [{ refundsAllowed: true }, /can be refunded/],
  [{ refundsAllowed: false }, /is not refunded/],
  [{ cardDepositMinor: 1000 }, /Deposit, taken from the first top-up.*: 1\.000 JD/],
  [{ contactPhone: "+962 79 000 0000" }, /\+962 79 000 0000/],
]) {
  test(`states the setting ${JSON.stringify(settings)}`, async () => {
    const fixture = await createVenueWithCard(server);

    await fixture.venue.changeSettings(settings);

    assert.match(await getCardPageText(fixture), expectedPattern);
  });
}

test("shows the deposit that the card holds", async () => {
  const fixture = await createVenueWithCard(server, { balanceMinor: 0 });
  await fixture.venue.changeSettings({ cardDepositMinor: 1000 });

  await fixture.entrance.bookTopup(fixture.card, 10_000, { depositMinor: 1000 });

  assert.match(await getCardPageText(fixture), /9\.000 JD Your deposit: 1\.000 JD/);
});

test("shows the refundable and free parts of the balance", async () => {
  const fixture = await createVenueWithCard(server);
  await fixture.manager.bookOperation(fixture.manager.buildGrant(fixture.card, 5000));

  await fixture.stand.bookCharge(fixture.card, 3000);

  assert.match(await getCardPageText(fixture), /Refundable: 10\.000 JD.*Free credit.*: 2\.000 JD/);
});

test("names the stand of a charge from before a replacement", async () => {
  const fixture = await createVenueWithCharge(server);

  const card = await fixture.venue.replaceCard(fixture.card);

  assert.match(await getCardPageText({ ...fixture, card }), /Payment · Mulled Drinks.*−3\.500/);
});

describe("after a return and the next guest's top-up", () => {
  async function reuseCard() {
    const fixture = await createVenueWithCharge(server);
    const { manager, entrance, card } = fixture;
    await manager.patch(`/cards/${card.id}`, { label: "Gold 7" });
    const oldPath = await getLinkPath(fixture);
    await fixture.stand.bookCharge(card, 6500);
    const { card: nextCard } = await requireSuccess(entrance.post(`/cards/${card.id}/return`));
    await entrance.bookTopup(nextCard, 7777, { acceptedTermsLang: "en" });
    return { oldPath, newPath: await getLinkPath({ entrance, card: nextCard }) };
  }

  test("the old link is marked as returned", async () => {
    assert.match(
      await getPageText((await reuseCard()).oldPath),
      /0\.000 JD This card has been returned/,
    );
  });

  test("the old link shows neither the top-up nor the label", async () => {
    assert.doesNotMatch(await getPageText((await reuseCard()).oldPath), /7\.777|Gold 7/);
  });

  test("the new link shows no earlier movement", async () => {
    assert.deepEqual((await getPageText((await reuseCard()).newPath)).match(/[+−][\d.]+/g), [
      "+7.777",
    ]);
  });
});

describe("after an emptying refund and the next guest's top-up", () => {
  async function reuseCard() {
    const fixture = await createVenueWithCharge(server);
    const { entrance, stand, card } = fixture;
    const oldPath = await getLinkPath(fixture);
    const queuedCharge = stand.buildCharge(card, 1111);
    server.clock.advanceTime(MINUTE_MS);
    await entrance.bookRefund(card, 6500);
    await entrance.bookTopup(card, 7777);
    return { ...fixture, oldPath, queuedCharge };
  }

  async function listPageAmounts(fixture) {
    return (await getCardPageText(fixture)).match(/[+−][\d.]+/g);
  }

  test("the old link stays invalid once a new one exists", async () => {
    const fixture = await reuseCard();

    await getLinkPath(fixture);

    assert.equal((await guest.get(fixture.oldPath)).status, 404);
  });

  test("a replacement's link shows no earlier movement", async () => {
    const fixture = await reuseCard();

    const card = await fixture.venue.replaceCard(fixture.card);

    assert.deepEqual(await listPageAmounts({ ...fixture, card }), ["+7.777", "−7.777", "+7.777"]);
  });

  test("the new link omits an earlier charge that arrives late", async () => {
    const fixture = await reuseCard();

    await fixture.stand.syncOperations([fixture.queuedCharge]);

    assert.deepEqual(await listPageAmounts(fixture), ["+7.777"]);
  });

  test("the new link omits the reversal of an earlier charge", async () => {
    const fixture = await reuseCard();

    await fixture.manager.bookCompensation("reversal", fixture.charge);

    assert.deepEqual(await listPageAmounts(fixture), ["+7.777"]);
  });
});

test("the default entrance is named in the page's language", async () => {
  const fixture = await createVenueWithCard(server);
  await requireSuccess(
    fixture.manager.patch(`/stands/${fixture.entrance.standId}`, { name: "المدخل" }),
  );

  assert.match(await getCardPageText(fixture), /· Entrance/);
});
