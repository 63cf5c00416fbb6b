import QRCode from "react-native-qrcode-svg";
import {
  advanceTime,
  BANK_CARD,
  DAY_MS,
  device,
  fillFields,
  getButton,
  openEntrance,
  pressButton,
  pressButtons,
  runUntilIdle,
  screen,
  server,
  setNetworkMode,
  suspendApp,
  SYNC_INTERVAL_MS,
  tapCardOnReader,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await openEntrance({ hasReader: true }));
  await tapCardOnReader(card);
});

async function typeHolderName() {
  await pressButton("Holder name");
  await fillFields({ "Holder name": "علي" });
}

test("a saved holder name is shown with the card", async () => {
  await typeHolderName();

  await pressButton("Save");

  expect(screen).toShow("Card A-0001", "Active", "10.000", "JD", "علي");
});

test("the QR code is shown again without a payment", async () => {
  await pressButton("Show QR code");

  const { body } = await venue.entrance.post(`/cards/${card.id}/balance-link`, {});
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`${body.url}?lang=ar`);
});

test("no QR code is offered without PUBLIC_URL", async () => {
  await server.setHasPublicUrl(false);

  await advanceTime(2 * SYNC_INTERVAL_MS);

  expect(getButton("Holder name")).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Show QR code" })).toBeNull();
});

test("no QR code is offered after a full refund", async () => {
  await pressButton("Clear card");
  await venue.entrance.bookRefund(card, 10_000);

  await tapCardOnReader(card);

  expect(getButton("New guest")).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Show QR code" })).toBeNull();
});

test("every action that needs a connection is disabled offline", async () => {
  await setNetworkMode("airplane");

  for (const label of ["Refund", "Replace card", "Return card", "Holder name", "Show QR code"]) {
    expect(getButton(label)).toBeDisabled();
  }
});

test("Refund is disabled for an expired card", async () => {
  await pressButton("Clear card");
  await suspendApp(31 * DAY_MS);

  await tapCardOnReader(card);

  expect(getButton("Refund")).toBeDisabled();
});

describe("with free credit of 5.000", () => {
  beforeEach(async () => {
    await venue.manager.bookGrant(card, 5000);
    await tapCardOnReader(card);
  });

  test("Refund offers only the paid part", async () => {
    await pressButton("Refund");

    expect(screen).toShow("All that is refundable: 10.000 JD");
  });

  test("the guest sees both parts", async () => {
    await pressButtons("Show QR code", "English");

    expect(screen).toShow("15.000", "JD", "Refundable: 10.000 JD · Free credit: 5.000 JD");
  });
});

describe("a tap of another card", () => {
  let otherCard;

  beforeEach(async () => {
    otherCard = await venue.addActiveCard({ label: "B-0002" });
  });

  test.each([
    ["Return card", () => pressButton("Return card")],
    ["an edited holder name", typeHolderName],
    ["the QR code", () => pressButton("Show QR code")],
  ])("closes %s", async (_title, openScreen) => {
    await openScreen();

    await tapCardOnReader(otherCard);

    expect(screen).toShow("Card B-0002", "Active", "0.000");
    expect(getButton("Top up")).toBeEnabled();
  });

  test("during New guest does not leave the first card's terms open", async () => {
    await tapCardOnReader(otherCard);
    const resumeResponses = device.transport.pauseResponses(`/cards/${otherCard.id}/return`);
    await pressButton("New guest");
    await tapCardOnReader(card);

    await runUntilIdle(resumeResponses);

    expect(screen).toShow("Card A-0001", "Active", "10.000");
  });
});

test("a guest's phone on the reader leaves the QR code open", async () => {
  await pressButton("Show QR code");

  await tapCardOnReader(BANK_CARD);

  expect(screen).toShow("Show the guest");
});
