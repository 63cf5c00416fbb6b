import {
  device,
  getButton,
  openEntrance,
  pressButton,
  pressButtons,
  screen,
  tapCardOnReader,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await openEntrance({ hasReader: true }));
  await tapCardOnReader(card);
});

describe("Whole balance", () => {
  test("includes a charge made after the tap", async () => {
    await venue.stand.bookCharge(card, 3000);

    await pressButton("Refund");

    expect(screen).toShow("Whole balance: 7.000 JD");
  });

  test("includes a charge made while Refund is open", async () => {
    await pressButton("Refund");
    await venue.stand.bookCharge(card, 3000);

    await pressButton(/^Whole balance/);

    expect(getButton("Confirm 7.000 JD")).toBeEnabled();
  });
});

describe("while Confirm waits for its response", () => {
  beforeEach(async () => {
    device.transport.pauseResponses("/movements");
    await pressButtons("Refund", "Whole balance: 10.000 JD", "Confirm 10.000 JD");
  });

  test.each(["0", "Whole balance: 10.000 JD", "Terminal"])("%s is disabled", (name) => {
    expect(getButton(name)).toBeDisabled();
  });

  test("a refreshed balance does not change the amount", async () => {
    await tapCardOnReader(card);

    expect(screen).toShow("Confirm 10.000 JD");
  });
});
