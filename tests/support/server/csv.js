import { parse } from "csv-parse/sync";
import { requireSuccess } from "./apiClient.js";

/** Resolves with the rows of a CSV route as objects, keyed by the header. */
export async function getCsvRecords(client, url) {
  return parse(await requireSuccess(client.get(url)), { bom: true, columns: true });
}

/** Converts a CSV amount, such as "-3.500", to minor units. */
export function parseCsvAmount(text) {
  return Number(text.replace(".", ""));
}
