import { isDeviceSynced, isRevokedBeforeSync } from "@naqra/domain/deviceReadiness";
import { compareNames } from "@naqra/domain/text";
import { memoize, partition, pick } from "es-toolkit";
import { queryRows } from "../../database/query.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";

const LISTED_FIELDS = [
  "id",
  "number",
  "label",
  "lastStaffId",
  "lastStaffName",
  "standName",
  "lastSyncAt",
  "queuedOperationCount",
  "revokedAt",
];

/** Returns the stand and entrance devices, revoked ones included. The longest queue is first. */
async function listSellingDevices(database, venueId, { isRevokedOnly = false } = {}) {
  const devices = await queryRows(
    database,
    `SELECT devices.*, stands.name AS stand_name, staff.name AS last_staff_name
     FROM devices
     JOIN stands ON stands.id = devices.stand_id
     LEFT JOIN staff ON staff.id = last_staff_id
     WHERE devices.venue_id = $1 AND (revoked_at IS NOT NULL OR NOT $2) ORDER BY number`,
    [venueId, isRevokedOnly],
  );
  return devices.sort(
    (first, second) =>
      second.queuedOperationCount - first.queuedOperationCount ||
      compareNames(first.standName, second.standName),
  );
}

/** The previous close of the same date has already dealt with such a device. */
function isRevokedBeforeDay({ revokedAt }, { previousClosedAt }) {
  return revokedAt !== null && previousClosedAt !== null && revokedAt <= previousClosedAt;
}

/**
 * Returns `getReadiness(days)`. Its result has the `unsyncedDevices` that may hold operations of any
 * of `days`, and the number of other active devices as `syncedDeviceCount`.
 */
export async function loadDeviceReadiness(database, { venue, syncedSince, nowMs }) {
  const devices = await listSellingDevices(database, venue.id);
  const getBusinessDate = memoize((timeMs) => getVenueBusinessDate(venue, timeMs));
  const isReady = (device, day) =>
    isRevokedBeforeDay(device, day) ||
    isDeviceSynced(device, { day, syncedSince, nowMs, getBusinessDate });

  return function getReadiness(days) {
    const [syncedDevices, unsyncedDevices] = partition(devices, (device) =>
      days.every((day) => isReady(device, day)),
    );
    return {
      unsyncedDevices: unsyncedDevices.map((device) => pick(device, LISTED_FIELDS)),
      syncedDeviceCount: syncedDevices.filter(({ revokedAt }) => revokedAt === null).length,
    };
  };
}

/** Returns the devices that a closed day skipped, as they were then: a new binding changes a row. */
function listDevicesAtClose(devices, { skippedDevices }) {
  return devices.flatMap((device) => {
    const skippedDevice = skippedDevices?.find(({ id }) => id === device.id);
    return skippedDevice
      ? { ...device, revokedAt: null, isSignedOut: false, ...skippedDevice }
      : [];
  });
}

/** Returns the devices that were revoked while `day` was open and before they had synced it. */
export async function listRevokedDevices(database, { venue, day }) {
  const getBusinessDate = (timeMs) => getVenueBusinessDate(venue, timeMs);
  const isOpen = day.status === "open";
  const currentDevices = await listSellingDevices(database, venue.id, { isRevokedOnly: isOpen });
  const dayDevices = isOpen ? currentDevices : listDevicesAtClose(currentDevices, day);
  const devices = dayDevices.filter(
    (device) =>
      isRevokedBeforeSync(device, { day, getBusinessDate }) && !isRevokedBeforeDay(device, day),
  );
  return devices.map((device) => pick(device, LISTED_FIELDS));
}
