// Keeps each request of a write-off far below REQUEST_TIMEOUT_MS.
const MAX_CARDS_PER_REQUEST = 2000;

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

    /** Repeats the request until no card remains, and calls `onProgress` with each response. */
    async runWriteOff(writeOff, onProgress) {
      const body = { ...writeOff, maxCardCount: MAX_CARDS_PER_REQUEST };
      let response;
      do {
        response = await client.post("/write-offs", body);
        onProgress(response);
      } while (response.remainingCardCount > 0);
    },
  };
}
