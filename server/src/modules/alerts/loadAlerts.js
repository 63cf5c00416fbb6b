import { listAlerts } from "@naqra/domain/alerts";
import { CASH_REFUND_TOLERANCE_MINOR } from "@naqra/domain/alerts/refundAlerts";
import { sortBy, uniq, uniqBy } from "es-toolkit";
import { toDayStaff } from "../days/closedNames.js";
import { findMovementDevices } from "../devices/repository.js";
import { listStaff } from "../staff/repository.js";
import {
  listFlaggedMovements,
  listRefundedCardMovements,
  listRepeatedSlipMovements,
  listVoidedCashMovements,
} from "./repository.js";

export async function loadAlertMovements(client, venue, dayIds) {
  const toleranceMinor = CASH_REFUND_TOLERANCE_MINOR[venue.currency];
  const movementLists = await Promise.all([
    listRepeatedSlipMovements(client, venue.id, dayIds),
    listRefundedCardMovements(client, venue.id, { dayIds, toleranceMinor }),
    listVoidedCashMovements(client, venue.id, dayIds),
    listFlaggedMovements(client, venue.id, dayIds),
  ]);
  return sortBy(
    uniqBy(movementLists.flat(), ({ id }) => id),
    ["sequence"],
  );
}

/**
 * Returns the alerts of `dayIds`, given their `lateMovements`, `revokedDevices` and the `movements`
 * of `loadAlertMovements`. Staff names are those of `day`, or the current ones without it. `client`
 * reads a snapshot.
 */
export async function loadAlerts(client, venue, { day, ...records }) {
  const alerts = listAlerts({ ...records, currency: venue.currency });
  if (alerts.length === 0) return [];
  const staff = await listStaff(client, venue.id, { ids: alerts.map(({ staffId }) => staffId) });
  const namedStaff = day ? await toDayStaff(client, day, staff) : staff;
  const movementIds = alerts.flatMap((alert) => alert.movementIds);
  const devicesByMovementId = await findMovementDevices(client, venue.id, movementIds);
  return alerts.map((alert) => ({
    ...alert,
    deviceNumbers: uniq(alert.movementIds.map((id) => devicesByMovementId.get(id).deviceNumber)),
    staffName: namedStaff.find(({ id }) => id === alert.staffId)?.name ?? null,
  }));
}
