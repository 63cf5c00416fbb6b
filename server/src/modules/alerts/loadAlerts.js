import { listAlerts, listCashVoids } from "@naqra/domain/alerts";
import { isLateBankPayment } from "@naqra/domain/alerts/lateBankAlerts";
import { CASH_REFUND_TOLERANCE_MINOR } from "@naqra/domain/alerts/refundAlerts";
import { isCashVoid } from "@naqra/domain/alerts/voidAlerts";
import { sortBy, uniq, uniqBy } from "es-toolkit";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { loadCountedDrawers } from "../cash/dayCash.js";
import { listDayClosings } from "../cash/repository.js";
import { toDayStaff } from "../days/closedNames.js";
import { findMovementDevices } from "../devices/repository.js";
import { listStaff } from "../staff/repository.js";
import {
  listFlaggedMovements,
  listLateBankMovements,
  listRefundAfterTopupMovements,
  listRefundedCardMovements,
  listRepeatedSlipMovements,
  listVoidedPaymentMovements,
} from "./repository.js";

export async function loadAlertMovements(client, venue, dayIds) {
  const toleranceMinor = CASH_REFUND_TOLERANCE_MINOR[venue.currency];
  const movementLists = await Promise.all([
    listRepeatedSlipMovements(client, venue.id, dayIds),
    listRefundedCardMovements(client, venue.id, { dayIds, toleranceMinor }),
    listRefundAfterTopupMovements(client, dayIds),
    listVoidedPaymentMovements(client, venue.id, dayIds),
    listLateBankMovements(client, venue.id, dayIds),
    listFlaggedMovements(client, venue.id, dayIds),
  ]);
  return sortBy(
    uniqBy(movementLists.flat(), ({ id }) => id),
    ["sequence"],
  );
}

/** Staff names are those of `day`, or the current ones without it. */
async function addStaffNames(client, venue, { day, records }) {
  if (records.length === 0) return [];
  const staff = await listStaff(client, venue.id, { ids: records.map(({ staffId }) => staffId) });
  const namedStaff = day ? await toDayStaff(client, day, staff) : staff;
  return records.map((record) => ({
    ...record,
    staffName: namedStaff.find(({ id }) => id === record.staffId)?.name ?? null,
  }));
}

/** Takes the `movements` of `loadAlertMovements`. */
export function loadCashVoids(client, venue, { day, movements }) {
  const records = listCashVoids({ dayIds: [day.id], movements });
  return addStaffNames(client, venue, { day, records });
}

/**
 * Returns the alerts of `dayIds`, given their `lateMovements`, `revokedDevices` and the `movements`
 * of `loadAlertMovements`. `day` is optional. `client` reads a snapshot.
 */
export async function loadAlerts(client, venue, { day, ...records }) {
  const { dayIds, movements, lateMovements } = records;
  // A void by the drawer's own holder depends on no count.
  const staffIds = movements
    .filter((movement) => isCashVoid(movement) && movement.staffId !== movement.reportingStaffId)
    .map(({ reportingStaffId }) => reportingStaffId);
  const needsCounts = staffIds.length > 0;
  const [drawers, days] = await Promise.all([
    needsCounts ? loadCountedDrawers(client, venue.id, { dayIds, staffIds, lateMovements }) : [],
    needsCounts || movements.some(isLateBankPayment) ? listDayClosings(client, venue.id) : [],
  ]);
  const getBusinessDate = (timeMs) => getVenueBusinessDate(venue, timeMs);
  const alerts = listAlerts({
    ...records,
    drawers,
    days,
    getBusinessDate,
    currency: venue.currency,
  });
  if (alerts.length === 0) return [];
  const movementIds = alerts.flatMap((alert) => alert.movementIds);
  const [namedAlerts, devicesByMovementId] = await Promise.all([
    addStaffNames(client, venue, { day, records: alerts }),
    findMovementDevices(client, venue.id, movementIds),
  ]);
  return namedAlerts.map((alert) => ({
    ...alert,
    deviceNumbers: uniq(alert.movementIds.map((id) => devicesByMovementId.get(id).deviceNumber)),
  }));
}
