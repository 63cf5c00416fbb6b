import { createActivityApi } from "./createActivityApi.js";
import { createAuthApi } from "./createAuthApi.js";
import { createCardApi } from "./createCardApi.js";
import { createCardListApi } from "./createCardListApi.js";
import { createCashApi } from "./createCashApi.js";
import { createDayApi } from "./createDayApi.js";
import { createDeviceApi } from "./createDeviceApi.js";
import { createMovementApi } from "./createMovementApi.js";
import { createPairingApi } from "./createPairingApi.js";
import { createReportApi } from "./createReportApi.js";
import { createSettlementApi } from "./createSettlementApi.js";
import { createStaffApi } from "./createStaffApi.js";
import { createStandApi } from "./createStandApi.js";
import { createSyncApi } from "./createSyncApi.js";
import { createVenueApi } from "./createVenueApi.js";
import { createWriteOffApi } from "./createWriteOffApi.js";

export function createServices(client) {
  return {
    activityApi: createActivityApi(client),
    authApi: createAuthApi(client),
    cardApi: createCardApi(client),
    cardListApi: createCardListApi(client),
    cashApi: createCashApi(client),
    dayApi: createDayApi(client),
    deviceApi: createDeviceApi(client),
    movementApi: createMovementApi(client),
    pairingApi: createPairingApi(client),
    reportApi: createReportApi(client),
    settlementApi: createSettlementApi(client),
    staffApi: createStaffApi(client),
    standApi: createStandApi(client),
    syncApi: createSyncApi(client),
    venueApi: createVenueApi(client),
    writeOffApi: createWriteOffApi(client),
  };
}
