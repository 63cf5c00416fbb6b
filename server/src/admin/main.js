import { CURRENCIES, formatAmount } from "@naqra/domain/amount";
import { addDaysToDate } from "@naqra/domain/businessDate";
import { emailSchema, nameSchema } from "@naqra/domain/schemas/fields";
import { VENUE_TYPES } from "@naqra/domain/schemas/venue";
import { Command, InvalidArgumentError } from "commander";
import { z } from "zod";
import { readDatabaseUrl } from "../config.js";
import { createPool } from "../database/createPool.js";
import { assertMigrated } from "../database/migrations.js";
import { hashPassword } from "../lib/passwords.js";
import { runCommand } from "../lib/runCommand.js";
import { findAccountByEmail, updatePasswordHash } from "../modules/auth/repository.js";
import { renewCardCacheIds } from "../modules/venues/repository.js";
import { createVenueAccount } from "../modules/venues/service.js";
import { exportVenue } from "./exportVenue.js";
import { readPassword } from "./readPassword.js";
import { listVenueSummaries, updateEmail, updateSuspension } from "./repository.js";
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

async function requireAccount(pool, email) {
  const account = await findAccountByEmail(pool, email);
  if (!account) throw new Error(`No account has email ${email}`);
  if (!account.venueId) throw new Error(`The account with email ${email} has no venue`);
  return account;
}

async function runListVenues({ pool, clock }) {
  const today = new Date(clock.now()).toISOString().slice(0, 10);
  const venues = await listVenueSummaries(pool, { afterDate: addDaysToDate(today, -7) });
  const rows = venues.map(({ salesMinor, ...venue }) => ({
    ...venue,
    salesLast7Days: formatAmount(salesMinor, venue.currency),
  }));
  if (rows.length === 0) console.log("No venues.");
  else console.table(rows);
}

async function runSuspendVenue({ pool }, { email }) {
  const { venueId } = await requireAccount(pool, email);
  const { name } = await updateSuspension(pool, venueId, true);
  console.log(`Suspended ${name}. It takes no top-up, free credit or new device.`);
}

async function runResumeVenue({ pool }, { email }) {
  const { venueId } = await requireAccount(pool, email);
  const { name } = await updateSuspension(pool, venueId, false);
  console.log(`Resumed ${name}.`);
}

async function runChangeEmail({ pool }, { email, newEmail }) {
  const account = await requireAccount(pool, email);
  await updateEmail(pool, account.id, newEmail);
  console.log(`Changed ${email} to ${newEmail}. Bound devices stay signed in.`);
}

async function runExportVenue(context, { email, outputDirectory }) {
  const { venueId } = await requireAccount(context.pool, email);
  await exportVenue(context, venueId, outputDirectory);
  console.log(`Exported venue ${venueId} to ${outputDirectory}`);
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

function addAccountCommand(name, description) {
  return program
    .command(name)
    .description(description)
    .requiredOption("--email <email>", "sign-in email", createParser(emailSchema));
}

program
  .command("create-venue")
  .description("issue a venue account; the password comes from a prompt or standard input")
  .requiredOption("--name <name>", "venue name", createParser(nameSchema))
  .requiredOption("--type <type>", "market or night", createParser(z.enum(VENUE_TYPES)))
  .requiredOption("--currency <code>", "JOD or ILS", createParser(z.enum(Object.keys(CURRENCIES))))
  .requiredOption("--email <email>", "sign-in email", createParser(emailSchema))
  .option("--time-zone <zone>", "default: by currency", createParser(timeZoneSchema))
  .action(createAction(runCreateVenue));

program
  .command("list-venues")
  .description("list every venue with its recent sales and active devices")
  .action(createAction(runListVenues));

addAccountCommand("reset-password", "set a password from a prompt or standard input").action(
  createAction(runResetPassword),
);

addAccountCommand("change-email", "change an account's sign-in email")
  .requiredOption("--new-email <email>", "new sign-in email", createParser(emailSchema))
  .action(createAction(runChangeEmail));

addAccountCommand("suspend-venue", "refuse top-ups, free credit and new devices").action(
  createAction(runSuspendVenue),
);

addAccountCommand("resume-venue", "end a suspension").action(createAction(runResumeVenue));

addAccountCommand("export-venue", "write a venue's records as JSON Lines files")
  .requiredOption("--output-directory <path>", "a new or empty directory")
  .action(createAction(runExportVenue));

program
  .command("verify-ledger")
  .description("recompute balances and day totals; exit with status 1 on a mismatch")
  .action(createAction(runVerifyLedger));

program
  .command("refresh-card-caches")
  .description("make every device download all cards again; run it after editing cards with SQL")
  .action(createAction(runRefreshCardCaches));

await runCommand(() => program.parseAsync());
