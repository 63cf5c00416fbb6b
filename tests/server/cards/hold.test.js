import { test } from "node:test";
import {
  assertError,
  assertFields,
  createVenueWithCard,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

function sendChanges(device, card, changes) {
  return device.patch(`/cards/${card.id}`, changes);
}

async function createVenueWithDisputedCard() {
  const fixture = await createVenueWithCard(server);
  await requireSuccess(
    sendChanges(fixture.manager, fixture.card, { status: "hold", holdReason: "disputed" }),
  );
  return fixture;
}

test("the entrance holds an active card as lost", async () => {
  const { entrance, card } = await createVenueWithCard(server);

  const { body } = await sendChanges(entrance, card, { status: "hold" });

  assertFields(body.card, { status: "hold", holdReason: "lost" });
});

for (const changes of [{ status: "active" }, { holdReason: "disputed" }, { label: null }]) {
  test(`the entrance cannot send ${JSON.stringify(changes)}`, async () => {
    const { venue, entrance, card } = await createVenueWithCard(server);
    await venue.holdCard(card);

    assertError(await sendChanges(entrance, card, changes), 403, "wrong_role");
  });
}

test("the entrance cannot change a disputed hold to lost", async () => {
  const { entrance, card } = await createVenueWithDisputedCard();

  assertError(await sendChanges(entrance, card, { holdReason: "lost" }), 409, "card_disputed");
});

test("a disputed card cannot be replaced", async () => {
  const { venue, entrance, card } = await createVenueWithDisputedCard();
  const { uid } = await venue.addSpareCard();

  assertError(
    await entrance.post(`/cards/${card.id}/replace`, { newUid: uid }),
    409,
    "card_disputed",
  );
});

for (const [changes, holdReason] of [
  [{ status: "hold" }, "disputed"],
  [{ holdReason: "lost" }, "lost"],
  [{ status: "active" }, null],
]) {
  test(`a manager's ${JSON.stringify(changes)} gives a disputed card holdReason ${holdReason}`, async () => {
    const { manager, card } = await createVenueWithDisputedCard();

    assertFields((await sendChanges(manager, card, changes)).body.card, { holdReason });
  });
}
