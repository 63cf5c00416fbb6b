import { buildWorkbook } from "../../support/buildWorkbook.js";
import {
  advanceTime,
  device,
  fillFields,
  MINUTE_MS,
  openDashboard,
  pressButton,
  pressButtons,
  screen,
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
  await pressButton("Import 2 cards");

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

test("refuses an empty file at once", async () => {
  await pickFile("");

  expect(screen).toShow(/^This file is empty/);
});

async function pickWorkbook() {
  const bytes = buildWorkbook([[{ number: 7, formatCode: "0000" }, NEW_UIDS[0]]]);
  device.controls.setPickedFile({ name: "Cards.XLSX", bytes });
  await pressButtons("Import cards", "Choose the file");
}

/** Advances the clock on each read, so that the parsing ends a time slice and waits for a timer. */
async function tapSampleCardAndPauseParsing() {
  let timeMs = Date.now();
  const nowSpy = jest.spyOn(Date, "now").mockImplementation(() => (timeMs += 50));
  await tapCard({ uid: NEW_UIDS[0] });
  nowSpy.mockRestore();
}

test("shows progress while an .xlsx file is read", async () => {
  await pickWorkbook();

  await tapSampleCardAndPauseParsing();

  expect(screen).toShow("Reading the file", /^\d+%$/);
});

test("Back cancels the reading of a file", async () => {
  await pickFile(`${NEW_UIDS[0]}\n`.repeat(20_000));
  await tapSampleCardAndPauseParsing();

  await pressButton("Back");
  await advanceTime(1000);

  expect(screen).not.toShow("Reading the file");
  expect(device.transport.requestPaths).not.toContain("/cards/compare");
});

test("previews an .xlsx file with its labels as they are displayed", async () => {
  await pickWorkbook();

  await tapCard({ uid: NEW_UIDS[0] });
  while (screen.queryByText("Reading the file")) await advanceTime(100);

  expect(screen).toShow("0007", NEW_UIDS[0], "Import 1 card");
});

test("lists a skipped total", async () => {
  await previewFile(`${CARD_LIST}Total;2\n`);

  expect(screen).toShow("Lines skipped: 1", "Line 4", "Total · 2", "Import 2 cards");
});

test("warns about labels that repeat in the file or on a registered card", async () => {
  await previewFile(`${CARD_LIST}B-1;04A1B2C3D4E503\nA-0001;04A1B2C3D4E504`);

  expect(screen).toShow(/^Labels on more than one card: 2 \(B-1 · A-0001\)/);
});

test("loads the preview on a retry after a lost connection", async () => {
  await pickFile(CARD_LIST);
  await setNetworkMode("airplane");
  await tapCard({ uid: NEW_UIDS[0] });
  await setNetworkMode("online");

  await pressButton("Try again");

  expect(screen).toShow("Import 2 cards");
});

test("counts the cards of an attempt whose response was lost", async () => {
  await previewFile(CARD_LIST);
  await setNetworkMode("responses_lost");
  await pressButton("Import 2 cards");
  await advanceTime(MINUTE_MS);
  await setNetworkMode("online");

  await pressButton("Import 2 cards");

  expect(screen).toShow("2 cards added");
});

describe("after an import with wrong labels", () => {
  beforeEach(async () => {
    await venue.addSpareCard({ uid: NEW_UIDS[0], label: "1" });
    await venue.addActiveCard({ uid: NEW_UIDS[1], label: "2" });
    await previewFile(CARD_LIST);
  });

  test("the labels are updated from the file", async () => {
    await pressButtons("Update 2 labels", "Update");

    expect(screen).toShow("Labels updated: 2");
    expect(await listCardLabels()).toEqual(["A-0001", "B-1", "B-2"]);
  });

  test("the file's unused spares are deleted", async () => {
    await pressButtons("Delete 1 unused spare", "Delete");

    expect(screen).toShow("Spares deleted: 1", "Used cards kept: 1");
    expect(await listCardLabels()).toEqual(["2", "A-0001"]);
  });
});
