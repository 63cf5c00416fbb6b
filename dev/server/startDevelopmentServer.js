import { buildApp } from "@naqra/server/app";
import { createPool } from "@naqra/server/database/createPool";
import { addBrowserSupport } from "./browserSupport.js";
import { createDevelopmentConfig } from "./config.js";

/**
 * Starts the real server with browser support, on a migrated database. Port 0 selects a free
 * port. `publicUrl` defaults to the server's own URL. The caller must call `close()`.
 */
export async function startDevelopmentServer({
  databaseUrl,
  port = 0,
  host = "127.0.0.1",
  publicUrl,
  logLevel,
  clock = Date,
}) {
  const config = createDevelopmentConfig({ databaseUrl, publicUrl, logLevel });
  const pool = createPool(databaseUrl);
  const app = await buildApp({ pool, config, clock });
  addBrowserSupport(app);

  async function closeServer() {
    await app.close();
    await pool.end();
  }

  try {
    const url = await app.listen({ port, host });
    config.publicUrl ??= url;
    return { url, port: app.server.address().port, app, pool, config, close: closeServer };
  } catch (error) {
    await closeServer();
    throw error;
  }
}
