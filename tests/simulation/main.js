// Usage: npm run simulate -- [--backend memory|postgres] [--seed N | --seed-count N]
//        npm run simulate -- --scenario event [--seed N]
import { parseArgs } from "node:util";
import { startMemoryBackend, startPostgresBackend } from "./backends.js";
import { listReachedCases } from "./coverage.js";
import { rehearseEvent } from "./event/rehearseEvent.js";
import { runSimulation, STEP_COUNT } from "./runSimulation.js";

const BACKENDS = {
  memory: { startBackend: startMemoryBackend, defaultSeedCount: 10_000 },
  postgres: { startBackend: startPostgresBackend, defaultSeedCount: 100 },
};
const PROGRESS_SEED_COUNT = 1000;

function parsePositiveInteger(optionName, text) {
  if (text === undefined) return null;
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`--${optionName} must be a positive integer, received ${text}`);
}

function parseOptions() {
  const stringOption = { type: "string" };
  const options = {
    scenario: { ...stringOption, default: "faults" },
    backend: stringOption,
    seed: stringOption,
    "seed-count": stringOption,
  };
  const { values } = parseArgs({ options });
  if (!["faults", "event"].includes(values.scenario)) {
    throw new Error(`--scenario must be faults or event, received ${values.scenario}`);
  }
  if (values.scenario === "event" && (values.backend || values["seed-count"])) {
    throw new Error("--scenario event takes neither --backend nor --seed-count");
  }
  if (values.backend && !Object.hasOwn(BACKENDS, values.backend)) {
    throw new Error(`--backend must be memory or postgres, received ${values.backend}`);
  }
  const seed = parsePositiveInteger("seed", values.seed);
  const defaultBackendNames = seed ? ["memory"] : Object.keys(BACKENDS);
  return {
    scenario: values.scenario,
    seed,
    seedCount: parsePositiveInteger("seed-count", values["seed-count"]),
    backendNames: values.backend ? [values.backend] : defaultBackendNames,
  };
}

async function replaySeed(backend, seed) {
  await runSimulation(backend, seed, console.log);
  console.log(`${backend.name}: seed ${seed} passed`);
}

async function runSeeds(backend, seedCount) {
  const startedAtMs = performance.now();
  const countsByCase = new Map();
  for (let seed = 1; seed <= seedCount; seed += 1) {
    for (const name of listReachedCases(await runSimulation(backend, seed))) {
      countsByCase.set(name, (countsByCase.get(name) ?? 0) + 1);
    }
    if (seed % PROGRESS_SEED_COUNT === 0) console.log(`${backend.name}: ${seed} of ${seedCount}`);
  }
  for (const name of [...countsByCase.keys()].sort()) {
    console.log(`${String(countsByCase.get(name)).padStart(9)}  ${name}`);
  }
  const seconds = Math.round((performance.now() - startedAtMs) / 1000);
  console.log(`${backend.name}: ${seedCount} seeds of ${STEP_COUNT} steps passed in ${seconds} s`);
}

async function simulateFaults({ seed, seedCount, backendNames }) {
  for (const backendName of backendNames) {
    const { startBackend, defaultSeedCount } = BACKENDS[backendName];
    const backend = await startBackend();
    try {
      if (seed) await replaySeed(backend, seed);
      else await runSeeds(backend, seedCount ?? defaultSeedCount);
    } finally {
      await backend.close();
    }
  }
}

const options = parseOptions();
if (options.scenario === "event") await rehearseEvent(options.seed ?? 1);
else await simulateFaults(options);
