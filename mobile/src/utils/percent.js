import { formatDecimal, parseDecimal } from "@naqra/domain/amount";
import { commissionSchema } from "@naqra/domain/schemas/venue";
import { z } from "zod";

const PERCENT_FRACTION_DIGITS = 2;

/** Formats 1250 basis points as "12.5". */
export function formatPercent(basisPoints) {
  return formatDecimal(basisPoints, PERCENT_FRACTION_DIGITS).replace(/(\.00|0)$/, "");
}

/** Returns basis points, or null. A phone's decimal key types a point, a comma or ٫. */
export function parsePercent(text) {
  return parseDecimal(text.replace(/[,٫]/, "."), PERCENT_FRACTION_DIGITS);
}

/** Converts a typed percentage to basis points. */
export const commissionTextSchema = z.string().transform(parsePercent).pipe(commissionSchema);
