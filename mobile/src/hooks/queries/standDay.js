import { sumStandTotals } from "@naqra/domain/dayTotals";
import { useQuery } from "@tanstack/react-query";
import { AppError } from "../../lib/errors.js";
import { useBusinessDate } from "../useBusinessDate.js";
import { useQueueStatus } from "../useQueueStatus.js";
import { useRuntime } from "../useRuntime.js";
import { useStand } from "../useStand.js";
import { queryKeys } from "./queryKeys.js";

function useStandDayQuery(queryOptions) {
  const { services, offlineClient } = useRuntime();
  const stand = useStand();
  return useQuery({
    queryKey: queryKeys.standDay,
    queryFn() {
      // The server's total could include a queued operation whose acknowledgement is still due.
      if (offlineClient.getStatus().isOffline) throw new AppError("no_connection");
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
