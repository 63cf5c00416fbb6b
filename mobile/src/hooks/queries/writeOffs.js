import { getLeftoverFileName } from "@naqra/domain/reportFileNames";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useAction } from "../useAction.js";
import { useFileSharing } from "../useFileSharing.js";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { LEDGER_QUERY_KEYS, queryKeys } from "./queryKeys.js";

export function useLeftoverCards(before) {
  const { writeOffApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: [...queryKeys.cards, "leftovers"],
    recordsKey: "cards",
    fetchPage: writeOffApi.listLeftoverCards,
    params: { before },
    gcTime: 0,
  });
}

export function useLeftoverTotals(before) {
  const { writeOffApi } = useRuntime().services;
  return useQuery({
    queryKey: [...queryKeys.cards, "leftoverTotals", before],
    queryFn: () => writeOffApi.getLeftoverTotals(before),
    gcTime: 0,
  });
}

export function useLeftoverSharing() {
  const { writeOffApi } = useRuntime().services;
  return useFileSharing((before) => ({
    fileName: getLeftoverFileName(before),
    download: (options) => writeOffApi.downloadLeftoverCards(before, options),
  }));
}

function getWriteOffStatus({ isPending, error }, progress) {
  if (isPending) return "running";
  if (error) return error.isRefusal ? "refused" : "interrupted";
  return progress ? "completed" : "idle";
}

/**
 * Runs a write-off as a series of requests with one id. `progress` is the last response, and
 * `resumeWriteOff` continues after the status `interrupted`.
 */
export function useWriteOff() {
  const { services, adapters } = useRuntime();
  const [progress, setProgress] = useState(null);

  const action = useAction((writeOff) => services.writeOffApi.runWriteOff(writeOff, setProgress), {
    invalidates: LEDGER_QUERY_KEYS,
    isErrorInline: true,
  });

  function startWriteOff(before, confirmedTotals) {
    setProgress({ remainingCardCount: confirmedTotals.cardCount });
    action.runAction({
      id: adapters.crypto.createUuid(),
      before,
      expectedCardCount: confirmedTotals.cardCount,
      expectedBalanceMinor: confirmedTotals.balanceMinor,
    });
  }

  return {
    status: getWriteOffStatus(action, progress),
    error: action.error,
    progress,
    confirmedCardCount: action.input?.expectedCardCount,
    startWriteOff,
    resumeWriteOff: () => action.runAction(action.input),
  };
}
