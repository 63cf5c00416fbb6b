import assert from "node:assert/strict";
import { test } from "node:test";
import { getMovementType, MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { PAGE_TEXT } from "@naqra/server/modules/balancePage/pageText";
import {
  copyMovement,
  createVenueWithCharge,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

for (const type of MOVEMENT_TYPES) {
  test(`the SQL constraints accept a ${type} with the references that the table gives it`, async () => {
    const { charge } = await createVenueWithCharge(server);
    const { isCompensation, isPart } = getMovementType(type);

    const { rowCount } = await copyMovement(server.pool, charge, {
      type,
      ref_movement_id: isCompensation ? charge.id : null,
      parent_movement_id: isPart ? charge.id : null,
    });

    assert.equal(rowCount, 1);
  });
}

for (const [language, { movementTypes }] of Object.entries(PAGE_TEXT)) {
  test(`the guest page names every movement type in ${language}`, () => {
    assert.deepEqual(new Set(Object.keys(movementTypes)), new Set(MOVEMENT_TYPES));
  });
}
