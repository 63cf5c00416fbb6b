import { test } from "node:test";
import {
  assertError,
  assertFields,
  createTestVenue,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

test("a new venue has no allowance, deposit or contact phone", async () => {
  const { manager } = await createTestVenue(server);

  const { body } = await manager.get("/venue");

  assertFields(body.venue, { offlineAllowanceMinor: 0, cardDepositMinor: 0, contactPhone: null });
});

test("a sync delivers the changed allowance, deposit and contact phone", async () => {
  const venue = await createTestVenue(server);
  const settings = {
    offlineAllowanceMinor: 5000,
    cardDepositMinor: 1000,
    contactPhone: "+962 6 555 0100",
  };
  await venue.changeSettings(settings);

  assertFields((await venue.stand.syncOperations()).venue, settings);
});

for (const settings of [
  { offlineAllowanceMinor: -1 },
  { cardDepositMinor: 0.5 },
  { contactPhone: "<b>" },
]) {
  test(`PATCH /venue refuses ${JSON.stringify(settings)}`, async () => {
    const { manager } = await createTestVenue(server);

    assertError(await manager.patch("/venue", settings), 400, "invalid_input");
  });
}
