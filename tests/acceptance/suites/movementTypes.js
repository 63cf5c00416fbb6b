import { device, openDashboard, pressButtons, screen } from "../support/index.js";

test("a movement of an unknown type shows its balance change under a neutral title", async () => {
  const { venue, card } = await openDashboard();
  await venue.stand.bookCharge(card, 1250);
  device.transport.replaceResponseText('"type":"charge"', '"type":"voucher"');

  await pressButtons("Cards", "Card A-0001");

  expect(screen).toShow("Card movement", "15:00 · Mulled Drinks", "−1.250");
});
