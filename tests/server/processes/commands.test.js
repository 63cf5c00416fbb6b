import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { fetchJson } from "../../support/server/chargeLoad.js";
import {
  assertFields,
  assertRecords,
  createApiClient,
  createEmptyDatabase,
  createTestVenue,
  createVenueWithCard,
  getServerEnvironment,
  PUBLIC_URL,
  requireSuccess,
  runAdminCommand,
  runConcurrently,
  runScript,
  setUpTestServer,
  startServerProcess,
  TEST_PASSWORD,
  TEST_PIN,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const { database } = server;
const environment = getServerEnvironment(database);

/** Asserts exit status 1 with a single line of output, and therefore no stack trace. */
function assertFailure({ exitCode, output }, expectedMessage) {
  assert.match(output, expectedMessage);
  assert.deepEqual(
    { exitCode, lineCount: output.trim().split("\n").length },
    { exitCode: 1, lineCount: 1 },
  );
}

function signIn(email, password) {
  return createApiClient(server).post("/auth/login", { email, password });
}

async function createEmptyEnvironment(context, options) {
  const emptyDatabase = await createEmptyDatabase(options);
  context.after(() => emptyDatabase.drop());
  return getServerEnvironment(emptyDatabase);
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

describe("the server exits with one message", { concurrency: 2 }, () => {
  test("without DATABASE_URL and JWT_SECRET", async () => {
    assertFailure(
      await runScript("main.js", {}),
      /DATABASE_URL: must be set.*JWT_SECRET: must be set/,
    );
  });

  test("that names every invalid variable", async () => {
    const variables = {
      JWT_SECRET: "a".repeat(31),
      PORT: "http",
      PUBLIC_URL: "naqra",
      TRUST_PROXY: "proxy",
      LOG_LEVEL: "all",
    };

    const result = await runScript("main.js", { ...environment, ...variables });

    assertFailure(result, new RegExp(Object.keys(variables).join(".*")));
  });

  test("when its database does not exist", async () => {
    const DATABASE_URL = database.url.replace(database.name, `${database.name}_missing`);

    assertFailure(
      await runScript("main.js", { ...environment, DATABASE_URL }),
      /DATABASE_URL.*_missing/,
    );
  });

  test("when its database is not migrated", async (context) => {
    assertFailure(
      await runScript("main.js", await createEmptyEnvironment(context)),
      /npm run migrate/,
    );
  });

  test("when its port is in use", async () => {
    const { port } = new URL(await server.listen());

    assertFailure(await runScript("main.js", { ...environment, PORT: port }), /already in use/);
  });
});

describe("migrate", () => {
  test("applies each migration once when two commands run concurrently", async (context) => {
    const emptyEnvironment = await createEmptyEnvironment(context);

    const results = await runConcurrently(2, () => runScript("migrate.js", emptyEnvironment));

    assertRecords(results, [{ exitCode: 0 }, { exitCode: 0 }]);
    assert.equal(results.filter(({ output }) => output.includes("Applied")).length, 1);
  });

  test("refuses a LATIN1 database", async (context) => {
    const latinEnvironment = await createEmptyEnvironment(context, { encoding: "LATIN1" });

    assertFailure(await runScript("migrate.js", latinEnvironment), /must be UTF8, received LATIN1/);
  });
});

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
