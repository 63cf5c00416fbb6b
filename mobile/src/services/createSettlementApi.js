export function createSettlementApi(client) {
  return {
    getFullRange: () => client.get("/report-range"),
    getSettlement: (range) => client.get("/settlement", { params: range }),
    downloadSettlement: (range, options) =>
      client.download("/settlement.csv", { params: range, mediaType: "text/csv", ...options }),
    getStatement: (standId, range) => client.get(`/stands/${standId}/statement`, { params: range }),
    downloadStatement: (standId, params, options) =>
      client.download(`/stands/${standId}/statement.csv`, {
        params,
        mediaType: "text/csv",
        ...options,
      }),
    createStandEntry: (standId, entry) => client.post(`/stands/${standId}/entries`, entry),
    createStandFees: (fees) => client.post("/stand-fees", fees),
    voidStandEntry: (entryId, body) => client.post(`/stand-entries/${entryId}/void`, body),
  };
}
