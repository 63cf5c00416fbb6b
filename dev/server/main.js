import { runCommand } from "@naqra/server/lib/runCommand";
import { getDatabaseUrl } from "./database.js";
import { startDevelopmentServer } from "./startDevelopmentServer.js";

await runCommand(() =>
  startDevelopmentServer({
    databaseUrl: getDatabaseUrl(),
    port: Number(process.env.PORT),
    // Every interface, so that a development build on the local network can connect.
    host: "0.0.0.0",
    publicUrl: process.env.PUBLIC_URL,
    logLevel: process.env.LOG_LEVEL,
  }),
);
