import { getSettlementFileName, getStatementFileName } from "@naqra/domain/reportFileNames";
import { useQuery } from "@tanstack/react-query";
import { RANGE_PRESETS } from "../../utils/dateRange.js";
import { useAction } from "../useAction.js";
import { useFileSharing } from "../useFileSharing.js";
import { useLocale } from "../useLocale.js";
import { useRuntime } from "../useRuntime.js";
import { useStableId } from "../useStableId.js";
import { queryKeys } from "./queryKeys.js";

// A payout from the day's cash also changes the day's expected cash.
const ENTRY_QUERY_KEYS = [queryKeys.settlement, queryKeys.days, queryKeys.dashboard];

async function resolveRange(settlementApi, { preset, from, to }) {
  if (preset === "custom") return { from, to };
  return RANGE_PRESETS[preset](await settlementApi.getFullRange());
}

export function useSettlement(rangeSelection) {
  const { settlementApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.settlement, rangeSelection],
    queryFn: async () =>
      settlementApi.getSettlement(await resolveRange(settlementApi, rangeSelection)),
  });
}

export function useStatement(standId, rangeSelection) {
  const { settlementApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.settlement, standId, rangeSelection],
    queryFn: async () =>
      settlementApi.getStatement(standId, await resolveRange(settlementApi, rangeSelection)),
    // A payment is prefilled from a statement, so a reopened screen never shows an earlier one.
    gcTime: 0,
  });
}

/** The action takes the settlement on screen. */
export function useSettlementSharing() {
  const { settlementApi } = useRuntime().services;
  return useFileSharing(({ from, to }) => ({
    fileName: getSettlementFileName({ from, to }),
    download: (options) => settlementApi.downloadSettlement({ from, to }, options),
  }));
}

/** The action takes the statement on screen. */
export function useStatementSharing() {
  const { settlementApi } = useRuntime().services;
  const { language: lang } = useLocale();
  return useFileSharing(({ stand, from, to }) => ({
    fileName: getStatementFileName({ stand, from, to }),
    download: (options) => settlementApi.downloadStatement(stand.id, { from, to, lang }, options),
  }));
}

// A form keeps one id for each stand whatever its values, so an edited retry adds no second entry.

/** The action takes `{ standIds, ...entry }`. Only a fee can have more than one stand. */
export function useStandEntryCreation() {
  const { settlementApi } = useRuntime().services;
  const getId = useStableId();
  return useAction(
    ({ standIds, ...entry }) => {
      const entries = standIds.map((standId) => ({ id: getId(standId), standId }));
      if (entries.length > 1) return settlementApi.createStandFees({ ...entry, entries });
      const [{ id, standId }] = entries;
      return settlementApi.createStandEntry(standId, { ...entry, id });
    },
    { invalidates: ENTRY_QUERY_KEYS, isErrorInline: true },
  );
}

export function useStandEntryVoid(entryId) {
  const { settlementApi } = useRuntime().services;
  return useAction((body) => settlementApi.voidStandEntry(entryId, body), {
    invalidates: ENTRY_QUERY_KEYS,
    isErrorInline: true,
  });
}
