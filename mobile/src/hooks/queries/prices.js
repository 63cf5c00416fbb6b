import { AppError } from "../../lib/errors.js";
import { replacePrice } from "../../utils/priceList.js";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";

/** Changes `oldPrice`, or adds a price when it is null. An input of null removes it. */
export function usePriceUpdate(oldPrice) {
  const { services, offlineClient, saleStore } = useRuntime();
  return useAction(async (changes) => {
    const priceChange = { oldPrice, newPrice: changes && { ...oldPrice, ...changes } };
    // The whole list is replaced, so it must include the changes of the stand's other devices.
    await offlineClient.requestSync();
    const { isOffline, isStorageFull, profile } = offlineClient.getStatus();
    if (isOffline) throw new AppError(isStorageFull ? "storage_failed" : "no_connection");
    const { id, prices, pricesVersion } = profile.stand;
    const { stand } = await services.standApi.updatePrices(id, {
      prices: replacePrice(prices, priceChange),
      pricesVersion,
    });
    if (oldPrice) saleStore.getState().replaceItemPrice(priceChange);
    offlineClient.updateProfile(() => ({ stand }));
  });
}
