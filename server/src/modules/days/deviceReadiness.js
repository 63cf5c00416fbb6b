import { isDeviceSynced, isRevokedBeforeSync } from "@naqra/domain/deviceReadiness";
import { compareNames } from "@naqra/domain/text";
import { millisecondsInMinute } from "date-fns/constants";
import { keyBy, memoize, partition, pick } from "es-toolkit";
import { buildFilterSql } from "../../database/buildFilterSql.js";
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
async function listSellingDevices(database, venueId, { ids, isRevoked } = {}) {
  const { filterSql, values } = buildFilterSql([venueId], {
    "devices.id = ANY(?)": ids,
    "(revoked_at IS NOT NULL) = ?": isRevoked,
  });
  const devices = await queryRows(
    database,
    `SELECT
       devices.id, devices.role, number, label, last_staff_id, first_bound_at, last_sync_at,
       queued_operation_count, revoked_at, is_signed_out,
       stands.name AS stand_name, staff.name AS last_staff_name
     FROM devices
     JOIN stands ON stands.id = devices.stand_id
     LEFT JOIN staff ON staff.id = last_staff_id
     WHERE devices.venue_id = $1 AND ${filterSql} ORDER BY number`,
    values,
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
  // A business date starts on a whole minute.
  const getBusinessDate = memoize((timeMs) => getVenueBusinessDate(venue, timeMs), {
    getCacheKey: (timeMs) => Math.floor(timeMs / millisecondsInMinute),
  });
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

/** Returns a closed day's revoked skipped devices as they were then: a new binding changes a row. */
async function listRevokedDevicesAtClose(database, { venueId, skippedDevices }) {
  const revokedDevices = skippedDevices.filter(({ revokedAt }) => revokedAt);
  const revokedDevicesById = keyBy(revokedDevices, ({ id }) => id);
  const ids = Object.keys(revokedDevicesById);
  const devices = await listSellingDevices(database, venueId, { ids });
  return devices.map((device) => ({
    ...device,
    isSignedOut: false,
    ...revokedDevicesById[device.id],
  }));
}

/** Returns the devices that were revoked while `day` was open and before they had synced it. */
export async function listRevokedDevices(database, { venue, day }) {
  const getBusinessDate = (timeMs) => getVenueBusinessDate(venue, timeMs);
  const dayDevices =
    day.status === "open"
      ? await listSellingDevices(database, venue.id, { isRevoked: true })
      : await listRevokedDevicesAtClose(database, day);
  const devices = dayDevices.filter(
    (device) =>
      isRevokedBeforeSync(device, { day, getBusinessDate }) && !isRevokedBeforeDay(device, day),
  );
  return devices.map((device) => pick(device, LISTED_FIELDS));
}
