import { sumStandTotals } from "@naqra/domain/dayTotals";
import { useQuery } from "@tanstack/react-query";
import { RequestError } from "../lib/requestError.js";
import { useStand } from "./profileHooks.js";
import { useQueueStatus } from "./storeHooks.js";
import { useAction } from "./useAction.js";
import { useBusinessDate } from "./useBusinessDate.js";
import { useRuntime } from "./useRuntime.js";

export function useStands() {
  const { standApi } = useRuntime().services;
  return useQuery({
    queryKey: ["stands"],
    queryFn: standApi.listStands,
    select: ({ stands }) => stands,
  });
}

export function useStandUpdate(standId) {
  const { standApi } = useRuntime().services;
  return useAction((settings) => standApi.updateStand(standId, settings));
}

function applyPriceChanges(prices, price, changes) {
  if (changes === null) return prices.filter(({ name }) => name !== price.name);
  if (prices.some(({ name }) => name === changes.name && name !== price?.name)) {
    throw new RequestError("duplicate_price");
  }
  if (price === null) return [...prices, changes];
  return prices.map((other) => (other.name === price.name ? { ...other, ...changes } : other));
}

/** Changes `price`, or adds one when it is null. An input of null removes it. */
export function usePriceUpdate(price) {
  const { services, offlineClient } = useRuntime();
  return useAction(async (changes) => {
    // The whole list is replaced, so it must include the changes of the stand's other devices.
    await offlineClient.requestSync();
    const {
      isOffline,
      profile: { stand },
    } = offlineClient.getStatus();
    if (isOffline) throw new RequestError("no_connection");
    await services.standApi.updatePrices(stand.id, applyPriceChanges(stand.prices, price, changes));
    await offlineClient.requestSync();
  });
}

function useStandDayQuery(queryOptions) {
  const { services, offlineClient } = useRuntime();
  const stand = useStand();
  return useQuery({
    queryKey: ["standDay"],
    queryFn() {
      // The server's total could include a queued operation whose acknowledgement is still due.
      if (offlineClient.getStatus().isOffline) throw new RequestError("no_connection");
      return services.standApi.getStandDay(stand.id);
    },
    ...queryOptions,
  });
}

/** Keeps the stand's day current without re-rendering, so that it is known after a network drop. */
export function useStandDayPrefetch() {
  useStandDayQuery({ notifyOnChangeProps: [] });
}

/** A queued split, or its undo, is one operation that the server books as two movements. */
function toMovementGroups(movement) {
  const group = { ...movement, movementCount: 1 };
  if (!movement.cashPart) return [group];
  const type = movement.type === "charge" ? "cash_part" : "cash_part_void";
  return [group, { ...group, type, amountMinor: movement.cashPart.amountMinor }];
}

/** Returns the server's figures for today, and this device's queued movements with their totals. */
export function useStandDay() {
  const { offlineClient } = useRuntime();
  const query = useStandDayQuery();
  const businessDate = useBusinessDate();
  const queuedOperationCount = useQueueStatus((status) => status.queuedOperationCount);

  const bookedIds = new Set(query.data?.movements.map((movement) => movement.id));
  const queuedMovements =
    queuedOperationCount > 0
      ? offlineClient.listQueuedMovements().filter(({ id }) => !bookedIds.has(id))
      : [];
  const queuedGroups = queuedMovements
    .filter((movement) => movement.businessDate === businessDate)
    .flatMap(toMovementGroups);
  return {
    query,
    serverDay: query.data?.businessDate >= businessDate ? query.data : null,
    queuedMovements,
    queuedTotals: sumStandTotals(queuedGroups),
  };
}
