import { z } from "zod";
import { MAX_AMOUNT_MINOR } from "../amount.js";
import { APPROVED, evaluateCharge, evaluatePaidDebit, isSplitAllowed } from "../cardChecks.js";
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
  tipMinor: z.int().min(0).max(MAX_AMOUNT_MINOR).nullish(),
})
  .refine((operation) => sumItemsMinor(operation.items ?? []) <= getSaleTotalMinor(operation), {
    path: ["items"],
    error: "must add up to no more than amountMinor plus cashPart.amountMinor",
  })
  .refine(({ cashPart, tipMinor }) => !(cashPart && tipMinor), {
    path: ["tipMinor"],
    error: "must be 0 or absent when cashPart is given",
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

/** The sale spends free credit first, so the tip is the only part that must be paid money. */
function evaluateChargeWithTip(context) {
  const { operation, card, venue } = context;
  const cardOutcome = evaluateCardPart(context);
  if (cardOutcome !== APPROVED || !operation.tipMinor) return cardOutcome;
  if (!venue.tipsAllowed) return "tips_not_allowed";
  return evaluatePaidDebit({ card, amountMinor: operation.tipMinor });
}

export const charge = {
  schema,
  onlineRoles: ["stand"],
  queuedRoles: ["stand"],

  evaluateOperation(context) {
    return context.operation.cashPart ? evaluateSplit(context) : evaluateChargeWithTip(context);
  },

  evaluateQueuedOperation({ card, laterPromoMinor = 0, ...context }) {
    const balanceMinor = card.balanceMinor - laterPromoMinor;
    const promoMinor = card.promoMinor - laterPromoMinor;
    return evaluateChargeWithTip({ ...context, card: { ...card, balanceMinor, promoMinor } });
  },

  listPartIds: ({ cashPart }) => (cashPart ? [cashPart.id] : []),

  listMovements({
    operation: { id, amountMinor, note, items, cashPart, tipMinor },
    laterPromoMinor,
  }) {
    const movement = {
      id,
      type: "charge",
      amountMinor,
      method: "card",
      note,
      items,
      laterPromoMinor,
    };
    if (cashPart) return [movement, { ...cashPart, type: "cash_part", method: "cash" }];
    return tipMinor ? [movement, { type: "tip", amountMinor: tipMinor }] : [movement];
  },
};
