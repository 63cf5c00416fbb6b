// The file of 100,000 cards is about 1 MB after compression.
const CSV_TIMEOUT_MS = 60_000;

export function createWriteOffApi(client) {
  return {
    listLeftoverCards: (params) => client.get("/leftover-cards", { params }),
    getLeftoverTotals: (before) => client.get("/leftover-cards/totals", { params: { before } }),
    getLeftoverCsv: (before) =>
      client.get("/leftover-cards.csv", { params: { before }, timeout: CSV_TIMEOUT_MS }),
    postWriteOff: (writeOff) => client.post("/write-offs", writeOff),
  };
}
