import { sumStandTotals } from "@naqra/domain/dayTotals";
import { toSearchKey } from "@naqra/domain/text";
import { ApiError } from "../../errors.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { listChanges } from "../activity/changes.js";
import { insertActivityEntry } from "../activity/repository.js";
import { findVenue } from "../venues/repository.js";
import { updateStand, updateStandPrices } from "./repository.js";
import { listStandDayMovements, listStandGroups } from "./standDay.js";
import { requireAccessibleStand } from "./standReference.js";
import { assertStandNameIsUnique, insertStandWithStaff } from "./standSetup.js";

export function createStand({ pool, clock }, { venueId }, newStand) {
  return runWithVenueLock(pool, venueId, (client) =>
    insertStandWithStaff(client, { ...newStand, venueId, timeMs: clock.now() }),
  );
}

async function saveStandSettings(client, caller, { standId, timeMs, archived, ...settings }) {
  const { venueId } = caller;
  const oldStand = await requireAccessibleStand(client, caller, standId);
  const stand = await updateStand(client, venueId, standId, { ...settings, archived });

  // Release 1.0 allowed equal names, and such a stand can change its other settings.
  const isNameNew = oldStand.archived || toSearchKey(stand.name) !== toSearchKey(oldStand.name);
  if (isNameNew && !stand.archived) await assertStandNameIsUnique(client, stand);

  const logAction = (action, details) =>
    insertActivityEntry(client, caller, { action, details, timeMs });
  const changes = listChanges(oldStand, settings);
  if (changes.length > 0) await logAction("stand_changed", { name: oldStand.name, changes });
  if (stand.archived !== oldStand.archived) {
    await logAction(stand.archived ? "stand_archived" : "stand_restored", { name: stand.name });
  }
  return stand;
}

export function changeStandSettings({ pool, clock }, caller, standId, settings) {
  return runWithVenueLock(pool, caller.venueId, (client) =>
    saveStandSettings(client, caller, { ...settings, standId, timeMs: clock.now() }),
  );
}

export function archiveStands({ pool, clock }, caller, standIds) {
  return runWithVenueLock(pool, caller.venueId, async (client) => {
    for (const standId of standIds) {
      await saveStandSettings(client, caller, { standId, archived: true, timeMs: clock.now() });
    }
  });
}

export async function changeStandPrices({ pool }, caller, standId, priceList) {
  await requireAccessibleStand(pool, caller, standId);
  const stand = await updateStandPrices(pool, caller.venueId, standId, priceList);
  if (!stand) throw new ApiError("prices_changed");
  return stand;
}

export async function getStandDay({ pool, clock }, caller, standId) {
  const { venueId } = caller;
  await requireAccessibleStand(pool, caller, standId);
  const businessDate = getVenueBusinessDate(await findVenue(pool, venueId), clock.now());
  const [groups, movements] = await Promise.all([
    listStandGroups(pool, venueId, { standId, businessDate }),
    listStandDayMovements(pool, caller.device, { standId, businessDate }),
  ]);
  return { businessDate, ...sumStandTotals(groups), movements };
}
