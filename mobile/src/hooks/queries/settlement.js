import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

export function useSettlement(range) {
  const { settlementApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.settlement, range],
    queryFn: () => settlementApi.getSettlement(range),
    enabled: Boolean(range),
  });
}

/** Shares the settlement of all stands, or one stand's statement when `standId` is set. */
export function useSettlementSharing() {
  const {
    services: { settlementApi },
    adapters,
  } = useRuntime();
  return useAction(async ({ range, standId }) => {
    const text = standId
      ? await settlementApi.getStatementCsv(standId, range)
      : await settlementApi.getSettlementCsv(range);
    const fileName = `naqra-${standId ? "statement" : "settlement"}-${range.from}-${range.to}.csv`;
    await adapters.sharing.shareCsv({ fileName, text });
  });
}
