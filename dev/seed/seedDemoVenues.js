import { randomUUID } from "node:crypto";
import { buildApp } from "@naqra/server/app";
import { findAccountByEmail } from "@naqra/server/modules/auth/repository";
import { createVenueAccount } from "@naqra/server/modules/venues/service";
import { createRandom } from "../createRandom.js";
import { DEMO_PASSWORD } from "../demoData.js";
import { MARKET_PROFILE } from "./marketProfile.js";
import { NIGHT_PROFILE } from "./nightProfile.js";
import { CLOSED_DAYS, seedMovements } from "./seedMovements.js";
import { setUpVenue } from "./setUpVenue.js";

const DAY_MS = 24 * 60 * 60 * 1000;
const VENUE_AGE_MS = (CLOSED_DAYS[0].daysAgo + 2) * DAY_MS;

function createManualClock(initialTimeMs) {
  let currentTimeMs = initialTimeMs;
  return {
    now: () => currentTimeMs,
    setTime(timeMs) {
      currentTimeMs = timeMs;
    },
  };
}

/** A bound device that never syncs again blocks closing the day, unless a manager overrides it. */
async function signOutDevices({ entrance, stands, profile }) {
  const signedOutStands = profile.hasUnsyncedDevice ? stands.slice(0, -1) : stands;
  for (const { clients } of [entrance, ...signedOutStands]) {
    await clients[0].sendRequest("POST", "/auth/logout");
  }
}

async function createPairingCode({ manager }) {
  const { code } = await manager.sendRequest("POST", "/pairing-codes", {
    id: randomUUID(),
    role: "stand",
  });
  return code;
}

async function seedVenue({ pool, config, nowMs }, profile) {
  const clock = createManualClock(nowMs - VENUE_AGE_MS);
  const app = await buildApp({ pool, config, clock });
  try {
    // The account receives its demo email last, so that email never opens an incomplete venue.
    const credentials = {
      email: `incomplete-${randomUUID()}@example.com`,
      password: DEMO_PASSWORD,
    };
    await createVenueAccount({ pool, clock }, { ...profile.account, ...credentials });
    const { manager, entrance, stands } = await setUpVenue({ app, clock, profile }, credentials);
    const { venue } = await manager.sendRequest("PATCH", "/venue", profile.featureSettings);
    const random = createRandom(profile.randomSeed);
    const context = { profile, venue, manager, entrance, stands, clock, random, nowMs };

    await seedMovements(context);
    await signOutDevices(context);
    const pairingCode = await createPairingCode(context);

    const { email } = profile.account;
    await pool.query("UPDATE accounts SET email = $1 WHERE venue_id = $2", [email, venue.id]);
    return { email, venueId: venue.id, pairingCode };
  } finally {
    await app.close();
  }
}

/**
 * Creates each missing demo venue through the HTTP API, with movements up to `nowMs`. Resolves with
 * `{ email, venueId, pairingCode }` for each. Only ids and pairing codes differ between runs.
 */
export async function seedDemoVenues({ pool, config, nowMs }) {
  const missingProfiles = [];
  for (const profile of [MARKET_PROFILE, NIGHT_PROFILE]) {
    if (!(await findAccountByEmail(pool, profile.account.email))) missingProfiles.push(profile);
  }
  return Promise.all(missingProfiles.map((profile) => seedVenue({ pool, config, nowMs }, profile)));
}
