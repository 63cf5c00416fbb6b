import closeWithGrace from "close-with-grace";
import { buildApp } from "./app.js";
import { readConfig } from "./config.js";
import { createPool } from "./database/createPool.js";
import { assertMigrated } from "./database/migrations.js";
import { runCommand } from "./lib/runCommand.js";

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const config = readConfig(process.env);
  const pool = createPool(config.databaseUrl);
  await assertMigrated(pool);
  const app = await buildApp({ pool, config, clock: Date });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) app.log.error({ err }, "Closing after an uncaught error");
    await app.close();
    await pool.end();
  });

  await app.listen({ port: config.port, host: config.host });
});
