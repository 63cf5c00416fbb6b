import { buildApp } from "@naqra/server/app";
import { readConfig } from "@naqra/server/config";
import { createFakeClock } from "./clock.js";
import { createTestDatabase } from "./database.js";

export const PUBLIC_URL = "https://cards.naqra.test";

/** Returns the environment variables of a server on `database`. */
export function getServerEnvironment(database) {
  return {
    DATABASE_URL: database.url,
    JWT_SECRET: "a-test-secret-of-32-characters-or-more",
    PORT: "0",
    PUBLIC_URL,
    LOG_LEVEL: "silent",
  };
}

/**
 * Builds the real app on its own database, with a fake clock. `environment` overrides
 * configuration variables. The caller must call `close()`, which drops the database.
 */
export async function startTestServer({ environment, clock = createFakeClock(), ...options } = {}) {
  const database = options.database ?? (await createTestDatabase(options));
  const { pool } = database;
  const config = readConfig({ ...getServerEnvironment(database), ...environment });
  const app = await buildApp({ pool, config, clock });
  await app.ready();
  return {
    app,
    pool,
    config,
    clock,
    database,
    /** Listens on a free loopback port and resolves with the URL. */
    listen: () => app.listen({ port: config.port, host: config.host }),
    async close() {
      await app.close();
      await database.drop();
    },
  };
}
