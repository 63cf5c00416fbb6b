import {
  dismissResult,
  getButton,
  openEntrance,
  pressButton,
  pressButtons,
  pressKeys,
  screen,
  setNetworkMode,
  tapCard,
} from "../support/index.js";

const DEPOSIT_RECEIPT = ["10.000 JD paid", /^Includes a deposit of 1.000 JD/];

let venue, card;

function acceptAndTopUp() {
  return pressButtons("Accept", "10 JD", "Confirm 10.000 JD");
}

beforeEach(async () => {
  const settings = { cardDepositMinor: 1000, contactPhone: "06 555 0100" };
  ({ venue } = await openEntrance({ settings }));
  card = await venue.addSpareCard();
  await tapCard(card);
  await pressButton("English");
});

test("Terms state the deposit, the refunds and contactPhone", () => {
  expect(screen).toShow(
    "The card has a deposit of 1.000 JD",
    /./,
    /^Unspent money is refunded/,
    "Questions: 06 555 0100",
  );
});

test("Arabic Terms name the dinar in full", async () => {
  await pressButton("العربية");

  expect(screen).toShow("تأمين البطاقة 1.000 دينار");
});

test("Top up itemizes the deposit before Confirm", async () => {
  await pressButtons("Accept", "10 JD");

  expect(screen).toShow("Deposit 1.000 JD · To spend 9.000 JD");
});

test("a first top-up must cover the deposit", async () => {
  await pressButton("Accept");

  await pressKeys("0.5");

  expect(screen).toShow("It must cover the 1.000 JD deposit.");
  expect(getButton(/^Confirm/)).toBeDisabled();
});

test("Show the guest itemizes the deposit", async () => {
  await acceptAndTopUp();

  expect(screen).toShow(...DEPOSIT_RECEIPT, "On your card", "9.000");
});

test("an offline top-up that is undone and repeated takes the deposit once", async () => {
  await setNetworkMode("airplane");
  await acceptAndTopUp();
  await pressButton(/^Undo/);
  await dismissResult();

  await pressButtons("Top up", "20 JD", "Confirm 20.000 JD");
  await setNetworkMode("online");

  expect(await venue.getCard(card)).toMatchObject({ balanceMinor: 19_000, depositMinor: 1000 });
});

describe("Return card after a charge of 2.500", () => {
  beforeEach(async () => {
    await acceptAndTopUp();
    await pressButton("Done");
    await venue.stand.bookCharge(card, 2500);
    await tapCard(card);
    await pressButton("Return card");
  });

  test("itemizes the deposit", () => {
    expect(screen).toShow("To pay out", "7.500", "JD", "Balance", "6.500", "Card deposit", "1.000");
  });

  test("names the dinar in full on the Arabic receipt", async () => {
    await pressButtons("Confirm 7.500 JD", "العربية");

    expect(screen).toShow("تم استرداد 7.500 دينار");
  });

  test("pays the deposit back", async () => {
    await pressButton("Confirm 7.500 JD");

    expect(screen).toShow("Give the guest 7.500 JD in cash");
    expect(await venue.listMovements("type=deposit_return")).toMatchObject([{ amountMinor: 1000 }]);
  });
});
