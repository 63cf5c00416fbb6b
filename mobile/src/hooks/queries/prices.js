import { AppError } from "../../lib/errors.js";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";

function applyPriceChanges(prices, price, changes) {
  if (changes === null) return prices.filter(({ name }) => name !== price.name);
  if (prices.some(({ name }) => name === changes.name && name !== price?.name)) {
    throw new AppError("duplicate_price");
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
    if (isOffline) throw new AppError("no_connection");
    await services.standApi.updatePrices(stand.id, applyPriceChanges(stand.prices, price, changes));
    await offlineClient.requestSync();
  });
}
