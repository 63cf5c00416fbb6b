import { loadAlertMovements, loadAlerts } from "../alerts/loadAlerts.js";
import { findVenue } from "../venues/repository.js";
import { listRevokedDevices } from "./deviceReadiness.js";
import { findDay } from "./repository.js";

/** Returns the alerts of several days together, their revoked devices included. */
export async function loadDayAlerts(client, venueId, { dayIds, lateMovements }) {
  const [venue, ...days] = await Promise.all([
    findVenue(client, venueId),
    ...dayIds.map((dayId) => findDay(client, venueId, dayId)),
  ]);
  const [movements, ...deviceLists] = await Promise.all([
    loadAlertMovements(client, venue, dayIds),
    ...days.map((day) => listRevokedDevices(client, { venue, day })),
  ]);
  const revokedDevices = deviceLists.flat();
  return loadAlerts(client, venue, { dayIds, movements, lateMovements, revokedDevices });
}
