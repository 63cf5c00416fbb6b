import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import {
  assertFailure,
  assertFields,
  assertRecords,
  createApiClient,
  createTestVenue,
  createVenueWithCard,
  requireSuccess,
  runAdminCommand,
  runConcurrently,
  setUpTestServer,
  TEST_PASSWORD,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const { database } = server;

function signIn(email, password) {
  return createApiClient(server).post("/auth/login", { email, password });
}

// These tests mostly wait for a child process, so two run at a time.
describe("the admin command", { concurrency: 2 }, () => {
  function createVenue({ email, currency = "ILS", password = "a long password" }) {
    const args = [
      "--name",
      "نادي القمر",
      "--type",
      "night",
      "--currency",
      currency,
      "--email",
      email,
    ];
    return runAdminCommand(database, ["create-venue", ...args], `${password}\n`);
  }

  test("create-venue issues an account with the password from standard input", async () => {
    await createVenue({ email: "new@naqra.test" });

    const credentials = await requireSuccess(signIn("new@naqra.test", "a long password"));

    const { body } = await createApiClient(server, credentials).get("/venue");
    assertFields(body.venue, { name: "نادي القمر", type: "night", currency: "ILS" });
  });

  test("create-venue refuses an email in use", async () => {
    const { email } = await createTestVenue(server);

    assertFailure(await createVenue({ email }), /already exists/);
  });

  test("create-venue refuses a short password", async () => {
    assertFailure(
      await createVenue({ email: "a@naqra.test", password: "short" }),
      /8 to 200 characters/,
    );
  });

  test("create-venue refuses another currency", async () => {
    assertFailure(await createVenue({ email: "a@naqra.test", currency: "USD" }), /JOD.*ILS/);
  });

  test("list-venues prints each venue with its email", async () => {
    const { id, email } = await createTestVenue(server);

    const { output } = await runAdminCommand(database, ["list-venues"]);

    assert.match(output, new RegExp(`${id}.*Winter Market.*${email}`));
  });

  test("list-venues prints the active devices, their oldest version and the recent sales", async () => {
    const { venue, stand, entrance, card } = await createVenueWithCard(server);
    await stand.bookCharge(card, 3500);
    await stand.syncOperations([], { appVersion: "1.0.9" });
    await entrance.syncOperations([], { appVersion: "1.0.10" });
    // The command uses the real clock.
    await server.pool.query("UPDATE days SET date = current_date WHERE venue_id = $1", [venue.id]);

    const { output } = await runAdminCommand(database, ["list-venues"]);

    assert.match(output, new RegExp(`${venue.id}.* 3 .*'1\\.0\\.9'.*'3\\.500'`));
  });

  for (const [commandNames, expectedStatus] of [
    [["suspend-venue"], 403],
    [["suspend-venue", "resume-venue"], 201],
  ]) {
    test(`a top-up after ${commandNames.at(-1)} returns ${expectedStatus}`, async () => {
      const { venue, entrance, card } = await createVenueWithCard(server);
      for (const name of commandNames) {
        await runAdminCommand(database, [name, "--email", venue.email]);
      }

      assert.equal((await entrance.sendTopup(card, 1000)).status, expectedStatus);
    });
  }

  function changeEmail(email, newEmail) {
    return runAdminCommand(database, ["change-email", "--email", email, "--new-email", newEmail]);
  }

  test("change-email moves the sign-in to the new email", async () => {
    const { email } = await createTestVenue(server);

    await changeEmail(email, "Changed@naqra.test");

    const responses = [email, "changed@naqra.test"].map((text) => signIn(text, TEST_PASSWORD));
    assertRecords(await Promise.all(responses), [{ status: 401 }, { status: 200 }]);
  });

  test("change-email refuses an email in use", async () => {
    const [first, second] = await runConcurrently(2, () => createTestVenue(server));

    assertFailure(await changeEmail(first.email, second.email), /already exists/);
  });

  describe("reset-password", () => {
    let venue;

    before(async () => {
      venue = await createTestVenue(server);
      await runAdminCommand(database, ["reset-password", "--email", venue.email], "a new password");
    });

    for (const [description, sendRequest, expectedStatus] of [
      ["stores the new password", () => signIn(venue.email, "a new password"), 200],
      ["invalidates the old password", () => signIn(venue.email, TEST_PASSWORD), 401],
      ["invalidates account tokens", () => venue.getAccountClient().get("/venue"), 401],
      ["keeps device tokens valid", () => venue.manager.get("/venue"), 200],
    ]) {
      test(description, async () => {
        assert.equal((await sendRequest()).status, expectedStatus);
      });
    }
  });

  test("reset-password refuses an unknown email", async () => {
    const args = ["reset-password", "--email", "unknown@naqra.test"];

    assertFailure(await runAdminCommand(database, args, "a new password"), /No account has email/);
  });

  test("verify-ledger exits 1 and names a card whose balance differs", async () => {
    const { card } = await createVenueWithCard(server);
    await server.pool.query("UPDATE cards SET balance_minor = 9999 WHERE id = $1", [card.id]);

    assertFailure(
      await runAdminCommand(database, ["verify-ledger"]),
      new RegExp(`${card.id}.*9999.*10000`),
    );
  });
});
