import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";
import { LEDGER_QUERY_KEYS, queryKeys } from "./queryKeys.js";

export function useCardCounts() {
  const { cardApi } = useRuntime().services;
  return useQuery({ queryKey: [...queryKeys.cards, "counts"], queryFn: cardApi.getCardCounts });
}

/** Returns a held or replaced card, for which nothing is paid out. */
export function useFoundCardReturn() {
  const { cardApi } = useRuntime().services;
  return useAction(cardApi.returnCard, { invalidates: LEDGER_QUERY_KEYS });
}

export function useCardDeletion() {
  const { cardApi } = useRuntime().services;
  return useAction(cardApi.deleteCard, { invalidates: [queryKeys.cards] });
}
