import { readDatabaseUrl } from "./config.js";
import { createPool } from "./database/createPool.js";
import { applyMigrations } from "./database/migrations.js";
import { runCommand } from "./lib/runCommand.js";

await runCommand(async () => {
  const pool = createPool(readDatabaseUrl(process.env), { queryTimeoutMs: 0 });
  const migrationNames = await applyMigrations(pool);
  await pool.end();
  for (const name of migrationNames) console.log(`Applied ${name}`);
  console.log("The database is up to date.");
});
