import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertError,
  createVenueWithCard,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";
import { changeStand } from "../../support/server/settlementActions.js";

const server = await setUpSharedServer();

const SENDERS_BY_CHANGE = {
  "a terms answer": ({ entrance, spareCard }) =>
    entrance.post(`/cards/${spareCard.id}/terms`, { termsAnswer: "accepted", termsLang: "ar" }),
  "a hold": ({ entrance, card }) => entrance.patch(`/cards/${card.id}`, { status: "hold" }),
  "a replacement": ({ entrance, card, spareCard }) =>
    entrance.post(`/cards/${card.id}/replace`, { newUid: spareCard.uid }),
  "a return": ({ entrance, card }) => entrance.post(`/cards/${card.id}/return`),
};

async function createFixture({ balanceMinor = 0 } = {}) {
  const fixture = await createVenueWithCard(server, { balanceMinor });
  return { ...fixture, spareCard: await fixture.venue.addSpareCard() };
}

function archiveEntrance({ manager, entrance }) {
  return changeStand({ manager, stand: entrance }, { archived: true });
}

for (const [change, sendChange] of Object.entries(SENDERS_BY_CHANGE)) {
  test(`${change} from an archived entrance is refused`, async () => {
    const fixture = await createFixture();
    await archiveEntrance(fixture);

    assertError(await sendChange(fixture), 409, "stand_archived");
  });

  test(`the retry of ${change} succeeds after its entrance is archived`, async () => {
    const fixture = await createFixture();
    await requireSuccess(sendChange(fixture));
    await archiveEntrance(fixture);

    assert.equal((await sendChange(fixture)).status, 200);
  });
}

test("an archived entrance's replacement leaves the balance on the old card", async () => {
  const fixture = await createFixture({ balanceMinor: 4000 });
  await archiveEntrance(fixture);

  await SENDERS_BY_CHANGE["a replacement"](fixture);

  const { card } = await requireSuccess(fixture.manager.get(`/cards/${fixture.card.uid}`));
  assert.equal(card.balanceMinor, 4000);
});
