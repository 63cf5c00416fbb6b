import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertRecords,
  createTestVenue,
  createVenueWithCard,
  listIds,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

async function listGroups({ manager }) {
  return (await requireSuccess(manager.get("/review-groups"))).reviewGroups;
}

function acceptGroup({ manager }, group) {
  return manager.post("/review-groups/accept", group);
}

async function listAcceptanceEntries({ manager }) {
  const { entries } = await requireSuccess(manager.get("/activity"));
  return entries.filter(({ action }) => action === "reviews_accepted");
}

/** Leaves two charges, of 11,000 and 2000, pending with `short_balance`. */
async function createVenueWithGroup() {
  const fixture = await createVenueWithCard(server);
  const { venue, stand, card } = fixture;
  const charges = [stand.buildCharge(card, 11_000), stand.buildCharge(card, 2000)];
  await stand.syncOperations(charges);
  const [group] = await listGroups(venue);
  return { ...fixture, charges, group };
}

/** Adds a charge of 500 at Candles on the same card, and one of 300 on a held card. */
async function createVenueWithThreeGroups() {
  const fixture = await createVenueWithGroup();
  const { venue, stand, card } = fixture;
  const otherStand = await venue.addStand({ name: "Candles" });
  await otherStand.syncOperations([otherStand.buildCharge(card, 500)]);
  const heldCard = await venue.holdCard(await venue.addActiveCard({ balanceMinor: 1000 }));
  await stand.syncOperations([stand.buildCharge(heldCard, 300)]);
  return fixture;
}

test("pending reviews are grouped by stand and reason, largest total first", async () => {
  const { venue } = await createVenueWithThreeGroups();

  assertRecords(await listGroups(venue), [
    {
      standName: "Mulled Drinks",
      reviewReason: "short_balance",
      movementCount: 2,
      amountMinor: 13_000,
    },
    { standName: "Candles", reviewReason: "short_balance", movementCount: 1, amountMinor: 500 },
    {
      standName: "Mulled Drinks",
      reviewReason: "card_on_hold",
      movementCount: 1,
      amountMinor: 300,
    },
  ]);
});

test("GET /movements filters by reviewReason", async () => {
  const { venue } = await createVenueWithThreeGroups();

  assertRecords(await venue.listMovements("review=pending&reviewReason=card_on_hold"), [
    { amountMinor: 300 },
  ]);
});

describe("accepting a group", () => {
  test("leaves other stands and reasons pending", async () => {
    const { venue, group } = await createVenueWithThreeGroups();

    await requireSuccess(acceptGroup(venue, group));

    assertRecords(await listGroups(venue), [{ amountMinor: 500 }, { amountMinor: 300 }]);
  });

  test("with a null standId accepts the reason at every stand", async () => {
    const { venue } = await createVenueWithThreeGroups();
    const [, newestGroup] = await listGroups(venue);

    await requireSuccess(
      acceptGroup(venue, { ...newestGroup, standId: null, movementCount: 3, amountMinor: 13_500 }),
    );

    assertRecords(await listGroups(venue), [{ reviewReason: "card_on_hold" }]);
  });

  test("leaves a review that arrived after the confirmation pending", async () => {
    const { venue, stand, card, group } = await createVenueWithGroup();
    const laterCharge = stand.buildCharge(card, 700);
    await stand.syncOperations([laterCharge]);

    await requireSuccess(acceptGroup(venue, group));

    assert.deepEqual(listIds(await venue.listMovements("review=pending")), [laterCharge.id]);
  });

  test("is refused after another manager has reversed one of its movements", async () => {
    const { venue, manager, charges, group } = await createVenueWithGroup();
    await manager.bookCompensation("reversal", charges[1]);

    const response = await acceptGroup(venue, group);

    assertError(response, 409, "reviews_changed");
    assertRecords(await listGroups(venue), [{ movementCount: 1, amountMinor: 11_000 }]);
  });

  test("is refused with another total", async () => {
    const { venue, group } = await createVenueWithGroup();

    assertError(await acceptGroup(venue, { ...group, amountMinor: 1 }), 409, "reviews_changed");
  });

  test("is recorded in the activity log", async () => {
    const { venue, group } = await createVenueWithGroup();

    await requireSuccess(acceptGroup(venue, group));

    const details = {
      standName: "Mulled Drinks",
      reviewReason: "short_balance",
      type: "charge",
      movementCount: 2,
      amountMinor: 13_000,
    };
    assertRecords(await listAcceptanceEntries(venue), [{ staffName: "Maha", details }]);
  });

  test("twice at the same time applies once", async () => {
    const { venue, group } = await createVenueWithGroup();

    const responses = await Promise.all([acceptGroup(venue, group), acceptGroup(venue, group)]);

    assert.deepEqual(responses.map(({ body }) => body.acceptedCount).sort(), [0, 2]);
    assert.equal((await listAcceptanceEntries(venue)).length, 1);
  });

  test("from another venue accepts nothing", async () => {
    const { venue, group } = await createVenueWithGroup();

    await acceptGroup(await createTestVenue(server), group);

    assert.deepEqual(await listGroups(venue), [group]);
  });
});
