import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { runCommand } from "@naqra/server/lib/runCommand";
import { concurrently } from "concurrently";
import {
  assertCanCreateDatabases,
  assertPostgresAvailable,
} from "../server/assertPostgresAvailable.js";
import { dropDatabase, getDatabaseName, hasDatabase } from "../server/database.js";
import { prepareDemoDatabase } from "../server/prepareDemoDatabase.js";
import { formatSummary } from "./formatSummary.js";
import { getLocalNetworkHost, requireAvailablePort } from "./network.js";

const DEV_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

/** Runs `task` to completion, and only then exits if SIGINT arrived in the meantime. */
async function runUninterrupted(task) {
  let isInterrupted = false;
  function deferInterrupt() {
    if (!isInterrupted) console.log("\nStopping as soon as the database is complete…");
    isInterrupted = true;
  }

  process.on("SIGINT", deferInterrupt);
  const result = await task();
  process.off("SIGINT", deferInterrupt);
  if (isInterrupted) process.exit(0);
  return result;
}

async function prepareDatabase({ shouldReset }) {
  const databaseName = getDatabaseName();
  if (shouldReset || !(await hasDatabase(databaseName))) await assertCanCreateDatabases();
  console.log(`Preparing the database ${databaseName}…`);
  if (shouldReset) await dropDatabase(databaseName);
  return prepareDemoDatabase({ databaseName });
}

async function runProcesses({ serverPort, metroPort, networkHost }) {
  const server = {
    name: "server",
    command: "node server/main.js",
    env: {
      PORT: serverPort,
      PUBLIC_URL: process.env.PUBLIC_URL || `http://${networkHost}:${serverPort}`,
    },
  };
  const metro = {
    name: "metro",
    command: `expo start --dev-client --web --port ${metroPort}`,
    env: {
      EXPO_PUBLIC_API_PORT: serverPort,
      // With these, Expo CLI needs neither internet access nor a display.
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      BROWSER: "none",
    },
  };

  const { result } = concurrently([server, metro], {
    cwd: DEV_DIRECTORY,
    killOthersOn: ["failure", "success"],
    prefixColors: ["green", "blue"],
  });
  try {
    await result;
  } catch {
    // concurrently has already printed the output and exit code of the failed process.
    process.exitCode = 1;
  }
}

await runCommand(async () => {
  const { values: options } = parseArgs({ options: { reset: { type: "boolean" } } });
  await assertPostgresAvailable();
  const serverPort = await requireAvailablePort("PORT", 3000);
  const metroPort = await requireAvailablePort("METRO_PORT", 8081);
  if (serverPort === metroPort) {
    throw new Error(`PORT and METRO_PORT must differ, received ${serverPort} for both.`);
  }

  const { seededVenues } = await runUninterrupted(() =>
    prepareDatabase({ shouldReset: options.reset }),
  );
  const addresses = { serverPort, metroPort, networkHost: getLocalNetworkHost() };
  console.log(formatSummary({ ...addresses, seededVenues }));
  await runProcesses(addresses);
});
