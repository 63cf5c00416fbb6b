import { runCommand } from "@naqra/server/lib/runCommand";
import {
  assertCanCreateDatabases,
  assertPostgresAvailable,
} from "../../dev/server/assertPostgresAvailable.js";
import { findChromium } from "./findChromium.js";

await runCommand(async () => {
  await assertPostgresAvailable();
  await assertCanCreateDatabases();
  findChromium();
});
