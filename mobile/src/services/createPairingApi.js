import { READ_CONFIG } from "../lib/createApiClient.js";

export function createPairingApi(client) {
  return {
    listPairingCodes: () => client.get("/pairing-codes"),
    createPairingCode: (target) => client.post("/pairing-codes", target),
    revokePairingCode: (pairingCodeId) => client.delete(`/pairing-codes/${pairingCodeId}`),
    lookUpPairingCode: (code) => client.post("/pairing-codes/lookup", { code }, READ_CONFIG),
    redeemPairingCode: (redemption) => client.post("/pairing-codes/redeem", redemption),
  };
}
