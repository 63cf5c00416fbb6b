import { toSearchKey } from "@naqra/domain/text";
import { isEqual } from "es-toolkit";
import { AppError } from "../lib/errors.js";

/**
 * Returns `prices` with `oldPrice` replaced by `newPrice`. A null `oldPrice` adds, and a null
 * `newPrice` removes. A change that `prices` already holds is the retry of a lost response.
 */
export function replacePrice(prices, { oldPrice, newPrice }) {
  const findPrice = (price) => prices.find(({ name }) => name === price?.name) ?? null;
  const currentPrice = findPrice(oldPrice);
  const sameNamePrice = findPrice(newPrice);

  if (isEqual(sameNamePrice, newPrice) && [null, sameNamePrice].includes(currentPrice)) {
    return prices;
  }
  if (!isEqual(currentPrice, oldPrice)) throw new AppError("prices_changed");

  const otherPrices = prices.filter((price) => price !== currentPrice);
  if (newPrice === null) return otherPrices;
  const isNameInUse = otherPrices.some(
    ({ name }) => toSearchKey(name) === toSearchKey(newPrice.name),
  );
  if (isNameInUse && newPrice.name !== oldPrice?.name) throw new AppError("duplicate_price");
  if (oldPrice === null) return [...prices, newPrice];
  return prices.map((price) => (price === currentPrice ? newPrice : price));
}
