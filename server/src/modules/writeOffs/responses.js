import { z } from "zod";

export const leftoverTotalsSchema = z.object({
  cardCount: z.int(),
  balanceMinor: z.int().describe("The sum of the balances, free credit and debts included"),
  promoMinor: z.int(),
  debtMinor: z.int(),
  depositMinor: z.int(),
});

export const writeOffSchema = leftoverTotalsSchema
  .pick({ cardCount: true, balanceMinor: true, depositMinor: true })
  .extend({
    skippedCardCount: z.int().describe("Cards left alone because they changed after the start"),
    remainingCardCount: z.int().describe("Cards that a repeat of the request will process"),
  });
