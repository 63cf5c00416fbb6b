import { sumTotalsWithCash } from "@naqra/domain/dayClosing";
import { sumNet } from "@naqra/domain/dayTotals";
import { groupBy, sumBy } from "es-toolkit";
import { readSnapshot } from "../../database/query.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { hasAnyCard } from "../cards/repository.js";
import { loadCashTotals } from "../cash/dayCash.js";
import { loadDayAlerts } from "../days/dayAlerts.js";
import { listDaysOfDate, listOpenDays } from "../days/repository.js";
import { listStandTotals } from "../days/standTotals.js";
import { listHourGroups, sumCardBalances } from "../days/totalsRepository.js";
import { countPendingReviews, listLatestMovements } from "../movements/repository.js";
import { toDeviceMovement } from "../movements/views.js";
import { listStands } from "../stands/repository.js";
import { countSyncFailures } from "../syncFailures/repository.js";
import { findVenue } from "../venues/repository.js";
import { getSetupProgress } from "./repository.js";

const LATEST_MOVEMENT_COUNT = 20;

function listHourlyCharges(hourGroups) {
  return Object.entries(groupBy(hourGroups, ({ reportingHour }) => reportingHour))
    .map(([hourStart, groups]) => ({ hourStart, chargedMinor: sumNet(groups, "charge") }))
    .filter(({ chargedMinor }) => chargedMinor !== 0)
    .sort((first, second) => first.hourStart.localeCompare(second.hourStart));
}

async function getTodayTotals(client, venue, businessDate) {
  const venueId = venue.id;
  const days = await listDaysOfDate(client, venueId, businessDate);
  const dayIds = days.map(({ id }) => id);
  const [dayCash, hourGroups, stands, movements] = await Promise.all([
    loadCashTotals(client, venueId, { dayIds, groupColumns: ["stand_id"] }),
    listHourGroups(client, dayIds),
    listStands(client, venueId),
    listLatestMovements(client, venueId, { dayIds, limit: LATEST_MOVEMENT_COUNT }),
  ]);
  const lateGroups = dayCash.groups.filter((group) => group.isReceivedAfterClose);
  return {
    totals: sumTotalsWithCash(dayCash),
    stands: listStandTotals(
      stands.filter(({ archived }) => !archived),
      dayCash.groups,
    ),
    movements: movements.map((movement) => toDeviceMovement(movement, { role: "manager" })),
    hourlyCharges: listHourlyCharges(hourGroups),
    closedDays: days.filter(({ status }) => status === "closed"),
    alerts: await loadDayAlerts(client, venue, { days, lateMovements: dayCash.lateMovements }),
    lateMovementCount: sumBy(lateGroups, (group) => group.movementCount),
  };
}

export function getDashboard({ pool, clock }, venueId) {
  return readSnapshot(pool, async (client) => {
    const venue = await findVenue(client, venueId);
    const businessDate = getVenueBusinessDate(venue, clock.now());
    const [
      todayTotals,
      openDays,
      pendingReviewCount,
      syncFailureCount,
      cardBalanceMinor,
      hasCards,
      setupProgress,
    ] = await Promise.all([
      getTodayTotals(client, venue, businessDate),
      listOpenDays(client, venueId),
      countPendingReviews(client, venueId),
      countSyncFailures(client, venueId),
      sumCardBalances(client, venueId),
      hasAnyCard(client, venueId),
      getSetupProgress(client, venueId),
    ]);
    return {
      businessDate,
      ...todayTotals,
      openDays,
      pendingReviewCount,
      syncFailureCount,
      cardBalanceMinor,
      hasCards,
      ...setupProgress,
    };
  });
}
