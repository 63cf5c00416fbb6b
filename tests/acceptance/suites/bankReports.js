import {
  advanceTime,
  doublePressButton,
  fillAmountField,
  openDashboard,
  pressButton,
  pressButtons,
  restoreInternet,
  screen,
  setNetworkMode,
} from "../support/index.js";

const REPORT_LABEL = "Total on the terminal's report";

let venue, card, dayId;

beforeEach(async () => {
  ({ venue, card } = await openDashboard());
  const topup = await venue.entrance.bookTopup(card, 27_000, { method: "terminal", slipRef: "A1" });
  ({ dayId } = await venue.getMovement(topup));
  await pressButton("Close the day");
  await fillAmountField("Counted cash", "10");
  await pressButton(/^Close without these phones/);
});

test("the confirmation of a close names a terminal total that differs", async () => {
  await fillAmountField(REPORT_LABEL, "20");

  await pressButton("Close the day");

  expect(screen).toShow(/Total on the terminal's report: 20\.000 JD, but 27\.000 JD is expected/);
});

test("a terminal total that is removed again is not stored", async () => {
  await fillAmountField(REPORT_LABEL, "20");

  await pressButtons("Remove this total", "Close the day", "Yes, close");

  expect((await venue.getDay(dayId)).day).toMatchObject({ status: "closed", bankReports: [] });
});

test("a day that closed without a terminal total says that it was not checked", async () => {
  await pressButtons("Close the day", "Yes, close");

  expect(screen).toShow("Not checked");
});

test("a terminal top-up during the confirmation does not blame the expected cash", async () => {
  await fillAmountField(REPORT_LABEL, "27");
  await pressButton("Close the day");
  await venue.entrance.bookTopup(card, 5000, { method: "terminal", slipRef: "A2" });

  await pressButton("Yes, close");

  expect(screen).toShow(/^The totals have just changed/);
});

test("a close that is pressed twice and loses its response shows the stored total", async () => {
  await fillAmountField(REPORT_LABEL, "20");
  await pressButton("Close the day");
  await setNetworkMode("responses_lost");
  await doublePressButton("Yes, close");

  await restoreInternet();

  expect(screen).toShow("Closed day");
  expect(screen).toShow(REPORT_LABEL, "20.000", "Shortage", "7.000");
  expect(screen).not.toShow(/^No answer arrived|weren't saved/);
});

test("a close on another phone cancels the confirmation, and reports the unsaved total", async () => {
  await fillAmountField(REPORT_LABEL, "20");
  await pressButton("Close the day");

  await venue.closeDay(dayId);
  await advanceTime(2000);

  expect(screen).toShow(/^The figures you entered weren't saved/, /^Closed by/);
  expect(screen).not.toShow("Yes, close");
});

test("Back asks before it discards the count", async () => {
  await pressButton("Back");

  expect(screen).toShow("Leave without saving?");
});
