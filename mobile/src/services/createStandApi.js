export function createStandApi(client) {
  return {
    listStands: () => client.get("/stands"),
    createStand: (stand) => client.post("/stands", stand),
    updateStand: (standId, settings) => client.patch(`/stands/${standId}`, settings),
    archiveStands: (standIds) => client.post("/stands/archive", { standIds }),
    updatePrices: (standId, body) => client.put(`/stands/${standId}/prices`, body),
  };
}
