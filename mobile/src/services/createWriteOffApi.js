export function createWriteOffApi(client) {
  return {
    listLeftoverCards: (params) => client.get("/leftover-cards", { params }),
    getLeftoverTotals: (before) => client.get("/leftover-cards/totals", { params: { before } }),
    downloadLeftoverCards: (before, options) =>
      client.download("/leftover-cards.csv", {
        params: { before },
        mediaType: "text/csv",
        ...options,
      }),
    postWriteOff: (writeOff) => client.post("/write-offs", writeOff),
  };
}
