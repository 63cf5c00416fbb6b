import { createHmac, randomInt } from "node:crypto";
import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH } from "@naqra/domain/pairingCode";
import { getDeviceRole } from "@naqra/domain/roles";
import { addHours } from "date-fns/addHours";
import { ApiError, requireRecord } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { insertActivityEntry } from "../activity/repository.js";
import { saveDeviceBinding } from "../devices/deviceBinding.js";
import { findDevice } from "../devices/repository.js";
import { findFirstEntrance, findStand } from "../stands/repository.js";
import { requireStandOfRole } from "../stands/standReference.js";
import { insertStandWithStaff } from "../stands/standSetup.js";
import { findVenue } from "../venues/repository.js";
import { addEntranceStaff, describeAppliedSetup } from "./newStandSetup.js";
import {
  findPairingCode,
  markPairingCodeRedeemed,
  markPairingCodeRevoked,
  upsertPairingCode,
} from "./repository.js";

const CODE_LIFETIME_HOURS = 24;
const CODE_SUFFIX_LENGTH = 2;

function generateCode() {
  const pickCharacter = () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)];
  return Array.from({ length: PAIRING_CODE_LENGTH }, pickCharacter).join("");
}

/** A keyed hash, because a plain hash of a 40-bit code can be reversed by exhaustive search. */
function hashCode(config, code) {
  return createHmac("sha256", config.jwtSecret).update(`pairing:${code}`).digest("hex");
}

async function requirePairingCode(database, { config, clock }, code) {
  const pairingCode = await findPairingCode(database, hashCode(config, code), clock.now());
  if (!pairingCode) throw new ApiError("invalid_pairing_code");
  return pairingCode;
}

export function createPairingCode({ pool, config, clock }, caller, fields) {
  const { venueId } = caller;
  const code = generateCode();
  return runWithVenueLock(pool, venueId, async (client, venue) => {
    if (venue.isSuspended) throw new ApiError("venue_suspended");
    if (fields.standId) await requireStandOfRole(client, { ...fields, venueId }, getDeviceRole);
    const timeMs = clock.now();
    const pairingCode = await upsertPairingCode(client, {
      ...fields,
      venueId,
      codeHash: hashCode(config, code),
      codeSuffix: code.slice(-CODE_SUFFIX_LENGTH),
      createdAt: new Date(timeMs),
      expiresAt: addHours(timeMs, CODE_LIFETIME_HOURS),
    });
    if (!pairingCode) throw new ApiError("id_conflict");
    const details = { role: pairingCode.role, standName: pairingCode.standName };
    await insertActivityEntry(client, caller, { action: "pairing_code_created", details, timeMs });
    return { pairingCode, code };
  });
}

export function revokePairingCode({ pool, clock }, { venueId }, pairingCodeId) {
  return runWithVenueLock(pool, venueId, async (client) => {
    const pairingCode = await markPairingCodeRevoked(client, venueId, pairingCodeId, clock.now());
    const { redeemedByDeviceId } = requireRecord(pairingCode, "pairing code", pairingCodeId);
    if (!redeemedByDeviceId) return;
    const { number } = await findDevice(client, venueId, redeemedByDeviceId);
    const message = `The code has bound device number ${number}, with id ${redeemedByDeviceId}`;
    throw new ApiError("pairing_code_used", { message });
  });
}

/** An entrance code without a stand creates an entrance only while the venue has none. */
function findCodeStand(database, { venueId, standId, role }) {
  if (!standId && role === "entrance") return findFirstEntrance(database, venueId);
  return findStand(database, venueId, standId);
}

/** Returns what an unused code grants, without using it. */
export async function lookUpPairingCode(context, code) {
  const { pool } = context;
  const pairingCode = await requirePairingCode(pool, context, code);
  if (pairingCode.redeemedByDeviceId) throw new ApiError("invalid_pairing_code");
  const venue = await findVenue(pool, pairingCode.venueId);
  if (venue.isSuspended) throw new ApiError("venue_suspended");
  const stand = await findCodeStand(pool, pairingCode);
  if (stand?.archived) throw new ApiError("stand_archived");
  return {
    role: pairingCode.role,
    venue: { id: venue.id, name: venue.name, type: venue.type },
    stand: stand ? { id: stand.id, name: stand.name } : null,
  };
}

/** Binds a device with a code, and creates the stand when the code is for a new one. */
export async function redeemPairingCode(context, { code, deviceId, newStand, ...deviceFields }) {
  const { pool, clock } = context;
  const { venueId } = await requirePairingCode(pool, context, code);

  return runWithVenueLock(pool, venueId, async (client) => {
    // The second read is under the lock, so two devices cannot both find the code unused.
    const pairingCode = await requirePairingCode(client, context, code);
    const existingDevice = await findDevice(client, venueId, deviceId);
    if (pairingCode.redeemedByDeviceId) {
      // The same device may repeat its request after a lost response.
      const isRetry =
        pairingCode.redeemedByDeviceId === deviceId &&
        existingDevice.standId === pairingCode.standId &&
        !existingDevice.revokedAt;
      if (!isRetry) throw new ApiError("invalid_pairing_code");
      return {
        device: existingDevice,
        ...(await describeAppliedSetup(client, existingDevice, newStand)),
      };
    }

    const stand = await findCodeStand(client, pairingCode);
    const standId = stand?.id ?? newStand?.id;
    if (!standId) throw new ApiError("invalid_input", { message: "newStand is required for code" });
    // A code never moves another stand's device, and never opens a stand that it does not name.
    if (existingDevice && existingDevice.standId !== standId) throw new ApiError("id_conflict");
    const timeMs = clock.now();
    if (!stand) {
      if (await findStand(client, venueId, standId)) throw new ApiError("id_conflict");
      await insertStandWithStaff(client, { ...newStand, venueId, timeMs });
    } else if (!pairingCode.standId && newStand) {
      await addEntranceStaff(client, stand, newStand.firstStaff);
    }

    const { role } = pairingCode;
    const binding = { ...deviceFields, id: deviceId, venueId, standId, role, timeMs };
    const device = await saveDeviceBinding(client, binding, "device_paired");
    await markPairingCodeRedeemed(client, pairingCode.id, device);
    return { device, ...(await describeAppliedSetup(client, device, newStand)) };
  });
}
