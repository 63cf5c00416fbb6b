import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { omit } from "es-toolkit";
import {
  assertError,
  assertFields,
  buildCashPart,
  createVenueWithCard,
  createVenueWithCharge,
  DAY_MS,
  setUpSharedServer,
  START_TIME,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

describe("charge", () => {
  test("debits the card and returns the movement", async () => {
    const { stand, card } = await createVenueWithCard(server);

    const { status, body } = await stand.sendCharge(card, 3500, { note: "2 × sahlab" });

    assert.equal(status, 201);
    assert.equal(body.card.balanceMinor, 6500);
    assertFields(body.movement, {
      type: "charge",
      amountMinor: 3500,
      method: "card",
      note: "2 × sahlab",
      standId: stand.standId,
      staffId: stand.staffId,
      deviceId: stand.id,
      receivedAt: START_TIME,
      offline: false,
      review: "none",
    });
  });

  test("returns invalid_input for an unknown field, such as standId", async () => {
    const { entrance, stand, card } = await createVenueWithCard(server);

    const response = await stand.sendCharge(card, 1, { standId: entrance.standId });

    assertError(response, 400, "invalid_input");
  });

  test("returns short_balance with the unchanged card", async () => {
    const { stand, card } = await createVenueWithCard(server);

    const response = await stand.sendCharge(card, 10_001);

    assertError(response, 409, "short_balance");
    assert.deepEqual(response.body.card, omit(card, ["holderName"]));
  });

  for (const [localTime, expectedCode] of [
    ["2027-02-07T05:59:59", undefined],
    ["2027-02-07T06:00:00", "card_expired"],
  ]) {
    test(`at ${localTime} on a card valid until 6 February is ${expectedCode ?? "booked"}`, async () => {
      const { stand, card } = await createVenueWithCard(server);
      server.clock.setTime(`${localTime}+03:00`);

      assert.equal((await stand.sendCharge(card, 1)).body.code, expectedCode);
    });
  }
});

for (const [code, createRefusedCard] of Object.entries({
  unknown_card: async () => (await createVenueWithCard(server)).card,
  card_replaced: (venue, card) => venue.replaceCard(card).then(() => card),
  card_on_hold: (venue, card) => venue.holdCard(card),
  card_not_activated: (venue) => venue.addSpareCard(),
})) {
  for (const [type, getSender] of [
    ["charge", ({ stand }) => stand.sendCharge],
    ["topup", ({ entrance }) => entrance.sendTopup],
    ["refund", ({ entrance }) => entrance.sendRefund],
  ]) {
    test(`a ${type} checks for ${code}`, async () => {
      const { venue, card } = await createVenueWithCard(server);
      const refusedCard = await createRefusedCard(venue, card);
      const sendOperation = getSender(venue);

      assertError(await sendOperation(refusedCard, 1), 409, code);
    });
  }
}

describe("top-up", () => {
  test("by terminal credits the card and stores slipRef", async () => {
    const { entrance, card } = await createVenueWithCard(server, { balanceMinor: 0 });

    const { body } = await entrance.sendTopup(card, 10_000, {
      method: "terminal",
      slipRef: "A123",
    });

    assertFields(body.card, { balanceMinor: 10_000, validUntil: "2027-02-06" });
    assertFields(body.movement, { method: "terminal", slipRef: "A123" });
  });

  test("by terminal requires slipRef", async () => {
    const { entrance, card } = await createVenueWithCard(server);

    assertError(await entrance.sendTopup(card, 1, { method: "terminal" }), 400, "invalid_input");
  });

  test("makes an expired card's whole balance spendable again", async () => {
    const { entrance, stand, card } = await createVenueWithCard(server);
    server.clock.advanceTime(40 * DAY_MS);

    await entrance.bookTopup(card, 1000);

    assert.equal((await stand.sendCharge(card, 11_000)).status, 201);
  });

  test("keeps validUntil after validityDays is lowered", async () => {
    const { venue, entrance, card } = await createVenueWithCard(server);
    await venue.changeSettings({ validityDays: 1 });

    assert.equal((await entrance.sendTopup(card, 1)).body.card.validUntil, "2027-02-06");
  });

  for (const [currency, balanceMinor] of [
    ["JOD", 1_000_000],
    ["ILS", 500_000],
  ]) {
    test(`cannot exceed the default maximum of ${balanceMinor} minor units of ${currency}`, async () => {
      const { entrance, card } = await createVenueWithCard(server, { currency, balanceMinor });

      assertError(await entrance.sendTopup(card, 1), 409, "max_balance_exceeded");
    });
  }
});

describe("refund", () => {
  test("debits part of the balance", async () => {
    const { entrance, card } = await createVenueWithCard(server);

    assert.equal((await entrance.sendRefund(card, 4000)).body.card.balanceMinor, 6000);
  });

  test("cannot exceed the balance", async () => {
    const { entrance, card } = await createVenueWithCard(server);

    assertError(await entrance.sendRefund(card, 10_001), 409, "short_balance");
  });

  test("is refused when refundsAllowed is false", async () => {
    const { venue, entrance, card } = await createVenueWithCard(server);
    await venue.changeSettings({ refundsAllowed: false });

    assertError(await entrance.sendRefund(card, 1), 409, "refunds_not_allowed");
  });
});

describe("split", () => {
  const createNightVenue = () => createVenueWithCard(server, { type: "night", balanceMinor: 2000 });

  test("debits the whole balance and records the cash part", async () => {
    const { venue, stand, card } = await createNightVenue();
    const split = stand.buildCharge(card, 2000, buildCashPart(3000));

    await stand.bookOperation(split);

    assert.equal(await venue.getBalance(card), 0);
    assertFields(await venue.getMovement(split.cashPart), {
      type: "cash_part",
      amountMinor: 3000,
      method: "cash",
      refMovementId: split.id,
    });
  });

  test("books neither part when the charge is refused", async () => {
    const { venue, stand, card } = await createNightVenue();

    await stand.sendCharge(card, 2001, buildCashPart(3000));

    assert.deepEqual(await venue.listMovements(`standId=${stand.standId}`), []);
  });

  test("books neither part when the cash part's id is in use", async () => {
    const { venue, stand, card } = await createNightVenue();
    const [{ id }] = await venue.listMovements();

    const response = await stand.sendCharge(card, 2000, { cashPart: { id, amountMinor: 1 } });

    assertError(response, 409, "id_conflict");
    assert.equal(await venue.getBalance(card), 2000);
  });

  test("is refused at a market", async () => {
    const { stand, card } = await createVenueWithCard(server);

    assertError(await stand.sendCharge(card, 10_000, buildCashPart(1)), 409, "split_not_allowed");
  });
});

describe("permission", () => {
  for (const [role, type, sendOperation] of [
    ["stand", "topup", (device, { card }) => device.sendTopup(card, 1)],
    ["stand", "refund", (device, { card }) => device.sendRefund(card, 1)],
    ["entrance", "charge", (device, { card }) => device.sendCharge(card, 1)],
    ["manager", "charge", (device, { card }) => device.sendCharge(card, 1)],
    [
      "stand",
      "reversal",
      (device, { charge }) => device.sendCompensation("reversal", charge, { reason: "Wrong" }),
    ],
    ["stand", "cancel", (device, { charge }) => device.sendCompensation("cancel", charge)],
  ]) {
    test(`an online ${type} from the ${role} device returns wrong_role`, async () => {
      const fixture = await createVenueWithCharge(server);

      assertError(await sendOperation(fixture[role], fixture), 403, "wrong_role");
    });
  }

  test("another stand's staff member cannot charge", async () => {
    const { venue, entrance, stand, card } = await createVenueWithCard(server);
    const device = await venue.addDevice({ ...stand, staffId: entrance.staffId });

    assertError(await device.sendCharge(card, 1), 403, "wrong_staff");
  });

  test("the operation's staffId must be the signed-in staff member", async () => {
    const { venue, stand, card } = await createVenueWithCard(server);
    const { id } = await venue.addStaffMember({ role: "seller", standId: stand.standId });

    assertError(await stand.sendCharge(card, 1, { staffId: id }), 403, "wrong_staff");
  });

  test("a disabled staff member cannot charge", async () => {
    const { venue, stand, card } = await createVenueWithCard(server);
    await venue.disableStaffMember(stand.staffId);

    assertError(await stand.sendCharge(card, 1), 403, "staff_disabled");
  });
});
