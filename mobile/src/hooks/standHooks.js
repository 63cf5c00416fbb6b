import { useQuery } from "@tanstack/react-query";
import { RequestError } from "../lib/requestError.js";
import { useAction } from "./useAction.js";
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
