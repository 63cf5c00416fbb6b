import {
  countTexts,
  device,
  fillFields,
  openDashboard,
  pressButton,
  pressButtons,
  runUntilIdle,
  screen,
  searchCards,
  setNetworkMode,
  tapCard,
  UNKNOWN_CARD,
} from "../support/index.js";

const NEW_UIDS = ["04A1B2C3D4E501", "04A1B2C3D4E502"];
const CARD_LIST = `Label;UID;Box\nB-1;${NEW_UIDS[0]};North\nB-2;${NEW_UIDS[1]};South\n`;

let venue, card;

async function listCardLabels() {
  const { body } = await venue.manager.get("/cards");
  return body.cards.map(({ label }) => label).sort();
}

beforeEach(async () => {
  ({ venue, card } = await openDashboard());
  await pressButton("Cards");
});

test("a search lists only the matching cards", async () => {
  await venue.addSpareCard({ label: "VIP-7" });

  await searchCards("vip");

  expect(screen).toShow("Card VIP-7", "Spare");
  expect(screen).not.toShow("Card A-0001");
});

test("a search ignores Arabic spelling variants and direction marks", async () => {
  await venue.addSpareCard({ label: "هبة أحمد" });

  await searchCards("\u200Fهبه احمد");

  expect(screen).toShow("Card هبة أحمد", "Spare");
  expect(screen).not.toShow("Card A-0001");
});

test("a card is put on hold", async () => {
  await pressButtons("Card A-0001", "Put on hold", "Lost");

  expect(await venue.getCard(card)).toMatchObject({ status: "hold" });
});

test("a held card is reactivated", async () => {
  await pressButtons("Card A-0001", "Put on hold", "Lost");

  await pressButtons("Reactivate", "Back");

  expect(screen).toShow("Card A-0001", "Active", "10.000");
});

test("a new label appears in the list", async () => {
  await tapCard(card);

  await fillFields({ Label: "Blue band" });
  await pressButtons("Save", "Back");

  expect(screen).toShow("Card Blue band", "Active");
});

describe("Register spares", () => {
  beforeEach(() => pressButton("Register spares"));

  test("adds each new card once, with no button press between reads", async () => {
    for (const uid of [...NEW_UIDS, NEW_UIDS[0], card.uid]) {
      await runUntilIdle(() => device.controls.tapCardOnPhone(uid));
    }

    expect(screen).toShow("2 cards added");
    expect(countTexts("Already registered")).toBe(1);
    expect(await listCardLabels()).toEqual(["A-0001", null, null]);
  });

  test("offers a retry for a card that was tapped offline", async () => {
    await setNetworkMode("airplane");
    await tapCard({ uid: NEW_UIDS[0] });
    await setNetworkMode("online");

    await pressButton("Not added: retry");

    expect(screen).toShow("1 card added");
  });
});

describe("Import cards", () => {
  async function pickFile(text) {
    device.controls.setPickedFile({ name: "cards.csv", text });
    await pressButtons("Import cards", "Choose the file");
  }

  async function previewFile(text, sampleUid = NEW_UIDS[0]) {
    await pickFile(text);
    await tapCard({ uid: sampleUid });
  }

  test("registers the list after one card of it is tapped", async () => {
    await previewFile(CARD_LIST);
    await pressButton("Import 2 cards");

    expect(screen).toShow("2 cards added");
    expect(await listCardLabels()).toEqual(["A-0001", "B-1", "B-2"]);
  });

  test("accepts a typed sample and another label column", async () => {
    await pickFile(CARD_LIST);
    await fillFields({ "Or type its chip number, as a phone reads it": "04:a1:b2:c3:d4:e5:02" });

    await pressButtons("Use this number", /^Card labels come from/, "Column 3 (South)");

    expect(screen).toShow("North", NEW_UIDS[0], "South", NEW_UIDS[1]);
  });

  test("shows progress", async () => {
    await previewFile(CARD_LIST);
    device.transport.pauseResponses("/cards");

    await pressButton("Import 2 cards");

    expect(screen).toShow("0 of 2");
  });

  test("leaves a card that is already registered unchanged", async () => {
    await previewFile(`${CARD_LIST}B-3;${card.uid};East\n`);
    await pressButton("Import 3 cards");

    expect(screen).toShow("2 cards added", "Already registered: 1");
    expect(await venue.getCard(card)).toMatchObject({ label: "A-0001", balanceMinor: 10_000 });
  });

  test("reports a malformed row by line number, and offers no import", async () => {
    await previewFile(`${CARD_LIST}B-3;04A1B2;East\n`);

    expect(screen).toShow("Line 4", /^No valid chip number/);
    expect(screen).not.toShow(/^Import \d/);
  });

  test("refuses a sample that is not in the file", async () => {
    await previewFile(CARD_LIST, UNKNOWN_CARD.uid);

    expect(screen).toShow(/^That card isn't in this file/);
  });

  test.each([
    ["20 MB", () => "x".repeat(20 * 1024 * 1024 + 1)],
    ["200,000 lines", () => "x\n".repeat(200_010)],
  ])("refuses a file over %s at once", async (limit, buildText) => {
    await pickFile(buildText());

    expect(screen).toShow(new RegExp(`over ${limit}`), "Choose another file");
  });
});
