import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { dropDatabase } from "../../../dev/server/database.js";
import { generateDatabaseName } from "../../support/server/database.js";
import { seedTemplateDatabase } from "./demoServer.js";
import { exportWebApp, serveDirectory } from "./webApp.js";

/** Exports and serves the app, and seeds the database that each test copies. */
export default async function setUpBrowserTests() {
  const exportDirectory = await mkdtemp(path.join(tmpdir(), "naqra-web-"));
  const templateName = generateDatabaseName();
  const webServer = await serveDirectory(exportDirectory);

  async function tearDownBrowserTests() {
    webServer.close();
    await rm(exportDirectory, { recursive: true, force: true });
    await dropDatabase(templateName);
  }

  const results = await Promise.allSettled([
    exportWebApp(exportDirectory),
    seedTemplateDatabase(templateName),
  ]);
  const failure = results.find(({ status }) => status === "rejected");
  if (failure) {
    await tearDownBrowserTests();
    throw failure.reason;
  }

  // Worker processes inherit these variables.
  process.env.NAQRA_APP_URL = webServer.url;
  process.env.NAQRA_TEMPLATE_DATABASE = templateName;
  return tearDownBrowserTests;
}
