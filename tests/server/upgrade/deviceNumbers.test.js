import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startUpgradedServer } from "../../support/server/upgradedServer.js";

const server = await startUpgradedServer();
after(() => server.close());

const { devices } = (await server.devices.manager.get("/devices")).body;

test("the devices of release 1.0 are numbered from 1 in order of binding", async () => {
  const { rows } = await server.pool.query(
    "SELECT number FROM devices WHERE venue_id = $1 ORDER BY first_bound_at, id LIMIT 3",
    [devices[0].venueId],
  );

  assert.deepEqual(rows, [{ number: 1 }, { number: 2 }, { number: 3 }]);
});

test("a device of release 1.0 has the staff member of its last movement", async () => {
  const { movements } = (await server.devices.manager.get("/movements?type=topup")).body;

  const device = devices.find(({ id }) => id === movements[0].deviceId);

  assert.equal(device.lastStaffName, movements[0].staffName);
});
