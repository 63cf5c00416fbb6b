import { range } from "es-toolkit";
import { createTestVenue } from "./support/index.js";

const SERVER_RESPONSE = {
  status: 413,
  text: JSON.stringify({ code: "too_large", message: "The request body exceeds the size limit" }),
};
const PROXY_RESPONSE = {
  status: 413,
  contentType: "text/html",
  text: "<html><body>413 Request Entity Too Large</body></html>",
};
const ITEMS = Array(50).fill({ name: "x".repeat(30), amountMinor: 10, quantity: 1 });

function limitBodyLength(device, maxLength, response = PROXY_RESPONSE) {
  device.transport = (callServer) =>
    JSON.stringify(device.requests.at(-1).body).length > maxLength ? response : callServer();
}

async function createOfflineVenue() {
  const venue = await createTestVenue();
  venue.stand.disconnectNetwork();
  return venue;
}

test.each([
  ["the server", SERVER_RESPONSE],
  ["a proxy", PROXY_RESPONSE],
])("sends the whole queue in order after a 413 from %s", async (_, response) => {
  const { server, stand } = await createOfflineVenue();
  const amountsMinor = range(1, 61);
  for (const amountMinor of amountsMinor) await stand.submitCharge(amountMinor);
  limitBodyLength(stand, 4000, response);

  await stand.client.requestSync();

  expect(server.listMovements().map(({ amountMinor }) => amountMinor)).toEqual(amountsMinor);
  expect(stand.getQueuedCount()).toBe(0);
});

test("books a charge that exceeds the limit alone, and the charge after it", async () => {
  const { stand, getServerBalance } = await createOfflineVenue();
  await stand.submitCharge(500, { items: ITEMS });
  await stand.submitCharge(200);
  limitBodyLength(stand, 3000);

  await stand.client.requestSync();

  expect(getServerBalance()).toBe(9300);
});

test("reports the start of a damaged file that exceeds the limit", async () => {
  const { server, stand } = await createOfflineVenue();
  stand.files.set("queue/000000000001.json", "x".repeat(5000));
  limitBodyLength(stand, 3000);

  await stand.restartApp();

  expect(server.listSyncFailures()).toMatchObject([{ operation: { text: "x".repeat(500) } }]);
});

test("keeps a charge whole while every request gets a 413", async () => {
  const { server, stand } = await createOfflineVenue();
  await stand.submitCharge(500, { items: ITEMS });
  limitBodyLength(stand, 0);
  await stand.client.requestSync();

  await stand.reconnectNetwork();

  expect(server.listMovements()).toMatchObject([{ amountMinor: 500, items: ITEMS }]);
});

test("refuses an online charge after a proxy's 413, and queues nothing", async () => {
  const { stand } = await createTestVenue();
  limitBodyLength(stand, 0);

  const result = await stand.submitCharge(500);

  expect(result.errorCode).toBe("too_large");
  expect(stand.getQueuedCount()).toBe(0);
});
