import { loadAlertMovements, loadAlerts } from "../alerts/loadAlerts.js";
import { listRevokedDevices } from "./deviceReadiness.js";

/** Returns the alerts of several days together, their revoked devices included. */
export async function loadDayAlerts(client, venue, { days, lateMovements }) {
  const dayIds = days.map(({ id }) => id);
  const [movements, ...deviceLists] = await Promise.all([
    loadAlertMovements(client, venue, dayIds),
    ...days.map((day) => listRevokedDevices(client, { venue, day })),
  ]);
  const revokedDevices = deviceLists.flat();
  return loadAlerts(client, venue, { dayIds, movements, lateMovements, revokedDevices });
}
