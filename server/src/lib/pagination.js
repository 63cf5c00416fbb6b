import { z } from "zod";
import { createOptionalParameter } from "./routeOptions.js";

export const PAGE_SIZE = 50;

export const cursorSchema = createOptionalParameter(
  z
    .string()
    .regex(/^\d{1,15}$/, "must be a nextCursor value")
    .transform(Number),
);

export const pageQuerySchema = z.object({ cursor: cursorSchema });

/**
 * Returns a page from up to PAGE_SIZE + 1 rows. The extra row shows that a next page exists.
 * `getCursor(lastRow)` defaults to the row's sequence number.
 */
export function createPage(rows, getCursor = (lastRow) => lastRow.sequence) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? String(getCursor(items.at(-1))) : null };
}
