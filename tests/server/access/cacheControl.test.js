import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createApiClient,
  createVenueWithCard,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

for (const [description, sendRequest] of [
  ["a card lookup", ({ stand, card }) => stand.get(`/cards/${card.uid}`)],
  ["a charge", ({ stand, card }) => stand.sendCharge(card, 1000)],
  ["a CSV report", ({ manager, dayId }) => manager.get(`/days/${dayId}/report.csv`)],
  ["a request without a token", () => createApiClient(server).get("/dashboard")],
  ["an unknown route", ({ manager }) => manager.get("/unknown")],
]) {
  test(`the response to ${description} has Cache-Control: no-store`, async () => {
    const fixture = await createVenueWithCard(server);

    const { headers } = await sendRequest(fixture);

    assert.equal(headers["cache-control"], "no-store");
  });
}
