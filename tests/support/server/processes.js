import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { waitUntil } from "./concurrency.js";

const PROCESS_TIMEOUT_MS = 120_000;

/** `exitPromise` resolves with `{ exitCode, output }`, where `output` has both output streams. */
function spawnScript(scriptPath, { args = [], environment, input }) {
  const filePath = fileURLToPath(new URL(`../../../server/src/${scriptPath}`, import.meta.url));
  // Only PostgreSQL's own variables are inherited, so the caller's configuration has no effect.
  const inheritedEntries = Object.entries(process.env).filter(([name]) =>
    /^(PG|USER$|HOME$)/.test(name),
  );
  const child = spawn(process.execPath, [filePath, ...args], {
    env: { ...Object.fromEntries(inheritedEntries), ...environment },
    timeout: PROCESS_TIMEOUT_MS,
    killSignal: "SIGKILL",
  });
  const chunks = [];
  child.stdout.on("data", (chunk) => chunks.push(chunk));
  child.stderr.on("data", (chunk) => chunks.push(chunk));
  child.stdin.end(input);
  const getOutput = () => Buffer.concat(chunks).toString();
  const exitPromise = once(child, "close").then(([exitCode]) => ({
    exitCode,
    output: getOutput(),
  }));
  return { child, getOutput, exitPromise };
}

/** Runs a script of server/src to its end, and resolves with `{ exitCode, output }`. */
export function runScript(scriptPath, environment) {
  return spawnScript(scriptPath, { environment }).exitPromise;
}

export function runAdminCommand(database, args, input) {
  const environment = { DATABASE_URL: database.url };
  return spawnScript("admin/main.js", { args, environment, input }).exitPromise;
}

/** Asserts exit status 1 with a single line of output, and therefore no stack trace. */
export function assertFailure({ exitCode, output }, expectedMessage) {
  assert.match(output, expectedMessage);
  assert.deepEqual(
    { exitCode, lineCount: output.trim().split("\n").length },
    { exitCode: 1, lineCount: 1 },
  );
}

/**
 * Runs `node server/src/main.js` on a free loopback port until the test of `context` ends. With
 * node:test's `{ after }` as `context`, it runs until the file ends.
 */
export async function startServerProcess(context, environment, logLevel = "info") {
  const { child, getOutput, exitPromise } = spawnScript("main.js", {
    environment: { ...environment, LOG_LEVEL: logLevel },
  });

  function stopProcess(signal) {
    child.kill(signal);
    return exitPromise;
  }

  context.after(() => stopProcess("SIGKILL"));
  const [url] = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited at startup: ${getOutput()}`);
    return getOutput().match(/http:\/\/127\.0\.0\.1:\d+/);
  });
  return { url, stopProcess };
}
