import { readdirSync } from "node:fs";
import { describe } from "node:test";
import { runWithSharedServer } from "./setUpTestServer.js";

const TESTS_URL = new URL("../../", import.meta.url);
const TEST_FILE_PATTERN = /^(domain|server).+\.test\.js$/;
const SHARD_COUNT = 2;

/**
 * Runs every SHARD_COUNT-th file of tests/domain and tests/server in this process, one after the
 * other. Loading the code takes longer than the tests of most files. `node --test FILE` runs one
 * file alone.
 */
export function runShard(shardIndex) {
  const filePaths = readdirSync(TESTS_URL, { recursive: true })
    .filter((filePath) => TEST_FILE_PATTERN.test(filePath))
    .sort()
    .filter((_filePath, fileIndex) => fileIndex % SHARD_COUNT === shardIndex);
  return runWithSharedServer(async () => {
    for (const filePath of filePaths) {
      await describe(filePath, () => import(new URL(filePath, TESTS_URL)));
    }
  });
}
