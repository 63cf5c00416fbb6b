import { CURRENCIES } from "@naqra/domain/amount";
import { emailSchema, nameSchema } from "@naqra/domain/schemas/fields";
import { VENUE_TYPES } from "@naqra/domain/schemas/venue";
import { Command, InvalidArgumentError } from "commander";
import { z } from "zod";
import { readDatabaseUrl } from "../config.js";
import { createPool } from "../database/createPool.js";
import { assertMigrated } from "../database/migrations.js";
import { hashPassword } from "../lib/passwords.js";
import { runCommand } from "../lib/runCommand.js";
import { updatePasswordHash } from "../modules/auth/repository.js";
import { listVenues, renewCardCacheIds } from "../modules/venues/repository.js";
import { createVenueAccount } from "../modules/venues/service.js";
import { readPassword } from "./readPassword.js";
import { verifyLedger } from "./verifyLedger.js";

const timeZoneSchema = z.enum(
  Intl.supportedValuesOf("timeZone"),
  "Expected an IANA time zone, such as Asia/Amman",
);

function createParser(schema) {
  return (value) => {
    const { data, error } = schema.safeParse(value);
    if (error) throw new InvalidArgumentError(error.issues[0].message);
    return data;
  };
}

/** Returns a commander action that calls `action({ pool, clock }, options)`. */
function createAction(action) {
  return async (options) => {
    const pool = createPool(readDatabaseUrl(process.env), { queryTimeoutMs: 0 });
    await assertMigrated(pool);
    await action({ pool, clock: Date }, options);
    await pool.end();
  };
}

async function runCreateVenue(context, options) {
  const venue = await createVenueAccount(context, { ...options, password: await readPassword() });
  console.log(`Created venue ${venue.id} for ${options.email}`);
}

async function runListVenues({ pool }) {
  const venues = await listVenues(pool);
  if (venues.length === 0) console.log("No venues.");
  else console.table(venues);
}

async function runResetPassword({ pool }, { email }) {
  const passwordHash = await hashPassword(await readPassword());
  const account = await updatePasswordHash(pool, { email, passwordHash });
  if (!account) throw new Error(`No account has email ${email}`);
  console.log(`Changed the password of ${email}. Bound devices stay signed in.`);
}

async function runVerifyLedger({ pool }) {
  const mismatches = await verifyLedger(pool);
  if (mismatches.length > 0) throw new Error(mismatches.join("\n"));
  console.log("Every card balance and day total equals the sum of its movements.");
}

async function runRefreshCardCaches({ pool }) {
  await renewCardCacheIds(pool);
  console.log("Every device downloads all of its venue's cards again at its next sync.");
}

const program = new Command("npm run admin --").description("Naqra provider commands");

program
  .command("create-venue")
  .description("issue a venue account; the password comes from a prompt or standard input")
  .requiredOption("--name <name>", "venue name", createParser(nameSchema))
  .requiredOption("--type <type>", "market or night", createParser(z.enum(VENUE_TYPES)))
  .requiredOption("--currency <code>", "JOD or ILS", createParser(z.enum(Object.keys(CURRENCIES))))
  .requiredOption("--email <email>", "sign-in email", createParser(emailSchema))
  .option("--time-zone <zone>", "default: by currency", createParser(timeZoneSchema))
  .action(createAction(runCreateVenue));

program.command("list-venues").description("list every venue").action(createAction(runListVenues));

program
  .command("reset-password")
  .description("set an account's password from a prompt or standard input")
  .requiredOption("--email <email>", "sign-in email", createParser(emailSchema))
  .action(createAction(runResetPassword));

program
  .command("verify-ledger")
  .description("recompute balances and day totals; exit with status 1 on a mismatch")
  .action(createAction(runVerifyLedger));

program
  .command("refresh-card-caches")
  .description("make every device download all cards again; run it after restoring a backup")
  .action(createAction(runRefreshCardCaches));

await runCommand(() => program.parseAsync());
