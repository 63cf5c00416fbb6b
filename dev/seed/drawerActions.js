import { randomUUID } from "node:crypto";

export async function addFloats({ manager, entrance, profile }) {
  for (const { staffId } of entrance.clients) {
    await manager.sendRequest("POST", "/cash-entries", {
      id: randomUUID(),
      type: "cash_in",
      amountMinor: profile.floatMinor,
      staffId,
    });
  }
}

/** Each cashier counts their drawer. The first count is off by `cashDifferenceMinor`. */
export async function endShifts({ manager, entrance }, cashDifferenceMinor) {
  const { drawers } = await manager.sendRequest("GET", "/drawers");
  for (const [index, { staffId, sendRequest }] of entrance.clients.entries()) {
    const { expectedMinor } = drawers.find((drawer) => drawer.staffId === staffId);
    const countedMinor = expectedMinor + (index === 0 ? cashDifferenceMinor : 0);
    await sendRequest("POST", "/cash-counts", { id: randomUUID(), staffId, countedMinor });
  }
}
