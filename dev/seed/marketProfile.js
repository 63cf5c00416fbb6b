import { DEMO_EMAILS } from "../demoData.js";

export const MARKET_PROFILE = {
  account: { email: DEMO_EMAILS.market, name: "سوق الميلاد", type: "market", currency: "JOD" },
  settings: { festiveTheme: true, refundsAllowed: true, validityDays: 30 },
  randomSeed: 20261224,
  openingHour: 15,
  managerNames: ["منظّم السوق", "مساعد المنظّم"],
  staffNames: ["الوردية المسائية", "الوردية النهارية"],
  managerDeviceLabel: "هاتف المنظّم",
  entrance: { name: "المدخل الرئيسي", kind: "entrance", deviceLabel: "هاتف المدخل" },
  stands: [
    {
      name: "مشروبات ساخنة",
      kind: "stand",
      deviceLabel: "هاتف المشروبات",
      commissionBasisPoints: 1000,
      products: [
        { name: "سحلب", amountMinor: 2000 },
        { name: "شوكولاتة ساخنة", amountMinor: 2500 },
        { name: "عصير تفاح بالقرفة", amountMinor: 3500 },
      ],
    },
    {
      name: "ركن الكنافة",
      kind: "stand",
      deviceLabel: "هاتف الكنافة",
      commissionBasisPoints: 1250,
      hasPriceButtons: true,
      products: [
        { name: "كنافة ناعمة", amountMinor: 2000 },
        { name: "كنافة خشنة", amountMinor: 2250 },
        { name: "معمول", amountMinor: 1500 },
        { name: "صحن عائلي", amountMinor: 7500 },
        { name: "ماء", amountMinor: 500 },
      ],
    },
    {
      name: "خشب الزيتون",
      kind: "stand",
      deviceLabel: "هاتف خشب الزيتون",
      commissionBasisPoints: 800,
      products: [
        { name: "ميدالية", amountMinor: 3000 },
        { name: "نجمة خشبية", amountMinor: 4500 },
        { name: "مغارة صغيرة", amountMinor: 9000 },
      ],
    },
    {
      name: "كستناء وذرة",
      kind: "stand",
      deviceLabel: "هاتف الكستناء",
      commissionBasisPoints: 1000,
      products: [
        { name: "كستناء", amountMinor: 3000 },
        { name: "ذرة", amountMinor: 1750 },
      ],
    },
    {
      name: "زينة الميلاد",
      kind: "stand",
      deviceLabel: "هاتف الزينة",
      commissionBasisPoints: 0,
      products: [
        { name: "شمعة", amountMinor: 2500 },
        { name: "إكليل", amountMinor: 8000 },
      ],
    },
  ],
  topupAmountsMinor: [10_000, 10_000, 20_000, 20_000, 50_000],
  balancesMinor: { high: 50_000, medium: 10_000, low: 2000 },
  cashDifferencesMinor: [0, 0, -1000, 500, 0],
  reversalReason: "خُصم المبلغ مرتين",
  hasSplitPayments: false,
  hasUnsyncedDevice: false,
};
