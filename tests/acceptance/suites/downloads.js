import {
  DOWNLOAD_IDLE_TIMEOUT_MS,
  REQUEST_TIMEOUT_MS,
} from "../../../mobile/src/lib/createApiClient.js";
import {
  advanceTime,
  createVenueWithCard,
  device,
  doublePressButton,
  openHomeScreen,
  pressButton,
  pressButtons,
  runUntilIdle,
  screen,
  setNetworkMode,
} from "../support/index.js";

const getSharedFiles = () => device.adapters.sharing.sharedFiles;

beforeEach(async () => {
  const { venue, card } = await createVenueWithCard();
  const { dayId } = await venue.stand.bookCharge(card, 3500);
  await venue.closeDay(dayId);
  await openHomeScreen(venue.manager);
  await pressButtons("Settlement", "Totals");
});

test("a double press shares one workbook, in the chosen language", async () => {
  await pressButton("العربية");

  await doublePressButton("Share the Excel file");

  const [{ fileName, bytes }, ...otherFiles] = getSharedFiles();
  expect(fileName).toMatch(/^naqra-report-2027-01-\d\d-2027-01-\d\d-ar\.xlsx$/);
  expect(Buffer.from(bytes).toString("latin1", 0, 2)).toBe("PK");
  expect(otherFiles).toEqual([]);
});

test("a download still shows its progress after the request timeout", async () => {
  device.transport.pauseResponses("/report.xlsx");
  await pressButton("Share the Excel file");

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen).toShow("Downloading the file");
  expect(screen.getByText(/kB received/)).toBeTruthy();
});

test("a cancelled download shares nothing", async () => {
  const resumeResponses = device.transport.pauseResponses("/report.xlsx");

  await pressButtons("Share the Excel file", "Cancel the download");
  await runUntilIdle(resumeResponses);

  expect(screen).not.toShow("Downloading the file");
  expect(getSharedFiles()).toEqual([]);
});

test("a download on a dead link ends with an error", async () => {
  await setNetworkMode("internet_down");
  await pressButton("Share the Excel file");

  await advanceTime(DOWNLOAD_IDLE_TIMEOUT_MS);

  expect(screen).not.toShow("Downloading the file");
  expect(screen).toShow("This needs a connection. Check the internet and try again.");
});
