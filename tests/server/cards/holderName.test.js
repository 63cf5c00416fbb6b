import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  createVenueWithCard,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

async function createVenueWithHolder() {
  const fixture = await createVenueWithCard(server);
  await requireSuccess(fixture.entrance.patch(`/cards/${fixture.card.id}`, { holderName: "علي" }));
  return fixture;
}

test("a replacement keeps the holder name", async () => {
  const { venue, card } = await createVenueWithHolder();

  const newCard = await venue.replaceCard(card);

  assertFields(await venue.getCard(newCard), { holderName: "علي" });
});

for (const [responseName, sendRequest] of Object.entries({
  lookup: ({ stand, card }) => stand.get(`/cards/${card.uid}`),
  charge: ({ stand, card }) => stand.sendCharge(card, 1000),
  refusal: ({ stand, card }) => stand.sendCharge(card, 10_001),
})) {
  test(`the card in a stand's ${responseName} has no holderName`, async () => {
    const { body } = await sendRequest(await createVenueWithHolder());

    assert.equal("holderName" in body.card, false);
  });
}
