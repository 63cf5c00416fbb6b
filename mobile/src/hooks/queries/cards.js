import { useQuery } from "@tanstack/react-query";
import { ignoreAppError, RequestError } from "../../lib/errors.js";
import { useAction } from "../useAction.js";
import { useDeviceRole } from "../useDeviceRole.js";
import { usePagedQuery } from "../usePagedQuery.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

function getLookupOptions(source, uid, cardId) {
  // gcTime 0: a balance from an earlier visit of the guest is never shown.
  return {
    queryKey: [...queryKeys.cards, uid, cardId],
    queryFn: () => source.lookUpCard(uid, cardId),
    gcTime: 0,
  };
}

/** Returns the provider of `lookUpCard`. A manager's device has no card cache to fall back on. */
export function useCardSource() {
  const { offlineClient, services } = useRuntime();
  return useDeviceRole() === "manager" ? services.cardApi : offlineClient;
}

/**
 * Returns a query for `{ card, replacementName, movements, paymentTotals, isOffline }`. It is idle
 * while `uid` is null. `cardId` selects one of the rows of `uid`, which only the server can do.
 */
export function useCardLookup(uid, cardId) {
  const { cardApi } = useRuntime().services;
  const source = useCardSource();
  const options = getLookupOptions(cardId ? cardApi : source, uid, cardId);
  return useQuery({ ...options, enabled: Boolean(uid) });
}

/** Returns the card that another screen's lookup of `uid` has loaded, if any. Sends no request. */
export function useLoadedCard(uid) {
  const options = getLookupOptions(useCardSource(), uid);
  return useQuery({ ...options, enabled: false }).data?.card;
}

/** Returns a function that refreshes a lookup and resolves with its data, or null on a failure. */
export function useCardRefresh() {
  const { offlineClient, queryClient } = useRuntime();
  // The query of useCardLookup displays the error.
  return (uid) =>
    queryClient.fetchQuery(getLookupOptions(offlineClient, uid)).catch(ignoreAppError);
}

export function useCardSearch(params, { isEnabled }) {
  const { cardApi } = useRuntime().services;
  return usePagedQuery({
    keyPrefix: queryKeys.cards,
    recordsKey: "cards",
    fetchPage: cardApi.searchCards,
    params,
    enabled: isEnabled,
    gcTime: 0,
  });
}

/** An update without a response succeeds when a lookup shows that `card` has the changes. */
export function useCardUpdate(card) {
  const { cardApi } = useRuntime().services;

  async function hasChanges(changes) {
    const lookup = await cardApi.lookUpCard(card.uid, card.id).catch(ignoreAppError);
    return Object.entries(changes).every(([name, value]) => lookup?.card[name] === value);
  }

  async function updateCard(changes) {
    try {
      await cardApi.updateCard(card.id, changes);
    } catch (error) {
      const isApplied = error.isResultUnknown && (await hasChanges(changes));
      if (!isApplied) throw error;
    }
  }

  return useAction(updateCard, { invalidates: [queryKeys.cards] });
}

/** Returns a function that stores the card of a write's response in its lookup and offline cache. */
export function useCardCaching() {
  const { offlineClient, queryClient } = useRuntime();
  return function cacheCard(card) {
    offlineClient.cacheCard(card);
    const { queryKey } = getLookupOptions(offlineClient, card.uid);
    queryClient.setQueryData(queryKey, (lookup) => lookup && { ...lookup, card });
  };
}

/**
 * Resolves with the answer, the `card` and `isRecorded`. An acceptance that is not recorded must be
 * sent with the guest's top-up.
 */
export function useTermsAnswer(card) {
  const { offlineClient, services } = useRuntime();
  const { cardApi } = services;
  const cacheCard = useCardCaching();

  async function recordAnswer(answer) {
    const unrecordedAnswer = { ...answer, card, isRecorded: false };
    if (offlineClient.getStatus().isOffline) return unrecordedAnswer;
    try {
      // A card that was tapped offline has no id.
      const cardId = card.id ?? (await cardApi.lookUpCard(card.uid)).card.id;
      const response = await cardApi.recordTermsAnswer(cardId, answer);
      cacheCard(response.card);
      return { ...answer, card: response.card, isRecorded: true };
    } catch (error) {
      const isResponseMissing = error instanceof RequestError && !error.isRefusal;
      if (isResponseMissing && answer.termsAnswer === "accepted") return unrecordedAnswer;
      throw error;
    }
  }

  return useAction(recordAnswer, { invalidates: [queryKeys.cards], isErrorInline: true });
}

/** Takes a card id, and resolves with `{ url }`. It is null when there is no balance page. */
export function useBalanceLinkRequest() {
  return useAction(useRuntime().services.cardApi.getBalanceLink);
}

/** Returns the URL of the card's balance page, or nothing when there is none or no connection. */
export function useBalanceUrl(cardId) {
  const { cardApi } = useRuntime().services;
  const { data } = useQuery({
    queryKey: [...queryKeys.balanceLinks, cardId],
    queryFn: () => cardApi.getBalanceLink(cardId),
    enabled: Boolean(cardId),
    gcTime: 0,
  });
  return data?.url;
}
