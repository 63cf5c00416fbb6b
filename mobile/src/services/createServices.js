import { createActivityApi } from "./activityApi.js";
import { createAuthApi } from "./authApi.js";
import { createCardApi } from "./cardApi.js";
import { createDayApi } from "./dayApi.js";
import { createDeviceApi } from "./deviceApi.js";
import { createMovementApi } from "./movementApi.js";
import { createPairingApi } from "./pairingApi.js";
import { createSettlementApi } from "./settlementApi.js";
import { createStaffApi } from "./staffApi.js";
import { createStandApi } from "./standApi.js";
import { createSyncApi } from "./syncApi.js";
import { createVenueApi } from "./venueApi.js";

export function createServices(client) {
  return {
    activityApi: createActivityApi(client),
    authApi: createAuthApi(client),
    cardApi: createCardApi(client),
    dayApi: createDayApi(client),
    deviceApi: createDeviceApi(client),
    movementApi: createMovementApi(client),
    pairingApi: createPairingApi(client),
    settlementApi: createSettlementApi(client),
    staffApi: createStaffApi(client),
    standApi: createStandApi(client),
    syncApi: createSyncApi(client),
    venueApi: createVenueApi(client),
  };
}
