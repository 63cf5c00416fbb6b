import { z } from "zod";
import { APPROVED, evaluateCharge, isSplitAllowed } from "../cardChecks.js";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../limits.js";
import {
  getSaleTotalMinor,
  MAX_ITEM_COUNT,
  MAX_ITEM_QUANTITY,
  sumItemsMinor,
} from "../saleItems.js";
import { amountSchema, createVerbatimTextSchema, idSchema } from "../schemas/fields.js";
import { cardFields, createOperationSchema, createOptionalTextSchema } from "./shared/fields.js";

const itemSchema = z.strictObject({
  name: createVerbatimTextSchema({ maxLength: MAX_NAME_LENGTH }),
  amountMinor: amountSchema,
  quantity: z.int().min(1).max(MAX_ITEM_QUANTITY),
});

const schema = createOperationSchema("charge", {
  ...cardFields,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  items: z.array(itemSchema).max(MAX_ITEM_COUNT).nullish(),
  cashPart: z.strictObject({ id: idSchema, amountMinor: amountSchema }).nullish(),
}).refine((operation) => sumItemsMinor(operation.items ?? []) <= getSaleTotalMinor(operation), {
  path: ["items"],
  error: "must add up to no more than amountMinor plus cashPart.amountMinor",
});

function evaluateCardPart({ card, balanceChangeMinor, businessDate }) {
  return evaluateCharge({ card, amountMinor: -balanceChangeMinor, businessDate });
}

function evaluateSplit(context) {
  const { card, balanceChangeMinor, venue } = context;
  if (!isSplitAllowed(venue)) return "split_not_allowed";
  const cardOutcome = evaluateCardPart(context);
  if (cardOutcome !== APPROVED) return cardOutcome;
  // A split charges the full balance. A higher balance means the cash part is too large.
  return card.balanceMinor + balanceChangeMinor === 0 ? APPROVED : "balance_changed";
}

export const charge = {
  schema,
  onlineRoles: ["stand"],
  queuedRoles: ["stand"],

  evaluateOperation(context) {
    return context.operation.cashPart ? evaluateSplit(context) : evaluateCardPart(context);
  },

  evaluateQueuedOperation: evaluateCardPart,

  listPartIds: ({ cashPart }) => (cashPart ? [cashPart.id] : []),

  listMovements({ operation: { id, amountMinor, note, items, cashPart } }) {
    const movement = { id, type: "charge", amountMinor, method: "card", note, items };
    return cashPart ? [movement, { ...cashPart, type: "cash_part", method: "cash" }] : [movement];
  },
};
