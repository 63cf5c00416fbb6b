import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

export function getWorkspacePath(workspace) {
  return fileURLToPath(new URL(`../../${workspace}`, import.meta.url));
}

/** Runs Expo CLI in `workspace` with only the given EXPO_PUBLIC_* values, ignoring .env files. */
export function runExpo(args, { workspace = "mobile", apiUrl, sentryDsn } = {}) {
  return spawnSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: getWorkspacePath(workspace),
    encoding: "utf8",
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_SENTRY_DSN: sentryDsn,
    },
  });
}
