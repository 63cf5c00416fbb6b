import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { createRandom } from "../../../../dev/createRandom.js";
import { buildCardBatch, DEMO_PASSWORD } from "../../../../dev/demoData.js";
import { issueCard } from "../../../../dev/seed/cardActions.js";
import { setUpVenue } from "../../../../dev/seed/setUpVenue.js";
import { DAY_MS } from "../../../support/server/clock.js";
import { openScreen, pressControls, runSteps, scrollToText, waitForText } from "../steps.js";
import { createEmptyVenue } from "../venues.js";

const EARLIER_DAY_COUNT = 12;
const IDLE_STAND_COUNT = 59;

/** Inserts stands with one unsynced device each. The API would hash a PIN for every stand. */
async function insertIdleStands({ pool, clock }, venueId, standProfile) {
  for (const index of range(IDLE_STAND_COUNT)) {
    const { name, kind, deviceLabel } = standProfile;
    const keys = [randomUUID(), venueId, new Date(clock.now() - 2 * DAY_MS)];
    await pool.query(
      "INSERT INTO stands (id, venue_id, created_at, name, kind) VALUES ($1, $2, $3, $4, $5)",
      [...keys, `${name} ${index + 2}`, kind],
    );
    await pool.query(
      `INSERT INTO devices (
         id, stand_id, venue_id, first_bound_at, last_sync_at, role, app_version,
         label, queued_operation_count, number
       ) VALUES (gen_random_uuid(), $1, $2, $3, $3, 'stand', '1.0.0', $4, $5, $6)`,
      [...keys, deviceLabel, index === 40 ? 7 : 0, index + 20],
    );
  }
}

/** Creates a venue with 60 stands, open earlier days and a revoked device. Returns its profile. */
async function createUnclosedVenue(server, demoProfile) {
  const { clock } = server;
  const nowMs = clock.now();
  clock.setTime(nowMs - EARLIER_DAY_COUNT * DAY_MS);
  const [standProfile] = demoProfile.stands;
  const profile = { ...(await createEmptyVenue(server, demoProfile)), stands: [standProfile] };
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance, stands } = await setUpVenue({ ...server, profile }, credentials);
  const cards = buildCardBatch({ firstNumber: 1, cardCount: 1 });
  const cardUid = cards[0].uid;
  await manager.sendRequest("POST", "/cards", { cards });
  await issueCard({ manager, entrance, random: createRandom(profile.randomSeed) }, cardUid, 50_000);
  for (const daysAgo of range(EARLIER_DAY_COUNT).reverse()) {
    clock.setTime(nowMs - daysAgo * DAY_MS);
    await stands[0].clients[0].submitOperation({ type: "charge", cardUid, amountMinor: 3500 });
  }

  const { devices } = await manager.sendRequest("GET", "/devices");
  const standDevice = devices.find(({ role }) => role === "stand");
  await manager.sendRequest("DELETE", `/devices/${standDevice.id}`);
  await insertIdleStands(server, standDevice.venueId, standProfile);
  return profile;
}

export const UNCLOSED_VENUE_SCENARIO = {
  name: "unclosed",
  role: "manager",
  createVenue: createUnclosedVenue,
  steps: {
    dashboard: waitForText("totals.cashTopups"),
    stands: scrollToText("totals.onCards"),
    "open-day": runSteps(pressControls("day.close"), waitForText("day.expectedCash")),
    devices: scrollToText("day.unsyncedDevices"),
    days: openScreen("days.title"),
    "earlier-days": runSteps(pressControls("earlierDays.open"), waitForText("earlierDays.hint")),
    dialog: pressControls("day.override", "earlierDays.close"),
    closed: runSteps(pressControls("day.confirm"), waitForText("day.notCounted")),
    "closed-day": runSteps(pressControls("days.statuses.closed"), waitForText("day.reversals")),
    "device-list": openScreen("team.title"),
    "stand-list": openScreen("stands.title"),
  },
};
