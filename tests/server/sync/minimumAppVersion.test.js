import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "@naqra/server/config";
import {
  createVenueWithCard,
  getServerEnvironment,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer({ MINIMUM_APP_VERSION: "1.2.0" });

test("a sync with an unchanged profile reports minimumAppVersion", async () => {
  const { stand } = await createVenueWithCard(server);
  const { profileHash } = await stand.syncOperations();

  const response = await stand.syncOperations([], { profileHash });

  assert.equal(response.minimumAppVersion, "1.2.0");
});

test("the queue of an older app is booked", async () => {
  const { venue, stand, card } = await createVenueWithCard(server);

  await stand.syncOperations([stand.buildCharge(card, 3500)], { appVersion: "1.0.0" });

  assert.equal(await venue.getBalance(card), 6500);
});

test("an invalid MINIMUM_APP_VERSION is refused", () => {
  const environment = { ...getServerEnvironment(server.database), MINIMUM_APP_VERSION: "latest" };

  assert.throws(() => readConfig(environment), /MINIMUM_APP_VERSION: must be a version/);
});
