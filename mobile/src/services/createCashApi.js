export function createCashApi(client) {
  return {
    getDrawers: (params) => client.get("/drawers", { params }),
    getOwnShifts: () => client.get("/shifts"),
    createCashEntry: (entry) => client.post("/cash-entries", entry),
    createCashCount: (count) => client.post("/cash-counts", count),
  };
}
