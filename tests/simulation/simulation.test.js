import assert from "node:assert/strict";
import { after, test } from "node:test";
import { difference, once } from "es-toolkit";
import { startMemoryBackend, startPostgresBackend } from "./backends.js";
import { listReachedCases } from "./coverage.js";
import { runSimulation } from "./runSimulation.js";

const MEMORY_SEED_COUNT = 120;
const POSTGRES_SEEDS = [1, 2, 3];

const REQUIRED_CASES = [
  "alert refund_after_replacement",
  "alert refund_after_topup",
  "alert refund_cancelled",
  "alert repeated_slip",
  "alert topup_raised",
  "alert uncounted_split_cash",
  "alert unexplained_late_cash",
  "alert unreliable_device",
  "alert unreported_late_payment",
  "allowance offered for card_expired",
  "allowance offered for card_not_activated",
  "allowance used",
  "automatic acceptance of short_balance",
  "bank transfer topup",
  "cancel booked as refund_void",
  "cancel booked as topup_void",
  "cancel booked as undo",
  "charge precedes a grant",
  "clock set back",
  "corrected late topup",
  "corrected topup",
  "deleted spare used",
  "drawer cash_in",
  "drawer cash_out",
  "explained late cash",
  "free credit in transfer_in",
  "free credit in undo",
  "ignored undo",
  "late cash of the office",
  "late topup",
  "manager voids cash that they count",
  "offline activation",
  "online deposit_forfeit",
  "online deposit_return",
  "online promo_revoke",
  "online reversal",
  "online transfer_in",
  "online write_off",
  "payout from day cash",
  "queued cash_part_void",
  "queued deposit_return_void",
  "queued deposit_void",
  "queued tip_void",
  "result card_expired",
  "result interrupted",
  "result invalid_token",
  "result storage_failed",
  "returned row gets undo",
  "review card_on_hold",
  "review card_reissued",
  "review card_replaced",
  "review card_returned",
  "review deposit_not_due",
  "review negative_balance",
  "review short_balance",
  "review terms_declined",
  "shift changed after its count",
  "shift difference of thief",
  "shift recounted",
  "theft: counted top-up lowered",
  "theft: counted top-up raised",
  "theft: force-quit refund",
  "theft: invented slip",
  "theft: top-up entered again with less",
  "theft: top-up refunded at once",
  "theft: top-up with the clock set back",
  "theft: undone split",
  "theft: voided top-up",
  "unexplained late cash of thief after a theft",
  "voided payout from day cash",
];

const memoryBackend = startMemoryBackend();
const postgresBackend = await startPostgresBackend();
after(() => postgresBackend.close());

async function recordTrace(backend, seed) {
  const lines = [];
  await runSimulation(backend, seed, (line) => lines.push(line));
  return lines;
}

/** Resolves with the name of each case that a seed reached. Two tests share the one run. */
const runMemorySeeds = once(async () => {
  const caseNames = [];
  for (let seed = 1; seed <= MEMORY_SEED_COUNT; seed += 1) {
    caseNames.push(...listReachedCases(await runSimulation(memoryBackend, seed)));
  }
  return caseNames;
});

test("the ledger agrees with every screen on the in-memory server", async () => {
  await assert.doesNotReject(runMemorySeeds);
});

test("the fixed seeds reach every required case", async () => {
  assert.deepEqual(difference(REQUIRED_CASES, await runMemorySeeds()), []);
});

test("power loss fails the simulation when nothing is flushed", async () => {
  async function runSeedsWithoutFlushes() {
    for (let seed = 1; seed <= MEMORY_SEED_COUNT; seed += 1) {
      await runSimulation(memoryBackend, seed, () => {}, { areFlushesIgnored: true });
    }
  }

  await assert.rejects(
    runSeedsWithoutFlushes,
    ({ cause }) => cause instanceof assert.AssertionError,
  );
});

test("a seed replays with the same trace", async () => {
  assert.deepEqual(await recordTrace(memoryBackend, 1), await recordTrace(memoryBackend, 1));
});

for (const seed of POSTGRES_SEEDS) {
  test(`seed ${seed} passes on the real server with the in-memory server's trace`, async () => {
    const expectedTrace = await recordTrace(memoryBackend, seed);

    assert.deepEqual(await recordTrace(postgresBackend, seed), expectedTrace);
  });
}
