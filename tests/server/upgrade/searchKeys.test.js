import assert from "node:assert/strict";
import { test } from "node:test";
import { startUpgradedServer } from "../../support/server/upgradedServer.js";

const STORED_LABELS = ["أحمد", "هبة", "إيمان", "مؤمن", "آلاء", "وائل\u200F"];
const QUERIES = ["احمد", "هبه", "ايمان", "مومن", "الاء", "وايل"];

for (const encoding of ["UTF8", "SQL_ASCII"]) {
  test(`a spelling variant finds each label of release 1.0 in a ${encoding} database with the C locale`, async (context) => {
    const server = await startUpgradedServer({ encoding });
    context.after(() => server.close());

    const responses = await Promise.all(
      QUERIES.map((query) =>
        server.devices.manager.get(`/cards?${new URLSearchParams({ query })}`),
      ),
    );

    assert.deepEqual(
      responses.map(({ body }) => body.cards[0]?.label),
      STORED_LABELS,
    );
  });
}
