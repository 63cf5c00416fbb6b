import { venueSettingsSchema } from "@naqra/domain/schemas/venue";
import { without } from "es-toolkit";
import { LinearGradient } from "expo-linear-gradient";
import { createI18n } from "../../../mobile/src/lib/createI18n.js";
import {
  advanceTime,
  chargeCard,
  fillAmountField,
  fillFields,
  getBackgroundColor,
  getInheritedStyle,
  listScreenTexts,
  openDashboard,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  RESULT_COLORS,
  screen,
  setNetworkMode,
  SYNC_INTERVAL_MS,
} from "../support/index.js";

test("the menu switches the language", async () => {
  await openStand();

  await openMenuItem("العربية");

  expect(getInheritedStyle("تحصيل", "direction")).toBe("rtl");
});

test("a restart keeps the language", async () => {
  await openStand();
  await openMenuItem("العربية");

  await restartAndUnlock();

  expect(screen).toShow("تحصيل");
});

describe("after a change to a night venue", () => {
  beforeEach(async () => {
    const { venue } = await openStand();
    await venue.changeSettings({ type: "night" });
    await advanceTime(SYNC_INTERVAL_MS);
  });

  test("a stand shows the English night wording", () => {
    expect(screen).toShow("Staff: Samir");
    expect(screen).toShow("Tonight at this outlet");
  });

  test("a stand shows the Arabic night wording", async () => {
    await openMenuItem("العربية");

    expect(screen).toShow("الليلة في نقطة البيع");
  });
});

test("the Christmas look leaves the result's colour unchanged", async () => {
  const { card } = await openStand({ settings: { festiveTheme: true } });

  await chargeCard(card, "1");

  expect(getBackgroundColor("Charged")).toBe(RESULT_COLORS.green);
});

test("a seller's Settings have no venue settings", async () => {
  await openStand();

  await openMenuItem("Settings");

  expect(screen).toShow("Card reader");
  expect(screen).not.toShow(/^(Venue settings|Card terms)$/);
});

describe("the manager", () => {
  let venue;

  async function getSavedVenue() {
    return (await venue.manager.get("/venue")).body.venue;
  }

  beforeEach(async () => {
    ({ venue } = await openDashboard());
    await pressButton("Settings");
  });

  test("sees a label and an explanation for every venue setting", async () => {
    const settingNames = without(Object.keys(venueSettingsSchema.shape), "termsAr", "termsEn");
    const { t } = createI18n("en");
    const expectedTexts = settingNames
      .flatMap((name) => [`settingNames.${name}`, `venueSettings.hints.${name}`])
      .map((key) => t(key));

    await pressButtons("Venue settings", "Night venue");

    expect(listScreenTexts()).toEqual(expect.arrayContaining(expectedTexts));
  });

  test("saves several venue settings at once", async () => {
    await pressButtons("Venue settings", "Night venue", "Refunds", "Split: card + cash");
    await fillFields({ Name: "Cellar Club", "Balance valid for (days)": "٩٠" });
    await fillAmountField("Maximum balance", "250");
    await pressButtons(/^A new day starts at/, "08:00", "Save");

    expect(await getSavedVenue()).toMatchObject({
      name: "Cellar Club",
      type: "night",
      refundsAllowed: false,
      splitPaymentAllowed: false,
      validityDays: 90,
      maxBalanceMinor: 250_000,
      dayStartHour: 8,
    });
  });

  test("sees no Christmas gradient by default", () => {
    expect(screen.UNSAFE_queryAllByType(LinearGradient)).toHaveLength(0);
  });

  test("sees the Christmas look as soon as it is saved", async () => {
    await pressButtons("Venue settings", "Christmas look", "Save");

    expect(screen.UNSAFE_queryAllByType(LinearGradient)).not.toHaveLength(0);
  });

  test("cannot save a validity of 0 days", async () => {
    await pressButton("Venue settings");
    await fillFields({ "Balance valid for (days)": "0" });
    await pressButton("Save");

    expect(screen).toShow("Enter 1 to 3650 days.");
  });

  describe("who has edited the terms", () => {
    beforeEach(async () => {
      await pressButton("Card terms");
      await fillFields({ "Terms in Arabic": "شروط جديدة", "Terms in English": "New terms" });
    });

    test("saves both languages", async () => {
      await pressButton("Save");

      expect(await getSavedVenue()).toMatchObject({ termsAr: "شروط جديدة", termsEn: "New terms" });
    });

    test("keeps the text after a save fails offline", async () => {
      await setNetworkMode("airplane");
      await pressButton("Save");

      expect(screen).toShow(/^No answer arrived/);
      expect(screen.getByLabelText("Terms in English")).toHaveDisplayValue("New terms");
    });

    test("must confirm discarding them", async () => {
      await pressButton("Back");

      expect(screen).toShow("Leave without saving?");
    });
  });
});
