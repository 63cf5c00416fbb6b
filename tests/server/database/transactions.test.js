import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { prepareStatement, queryRows, runTransaction } from "@naqra/server/database/query";
import { createEmptyDatabase } from "../../support/server/index.js";

async function createPoolWithTable(context) {
  const { pool, drop } = await createEmptyDatabase();
  context.after(drop);
  await pool.query("CREATE TABLE items (id integer)");
  return pool;
}

test("a transaction that throws writes nothing", async (context) => {
  const pool = await createPoolWithTable(context);

  const transaction = runTransaction(pool, async (client) => {
    await client.query("INSERT INTO items VALUES (1)");
    throw new Error("Test failure");
  });

  await assert.rejects(transaction, /Test failure/);
  assert.deepEqual(await queryRows(pool, "SELECT * FROM items"), []);
});

describe("a prepared statement that a migration invalidates", () => {
  /** Resolves with a function that executes the statement in a transaction. */
  async function createInvalidatedStatement(context) {
    const pool = await createPoolWithTable(context);
    const statement = prepareStatement("SELECT * FROM items");
    const listItems = () => runTransaction(pool, (client) => queryRows(client, statement));
    await listItems();
    await pool.query("ALTER TABLE items ADD COLUMN name text");
    return listItems;
  }

  test("fails at its next execution", async (context) => {
    const listItems = await createInvalidatedStatement(context);

    await assert.rejects(listItems(), { code: "0A000" });
  });

  test("succeeds on a retry", async (context) => {
    const listItems = await createInvalidatedStatement(context);
    await Promise.allSettled([listItems()]);

    assert.deepEqual(await listItems(), []);
  });
});
