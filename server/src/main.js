import closeWithGrace from "close-with-grace";
import { buildApp } from "./app.js";
import { readConfig } from "./config.js";
import { createPool } from "./database/createPool.js";
import { assertMigrated } from "./database/migrations.js";
import { createErrorReporter } from "./lib/createErrorReporter.js";
import { runCommand } from "./lib/runCommand.js";

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const config = readConfig(process.env);
  const pool = createPool(config.databaseUrl);
  await assertMigrated(pool);
  const errorReporter = await createErrorReporter(config.sentryDsn);
  const app = await buildApp({ pool, config, clock: Date, errorReporter });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) {
      app.log.error({ err }, "Closing after an uncaught error");
      errorReporter.reportError(err);
    }
    await app.close();
    await Promise.all([pool.end(), errorReporter.close()]);
  });

  await app.listen({ port: config.port, host: config.host });
});
