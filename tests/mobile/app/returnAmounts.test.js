import { getReturnAmounts } from "../../../mobile/src/utils/returnAmounts.js";

const CARD = { balanceMinor: 6000, promoMinor: 0, depositMinor: 1000, validUntil: "2027-02-01" };

test.each([
  [
    "free credit",
    { promoMinor: 2000 },
    { payoutMinor: 5000, revokedMinor: 2000, remainingMinor: 0 },
  ],
  ["an expired balance", { validUntil: "2027-01-01" }, { payoutMinor: 1000, remainingMinor: 6000 }],
  [
    "a debt below the deposit",
    { balanceMinor: -400 },
    { payoutMinor: 600, balancePartMinor: -400, remainingMinor: 0 },
  ],
  [
    "a debt above the deposit",
    { balanceMinor: -1500 },
    { payoutMinor: 0, withheldDepositMinor: 1000, remainingMinor: -1500 },
  ],
])("itemizes the return of a card with %s", (_title, cardFields, expectedAmounts) => {
  const card = { ...CARD, ...cardFields };

  const amounts = getReturnAmounts({
    card,
    venue: { refundsAllowed: true },
    businessDate: "2027-01-07",
  });

  expect(amounts).toMatchObject(expectedAmounts);
});
