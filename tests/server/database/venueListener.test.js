import assert from "node:assert/strict";
import { after, test } from "node:test";
import { VENUE_CHANNEL } from "@naqra/server/ledger/venueLock";
import { listenForVenueChanges } from "@naqra/server/modules/dashboard/venueListener";
import { startDatabaseProxy } from "../../support/server/databaseProxy.js";
import { createEmptyDatabase, waitUntil } from "../../support/server/index.js";

const database = await createEmptyDatabase();
after(() => database.drop());

async function startStalledListener(context, { heartbeatIntervalMs }) {
  const proxy = await startDatabaseProxy(context, database);
  const onConnect = context.mock.fn();
  const onChange = context.mock.fn();
  const stopListening = listenForVenueChanges({
    databaseUrl: proxy.url,
    log: { warn() {} },
    onConnect,
    onChange,
    heartbeatIntervalMs,
  });
  context.after(stopListening);
  await waitUntil(() => onConnect.mock.callCount() > 0);
  onConnect.mock.resetCalls();
  proxy.stallConnections();
  return { onConnect, onChange, stopListening };
}

test("a stalled LISTEN connection is replaced by one that receives notifications", async (context) => {
  const { onConnect, onChange } = await startStalledListener(context, { heartbeatIntervalMs: 500 });

  await waitUntil(() => onConnect.mock.callCount() > 0);
  await database.pool.query(`NOTIFY ${VENUE_CHANNEL}, 'venue-id'`);

  const call = await waitUntil(() => onChange.mock.calls[0]);
  assert.deepEqual(call.arguments, ["venue-id"]);
});

test("a stalled LISTEN connection does not block stopListening", async (context) => {
  const { stopListening } = await startStalledListener(context, { heartbeatIntervalMs: 60_000 });
  const onStopped = context.mock.fn();

  stopListening().then(onStopped);

  await assert.doesNotReject(waitUntil(() => onStopped.mock.callCount() === 1));
});
