import assert from "node:assert/strict";
import { test } from "node:test";
import {
  assertFields,
  buildCashPart,
  createVenueWithCard,
  createVenueWithCharge,
  listIds,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

function syncStandDay(device, { operations = [], standDayHash = null } = {}) {
  return device.syncOperations(operations, { standDayHash });
}

test("standDay includes the operations of the same request, and lists the latest 20", async () => {
  const { stand, card } = await createVenueWithCharge(server);
  const operations = Array.from({ length: 20 }, () => stand.buildCharge(card, 1));

  const { standDay } = await syncStandDay(stand, { operations });

  assertFields(standDay, { chargedMinor: 3520, chargeCount: 21 });
  assert.deepEqual(listIds(standDay.movements), listIds(operations).reverse());
});

test("a split and its undo are one row each, with a signed cashPartMinor", async () => {
  const { stand, card } = await createVenueWithCard(server, { type: "night" });
  const charge = await stand.bookCharge(card, 10_000, buildCashPart(2000));
  await stand.bookCompensation("undo", charge);

  const { standDay } = await syncStandDay(stand);

  assert.deepEqual(
    standDay.movements.map(({ type, cashPartMinor }) => [type, cashPartMinor]),
    [
      ["undo", -2000],
      ["charge", 2000],
    ],
  );
});

test("an idle sync omits standDay and stays under 2 kB while another stand sells", async () => {
  const { venue, stand, card } = await createVenueWithCharge(server);
  const otherStand = await venue.addStand({ name: "Candles" });
  const { standDayHash, profileHash, cardCursor } = await syncStandDay(stand);
  await otherStand.bookCharge(card, 700);

  const response = await stand.syncOperations([], { standDayHash, profileHash, cardCursor });

  assertFields(response, { standDay: undefined, standDayHash });
  assert.ok(JSON.stringify(response).length < 2000);
});

test("a manager's reversal invalidates standDayHash", async () => {
  const { stand, manager, charge } = await createVenueWithCharge(server);
  const { standDayHash } = await syncStandDay(stand);
  await manager.bookCompensation("reversal", charge);

  const { standDay } = await syncStandDay(stand, { standDayHash });

  assertFields(standDay, { chargedMinor: 0, chargeCount: 0 });
});

test("a request without standDayHash receives no standDay", async () => {
  const { stand } = await createVenueWithCharge(server);

  assertFields(await stand.syncOperations(), { standDay: undefined, standDayHash: undefined });
});

test("an entrance device receives no standDay", async () => {
  const { venue } = await createVenueWithCharge(server);

  assertFields(await syncStandDay(venue.entrance), {
    standDay: undefined,
    standDayHash: undefined,
  });
});
