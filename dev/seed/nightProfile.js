import { DEMO_EMAILS } from "../demoData.js";

export const NIGHT_PROFILE = {
  account: { email: DEMO_EMAILS.night, name: "Rooftop Club", type: "night", currency: "ILS" },
  settings: { splitPaymentAllowed: true, refundsAllowed: true, validityDays: 30 },
  randomSeed: 20261231,
  openingHour: 20,
  managerNames: ["Duty manager", "Assistant manager"],
  staffNames: ["Late shift", "Early shift"],
  managerDeviceLabel: "Office phone",
  entrance: { name: "Front Door", kind: "entrance", deviceLabel: "Door phone" },
  stands: [
    {
      name: "Main Bar",
      kind: "bar",
      deviceLabel: "Main Bar phone",
      commissionBasisPoints: 0,
      products: [
        { name: "Draught beer", amountMinor: 2500 },
        { name: "Arak", amountMinor: 3000 },
        { name: "Cocktail", amountMinor: 5000 },
      ],
    },
    {
      name: "Terrace Bar",
      kind: "bar",
      deviceLabel: "Terrace phone",
      commissionBasisPoints: 500,
      hasPriceButtons: true,
      products: [
        { name: "Beer", amountMinor: 2500 },
        { name: "Wine", amountMinor: 3200 },
        { name: "Cocktail", amountMinor: 5000 },
        { name: "Lemonade", amountMinor: 1500 },
        { name: "Water", amountMinor: 800 },
      ],
    },
    {
      name: "Kitchen",
      kind: "kitchen",
      deviceLabel: "Kitchen phone",
      commissionBasisPoints: 1500,
      products: [
        { name: "Fries", amountMinor: 1800 },
        { name: "Mezze plate", amountMinor: 4200 },
        { name: "Burger", amountMinor: 4800 },
      ],
    },
  ],
  topupAmountsMinor: [5000, 10_000, 10_000, 20_000],
  balancesMinor: { high: 30_000, medium: 10_000, low: 2000 },
  cashDifferencesMinor: [0, -2000, 0, 0, 500],
  reversalReason: "Charged twice for one order",
  hasSplitPayments: true,
  hasUnsyncedDevice: true,
};
