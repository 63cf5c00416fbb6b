import { randomUUID } from "node:crypto";
import { hashPin } from "@naqra/domain/pin";
import { getDeviceRole, getStaffRole } from "@naqra/domain/roles";
import { hashPassword } from "@naqra/server/lib/passwords";
import { computeSha256 } from "@naqra/server/lib/sha256";
import { signDeviceToken } from "@naqra/server/lib/tokens";
import { findAccountByEmail } from "@naqra/server/modules/auth/repository";
import { upsertDevice } from "@naqra/server/modules/devices/repository";
import { insertStaffMember } from "@naqra/server/modules/staff/repository";
import { insertStand } from "@naqra/server/modules/stands/repository";
import { insertVenueWithAccount } from "@naqra/server/modules/venues/service";

// Each test has its own venue. Through the API, password and PIN hashing would take most of the
// test's time, so these rows are inserted with one shared password hash and one-round PIN hashes.

export const TEST_PASSWORD = "test-venue-password";
export const TEST_PIN = "739153";

const passwordHashPromise = hashPassword(TEST_PASSWORD);

async function seedDevice({ app, pool, clock }, venueId, { staffName, standFields }) {
  const commonFields = { venueId, timeMs: clock.now() };
  const insertRow = (insert, fields) =>
    insert(pool, { id: randomUUID(), ...commonFields, ...fields });

  const stand = standFields && (await insertRow(insertStand, standFields));
  const standId = stand?.id ?? null;
  const saltHex = randomUUID().replaceAll("-", "");
  const pinHash = await hashPin({ pin: TEST_PIN, saltHex, sha256: computeSha256, roundCount: 1 });
  const staffFields = { standId, name: staffName, role: getStaffRole(stand), pinHash };
  const staffMember = await insertRow(insertStaffMember, staffFields);

  const role = getDeviceRole(stand);
  const deviceFields = { standId, role, label: `Test ${role} device`, appVersion: "1.1.0" };
  const device = await insertRow(upsertDevice, deviceFields);
  const token = signDeviceToken(app.jwt, device);
  return { id: device.id, role, standId, staffId: staffMember.id, token };
}

const DEVICE_FIELDS = [
  { staffName: "Maha" },
  { staffName: "Elias", standFields: { name: "Main Gate", kind: "entrance" } },
  { staffName: "Samir", standFields: { name: "Mulled Drinks", kind: "stand" } },
];

/** `bindings` describes the manager, entrance and stand devices, in that order. */
export async function seedVenue(server, fields) {
  const email = `${randomUUID()}@naqra.test`;
  const record = await insertVenueWithAccount(server, {
    name: "Winter Market",
    type: "market",
    currency: "JOD",
    ...fields,
    email,
    passwordHash: await passwordHashPromise,
  });
  // One at a time, because each device takes the venue's next number.
  const bindings = [];
  for (const deviceFields of DEVICE_FIELDS) {
    bindings.push(await seedDevice(server, record.id, deviceFields));
  }
  return { record, accountRow: await findAccountByEmail(server.pool, email), bindings };
}
