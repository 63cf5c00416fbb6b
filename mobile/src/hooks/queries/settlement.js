import { useQuery } from "@tanstack/react-query";
import { useFileSharing } from "../useFileSharing.js";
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
  const { settlementApi } = useRuntime().services;
  return useFileSharing(({ range, standId }) => ({
    fileName: `naqra-${standId ? "statement" : "settlement"}-${range.from}-${range.to}.csv`,
    download: (options) =>
      standId
        ? settlementApi.downloadStatement(standId, range, options)
        : settlementApi.downloadSettlement(range, options),
  }));
}
