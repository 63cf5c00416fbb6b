import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import {
  assertError,
  buildBinding,
  buildNewStand,
  buildRedemption,
  createApiClient,
  createTestVenue,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";
import { changeStand } from "../../support/server/settlementActions.js";

const server = await setUpSharedServer();
const TAKEN_NAME = "mulled  DRINKS";

function assertDuplicate(response) {
  assertError(response, 409, "duplicate_stand_name");
}

/** Resolves with a function that redeems one pairing code for a new stand. */
async function createRedeemer(manager) {
  const fields = { id: randomUUID(), role: "stand", standId: null };
  const { code } = await requireSuccess(manager.post("/pairing-codes", fields));
  return (name) =>
    createApiClient(server).post(
      "/pairing-codes/redeem",
      buildRedemption(code, { newStand: buildNewStand({ name }) }),
    );
}

describe("a name that an unarchived stand has", () => {
  test("is refused in the setup with the password", async () => {
    const venue = await createTestVenue(server);
    await venue.addStand({ name: "قهوة أبو علي" });

    assertDuplicate(
      await venue.getAccountClient().post("/stands", buildNewStand({ name: "قهوه ابوعلي" })),
    );
  });

  test("is refused in pairing", async () => {
    const redeemCode = await createRedeemer((await createTestVenue(server)).manager);

    assertDuplicate(await redeemCode(TAKEN_NAME));
  });

  test("leaves the pairing code usable", async () => {
    const redeemCode = await createRedeemer((await createTestVenue(server)).manager);
    await redeemCode(TAKEN_NAME);

    assert.equal((await redeemCode("Toys")).status, 200);
  });

  test("is refused in a renaming", async () => {
    const venue = await createTestVenue(server);
    const { standId } = await venue.addStand({ name: "Toys" });

    assertDuplicate(await venue.manager.patch(`/stands/${standId}`, { name: TAKEN_NAME }));
  });

  test("is given to one of two concurrent requests", async () => {
    const { manager } = await createTestVenue(server);
    const createStand = () => manager.post("/stands", buildNewStand({ name: "Toys" }));

    const responses = await Promise.all([createStand(), createStand()]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });
});

describe("an archived stand whose name a new stand has taken", () => {
  async function createVenueWithReusedName() {
    const venue = await createTestVenue(server);
    await changeStand(venue, { archived: true });
    await venue.addStand({ name: TAKEN_NAME });
    return venue;
  }

  test("cannot be restored with that name", async () => {
    const { manager, stand } = await createVenueWithReusedName();

    assertDuplicate(await manager.patch(`/stands/${stand.standId}`, { archived: false }));
  });

  test("can be restored with another name", async () => {
    const venue = await createVenueWithReusedName();

    const { stand } = await changeStand(venue, { archived: false, name: "Hot Drinks" });

    assert.equal(stand.archived, false);
  });
});

test("a default entrance gets a number when a stand has its name", async () => {
  const venue = await createTestVenue(server);
  await changeStand({ ...venue, stand: venue.entrance }, { archived: true });
  await changeStand(venue, { name: "المدخل" });

  await requireSuccess(
    venue.getAccountClient().put(`/devices/${randomUUID()}`, buildBinding({ role: "entrance" })),
  );

  const { stands } = await requireSuccess(venue.manager.get("/stands"));
  assert.equal(
    stands.find(({ kind, archived }) => kind === "entrance" && !archived).name,
    "المدخل 2",
  );
});
