import { randomUUID } from "node:crypto";
import { insertStand } from "@naqra/server/modules/stands/repository";
import { range } from "es-toolkit";
import { createRandom } from "../../../../dev/createRandom.js";
import { DEMO_PASSWORD } from "../../../../dev/demoData.js";
import { issueCard } from "../../../../dev/seed/cardActions.js";
import { setUpVenue } from "../../../../dev/seed/setUpVenue.js";
import {
  fillField,
  openPicker,
  openScreen,
  pressControls,
  pressFirstStand,
  runSteps,
  scrollToText,
  waitForText,
} from "../steps.js";
import { createEmptyVenue, FULL_CARD } from "../venues.js";

const LONG_NAME = "كشك الحرف اليدوية والمأكولات Café 24";
const ITEMS = [
  { name: "سحلب", amountMinor: 1500, quantity: 42 },
  { name: "Latte (L) مع حليب", amountMinor: 3250, quantity: 12 },
];

/** Creates 60 stands that owe rent. The first has a closed day of sales and a payout. */
async function createSettledVenue(server, demoProfile) {
  const profile = {
    ...(await createEmptyVenue(server, demoProfile)),
    settings: { tipsAllowed: true, maxBalanceMinor: 200_000 },
    stands: [{ ...demoProfile.stands[0], name: LONG_NAME }],
  };
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance, stands } = await setUpVenue({ ...server, profile }, credentials);
  await manager.sendRequest("POST", "/cards", { cards: [FULL_CARD] });
  await issueCard({ manager, entrance, random: createRandom(1) }, FULL_CARD.uid, 150_000);
  await stands[0].clients[0].submitOperation({
    type: "charge",
    cardUid: FULL_CARD.uid,
    amountMinor: 102_000,
    items: ITEMS,
    tipMinor: 4500,
  });

  const [{ id, venueId, cashExpectedMinor }] = (await manager.sendRequest("GET", "/days")).days;
  await manager.sendRequest("POST", `/days/${id}/close`, {
    cashExpectedMinor,
    cashCountedMinor: cashExpectedMinor,
    overrideUnsynced: true,
  });
  const query = new URLSearchParams(await manager.sendRequest("GET", "/report-range"));
  const [stand] = (await manager.sendRequest("GET", `/settlement?${query}`)).stands;
  await manager.sendRequest("POST", `/stands/${stand.id}/entries`, {
    id: randomUUID(),
    type: "payout",
    method: "bank_transfer",
    reference: "CQ-20418",
    amountMinor: 30_000,
    expectedOwedMinor: stand.owedMinor,
  });

  const otherStands = await Promise.all(
    range(2, 61).map((number) =>
      insertStand(server.pool, {
        id: randomUUID(),
        venueId,
        name: `مطبخ ${number}`,
        kind: "stand",
        timeMs: server.clock.now(),
      }),
    ),
  );
  const entries = [stand, ...otherStands].map(({ id: standId }) => ({ id: randomUUID(), standId }));
  await manager.sendRequest("POST", "/stand-fees", {
    amountMinor: 15_000,
    reason: "إيجار الأسبوع الأول",
    entries,
  });
  return profile;
}

/** The reconnection makes the device sync at once. */
async function archiveStand(device, server) {
  await device.callControl("setNetworkMode", "airplane");
  await server.pool.query("UPDATE stands SET archived = true WHERE name = $1", [LONG_NAME]);
  await device.callControl("setNetworkMode", "online");
}

export const SETTLEMENT_SCENARIOS = [
  {
    name: "payouts",
    role: "manager",
    createVenue: createSettledVenue,
    steps: {
      stands: runSteps(openScreen("settlement.title"), waitForText("settlement.earned")),
      statement: runSteps(pressFirstStand(), waitForText("statement.lastPayout")),
      form: pressControls("standEntry.actions.payout"),
      entries: runSteps(
        pressControls("common.back", "statement.lists.entries"),
        scrollToText("statement.share"),
      ),
      void: runSteps(
        pressControls("standEntry.types.fee"),
        fillField("standEntry.voidReason", "خطأ في المبلغ"),
      ),
      "date-dialog": runSteps(
        pressControls("standEntry.void"),
        waitForText("statement.lastPayout"),
        openPicker("dateRange.label"),
        pressControls("dateRange.presets.custom"),
        openPicker("dateRange.from"),
      ),
      rules: runSteps(
        pressControls("common.cancel"),
        openScreen("settlement.title", "settlement.totals"),
        scrollToText("settlement.rules"),
      ),
      selection: pressControls("standEntry.actions.fee", "stands.selectAll"),
      fee: pressControls("standEntry.continue"),
      "archive-dialog": openScreen(
        "stands.title",
        "archive.many",
        "stands.selectAll",
        "archive.action",
      ),
      archive: pressControls("archive.confirm", "archive.list"),
      "archived-stand": pressFirstStand(),
    },
  },
  {
    name: "payouts-archived",
    role: "stand",
    createVenue: createSettledVenue,
    allowsEllipsis: true,
    steps: {
      home: runSteps(archiveStand, waitForText("archive.deviceMessage")),
      statement: runSteps(pressControls("statement.ownTitle"), waitForText("statement.lastPayout")),
      days: scrollToText("statement.tipsByPerson"),
      items: runSteps(
        pressControls("statement.lists.items"),
        scrollToText("statement.tipsByPerson"),
      ),
    },
  },
];
