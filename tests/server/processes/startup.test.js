import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertFailure,
  assertRecords,
  createEmptyDatabase,
  getServerEnvironment,
  runConcurrently,
  runScript,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const { database } = server;
const environment = getServerEnvironment(database);

async function createEmptyEnvironment(context, options) {
  const emptyDatabase = await createEmptyDatabase(options);
  context.after(() => emptyDatabase.drop());
  return getServerEnvironment(emptyDatabase);
}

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
