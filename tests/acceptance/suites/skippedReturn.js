import {
  DAY_MS,
  dismissResult,
  getButton,
  openEntrance,
  pressButton,
  pressButtons,
  restartAndUnlock,
  screen,
  server,
  setNetworkMode,
  tapCard,
  topUpCard,
} from "../support/index.js";

const QUESTION = "Who is card A-0001 for?";
const TOPUP_BUTTONS = ["5 JD", "Confirm 5.000 JD"];

let venue, card;

async function startTopup() {
  await tapCard(card);
  await pressButton("Top up");
}

describe("Top up after a full refund", () => {
  beforeEach(async () => {
    ({ venue, card } = await openEntrance());
    await venue.entrance.patch(`/cards/${card.id}`, { holderName: "Ali" });
    await venue.entrance.bookRefund(card, 10_000);
    await startTopup();
  });

  test("asks whose card it is, and names its holder", () => {
    expect(screen).toShow(QUESTION, /The card stops being in the name of Ali/);
  });

  test("gives a new guest the terms and a row without the holder name", async () => {
    await pressButtons("A new guest", "English", "Accept", ...TOPUP_BUTTONS);

    const newCard = await venue.getCard(card);
    expect(newCard).toMatchObject({ holderName: null, balanceMinor: 5000 });
    expect(newCard.id).not.toBe(card.id);
  });

  test("keeps the same guest's row", async () => {
    await pressButtons("The same guest", ...TOPUP_BUTTONS);

    const expectedFields = { id: card.id, holderName: "Ali", balanceMinor: 5000 };
    expect(await venue.getCard(card)).toMatchObject(expectedFields);
  });

  test("asks for a spare when the connection is lost during the question", async () => {
    await setNetworkMode("airplane");

    await pressButton("A new guest");

    expect(screen).toShow(/Give the new guest a spare card/);
    expect(getButton("Top up")).toBeDisabled();
  });

  test("returns no card when another card is tapped during the question", async () => {
    await tapCard(await venue.addActiveCard());

    expect(screen).not.toShow(QUESTION);
    expect((await venue.getCard(card)).id).toBe(card.id);
  });
});

describe("Top up after the undo of a card's only top-up", () => {
  beforeEach(async () => {
    ({ venue, card } = await openEntrance({ balanceMinor: 0 }));
    await topUpCard(card, "50");
    await pressButton(/^Undo/);
    await dismissResult();
  });

  test("does not ask while the card stays selected", async () => {
    await pressButtons("Top up", ...TOPUP_BUTTONS);

    expect(await venue.getBalance(card)).toBe(5000);
  });

  test("asks when the card is tapped again", async () => {
    await startTopup();

    expect(screen).toShow(QUESTION);
  });
});

describe("Top up of a card that was spent to 0", () => {
  beforeEach(async () => {
    ({ venue, card } = await openEntrance());
    await venue.stand.bookCharge(card, 10_000);
  });

  test("does not ask on the same date", async () => {
    await startTopup();

    expect(screen).not.toShow(QUESTION);
  });

  test("asks on a later date", async () => {
    await server.setTime(Date.now() + DAY_MS);
    await restartAndUnlock();

    await startTopup();

    expect(screen).toShow(QUESTION);
  });
});

test("Top up asks after a full refund although an earlier sale has arrived since", async () => {
  ({ venue, card } = await openEntrance());
  const createdAtDevice = new Date().toISOString();
  await server.setTime(Date.now() + 5000);
  await venue.entrance.bookRefund(card, 10_000);
  await venue.stand.sendQueue([await venue.stand.buildCharge(card, 4000, { createdAtDevice })]);

  await startTopup();

  expect(screen).toShow(QUESTION);
});

test("Top up asks after a refund that left only free credit", async () => {
  ({ venue, card } = await openEntrance());
  await venue.manager.bookGrant(card, 500);
  await venue.entrance.bookRefund(card, 10_000);

  await startTopup();

  expect(screen).toShow(QUESTION, /Free credit of 0\.500 JD is taken back/);
});
