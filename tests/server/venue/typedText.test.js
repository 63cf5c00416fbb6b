import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  buildNewStand,
  createApiClient,
  createTestVenue,
  createVenueWithCard,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

describe("a card search", async () => {
  const venue = await createTestVenue(server);
  for (const label of ["أحمد", "هبة", "هبة الله", "عبد الله"]) await venue.addSpareCard({ label });

  for (const [description, role, parameters, expectedLabels] of [
    ["finds أحمد by احمد", "entrance", { query: "احمد" }, ["أحمد"]],
    ["finds هبة by هبه", "manager", { query: "هبه" }, ["هبة", "هبة الله"]],
    ["finds the whole label هبة by هبه", "entrance", { label: "هبه" }, ["هبة"]],
    ["finds عبد الله by عبدالله", "entrance", { query: "عبدالله" }, ["عبد الله"]],
    ["ignores U+200F", "entrance", { query: "\u200Fأحمد\u200F" }, ["أحمد"]],
    [
      "matches whole labels only for 3 letters and a vowel mark",
      "entrance",
      { query: "هِبة" },
      ["هبة"],
    ],
    ["lists no card for 4 tatweels", "entrance", { query: "ــــ" }, []],
  ]) {
    test(description, async () => {
      const { body } = await venue[role].get(`/cards?${new URLSearchParams(parameters)}`);

      assert.deepEqual(
        body.cards.map(({ label }) => label),
        expectedLabels,
      );
    });
  }
});

test("sign-in ignores U+200F in the email", async () => {
  const { email, password } = await createTestVenue(server);
  const credentials = { email: `\u200F${email}\u200F`, password };

  const { status } = await createApiClient(server).post("/auth/login", credentials);

  assert.equal(status, 200);
});

test("a stand name of only U+200F is invalid", async () => {
  const { manager } = await createTestVenue(server);

  const response = await manager.post("/stands", buildNewStand({ name: "\u200F" }));

  assertError(response, 400, "invalid_input");
});

describe("stands 1, 2 and 10", async () => {
  const { venue, manager, card, dayId } = await createVenueWithCard(server);
  for (const name of ["Stand 10", "Stand 2", "Stand 1"]) {
    const stand = await venue.addStand({ name });
    await stand.bookCharge(card, 1000);
  }
  const { date } = await venue.closeDay(dayId);

  for (const [path, listKey, nameKey, query = ""] of [
    ["/stands", "stands", "name"],
    ["/dashboard", "stands", "name"],
    ["/staff", "staff", "standName"],
    ["/devices", "devices", "standName"],
    ["/settlement", "stands", "name", `from=${date}&to=${date}`],
  ]) {
    test(`are in numeric order in GET ${path}`, async () => {
      const body = await requireSuccess(manager.get(`${path}?${query}`));

      const names = body[listKey].map((row) => row[nameKey]);
      assert.deepEqual(
        names.filter((name) => name?.startsWith("Stand")),
        ["Stand 1", "Stand 2", "Stand 10"],
      );
    });
  }
});
