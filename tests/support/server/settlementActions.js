import { randomUUID } from "node:crypto";
import { requireSuccess } from "./apiClient.js";

export const JANUARY = "from=2027-01-01&to=2027-01-31";

export function buildPayout(amountMinor, expectedOwedMinor, fields) {
  return {
    id: randomUUID(),
    type: "payout",
    method: "cash",
    amountMinor,
    expectedOwedMinor,
    ...fields,
  };
}

export function buildFee(amountMinor, fields) {
  return { id: randomUUID(), type: "fee", amountMinor, reason: "Rent", ...fields };
}

export function sendStandEntry(manager, stand, entry) {
  return manager.post(`/stands/${stand.standId}/entries`, entry);
}

export async function recordStandEntry(manager, stand, entry) {
  return (await requireSuccess(sendStandEntry(manager, stand, entry))).standEntry;
}

export function voidStandEntry(manager, { id }, reason = "Wrong stand") {
  return requireSuccess(manager.post(`/stand-entries/${id}/void`, { reason }));
}

export function getSettlement(manager, range = JANUARY) {
  return requireSuccess(manager.get(`/settlement?${range}`));
}

export function getStatement(client, stand, range = JANUARY) {
  return requireSuccess(client.get(`/stands/${stand.standId}/statement?${range}`));
}

export async function getOwedMinor(stand) {
  return (await getStatement(stand, stand)).owedMinor;
}

export function changeStand({ manager, stand }, settings) {
  return requireSuccess(manager.patch(`/stands/${stand.standId}`, settings));
}

export function setCommission(fixture, commissionBasisPoints) {
  return changeStand(fixture, { commissionBasisPoints });
}
