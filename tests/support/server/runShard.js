import { readdirSync } from "node:fs";
import { describe } from "node:test";

const SERVER_TESTS_URL = new URL("../../server/", import.meta.url);
const SHARD_COUNT = 2;

/**
 * Runs every SHARD_COUNT-th file of tests/server in this process, one after the other. Loading the
 * server takes longer than the tests of most files. `node --test FILE` runs one file alone.
 * The long tests in processes/ would unbalance the shards, so they run as separate files.
 */
export async function runShard(shardIndex) {
  const filePaths = readdirSync(SERVER_TESTS_URL, { recursive: true })
    .filter((filePath) => filePath.endsWith(".test.js") && !filePath.startsWith("processes"))
    .sort()
    .filter((_filePath, fileIndex) => fileIndex % SHARD_COUNT === shardIndex);
  for (const filePath of filePaths) {
    await describe(filePath, () => import(new URL(filePath, SERVER_TESTS_URL)));
  }
}
