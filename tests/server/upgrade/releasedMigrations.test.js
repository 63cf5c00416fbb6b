import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

// A deployed database never runs these again, so a schema change needs a new migration.
const RELEASED_MIGRATION_HASHES = {
  "1799280000000_venues.sql": "1fdc808409f05ed9971e48cac2fe5042af928cd1338363824dd63e838e325d43",
  "1799280000001_ledger.sql": "ff5e4cc76ad01ea17d82d7eeb9634249738c66d7b61e235773483a224c4b21ec",
  "1799280000002_ledger_triggers.sql":
    "3f78bedab3f8ad0503a6664fc3de9c8d54c5c794a5ba241cf1f79ad39bb0aad3",
};

for (const [fileName, expectedHash] of Object.entries(RELEASED_MIGRATION_HASHES)) {
  test(`released migration ${fileName} is unchanged`, async () => {
    const fileUrl = new URL(`../../../server/migrations/${fileName}`, import.meta.url);

    const text = await readFile(fileUrl, "utf8");

    assert.equal(hash("sha256", text.replaceAll("\r\n", "\n")), expectedHash);
  });
}
