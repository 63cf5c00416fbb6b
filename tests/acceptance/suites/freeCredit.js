import { REQUEST_TIMEOUT_MS } from "../../../mobile/src/lib/createApiClient.js";
import {
  advanceTime,
  device,
  fillAmountField,
  fillFields,
  openDashboard,
  openMenuItem,
  pressButton,
  restartAndUnlock,
  runUntilIdle,
  screen,
  setNetworkMode,
} from "../support/index.js";

let venue, card;

async function startBatch(selectOperation) {
  await openMenuItem("Free credit");
  await selectOperation();
  await fillFields({ Reason: "Volunteer meal" });
  await pressButton("Start tapping cards");
}

function startGrants(amountText = "5") {
  return startBatch(() => fillAmountField("Amount for each card", amountText));
}

async function tapCards(...cards) {
  for (const { uid } of cards) await runUntilIdle(() => device.controls.tapCardOnPhone(uid));
}

async function tapAndLoseResponse() {
  const resumeResponses = device.transport.pauseResponses("/movements", "post");
  await tapCards(card);
  await advanceTime(REQUEST_TIMEOUT_MS);
  await runUntilIdle(resumeResponses);
}

beforeEach(async () => {
  ({ venue, card } = await openDashboard());
});

test("cards are credited in a row, each once", async () => {
  const spareCard = await venue.addSpareCard();
  await startGrants();

  await tapCards(card, spareCard, card);

  expect(screen).toShow("2 cards", "10.000");
  expect(screen).toShow(/^Already credited 5\.000/);
  expect([await venue.getBalance(card), await venue.getBalance(spareCard)]).toEqual([15_000, 5000]);
});

test("a grant without a response is shown as unknown", async () => {
  await startGrants();

  await tapAndLoseResponse();

  expect(screen).toShow(/^Result unknown/);
});

test("a second tap after a lost response credits once", async () => {
  await startGrants();
  await tapAndLoseResponse();

  await tapCards(card);

  expect(screen).toShow(/^Credited 5\.000/);
  expect(await venue.getBalance(card)).toBe(15_000);
});

test("leaving with an unknown result needs a confirmation", async () => {
  await startGrants();
  await tapAndLoseResponse();

  await pressButton("Done");

  expect(screen).toShow("Leave with unknown results?");
});

test("the same batch after a restart does not credit a card again", async () => {
  await startGrants();
  await tapCards(card);
  await restartAndUnlock();
  await startGrants();

  await tapCards(card);

  expect(screen).toShow(/^Already got this credit today/);
  expect(await venue.getBalance(card)).toBe(15_000);
});

describe("a card that another device credited today", () => {
  beforeEach(async () => {
    const grant = await venue.manager.buildGrant(card, 5000);
    await venue.manager.bookOperation({ ...grant, reason: "Volunteer meal" });
    await startGrants();
  });

  test("is not credited again after 12 charges", async () => {
    for (let index = 0; index < 12; index += 1) await venue.stand.bookCharge(card, 250);

    await tapCards(card);

    expect(screen).toShow(/^Already got this credit today/);
    expect(await venue.getBalance(card)).toBe(12_000);
  });

  test("is credited again after a confirmation", async () => {
    await tapCards(card);
    await pressButton(/Press here to give it again/);

    await pressButton("Give again");

    expect(await venue.getBalance(card)).toBe(20_000);
  });
});

test("a refused card is credited once its hold is lifted", async () => {
  await venue.holdCard(card);
  await startGrants();
  await tapCards(card);
  await venue.manager.patch(`/cards/${card.id}`, { status: "active" });

  await pressButton(/Nothing changed/);

  expect(await venue.getBalance(card)).toBe(15_000);
});

test("a card that is tapped offline is reported as unchanged", async () => {
  await startGrants();
  await setNetworkMode("airplane");

  await tapCards(card);

  expect(screen).toShow(/^Nothing changed/);
});

test("an amount above the maximum balance starts no batch", async () => {
  await startGrants("9999");

  expect(screen).toShow(/^Enter an amount above zero/);
});

test("Take back removes only the unspent free credit", async () => {
  await venue.manager.bookOperation(await venue.manager.buildGrant(card, 5000));
  await venue.stand.bookCharge(card, 3000);
  await startBatch(() => pressButton("Take back"));

  await tapCards(card);

  expect(screen).toShow(/^Took back 2\.000/);
  expect(await venue.getCard(card)).toMatchObject({ balanceMinor: 10_000, promoMinor: 0 });
});

test("the activity log gives the amount of a grant", async () => {
  await venue.manager.bookOperation(await venue.manager.buildGrant(card, 5000));

  await openMenuItem("Activity log");

  expect(screen).toShow("Free credit added to card A-0001", /^Maha/, "5.000");
});
