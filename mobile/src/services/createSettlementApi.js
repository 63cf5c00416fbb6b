export function createSettlementApi(client) {
  return {
    getSettlement: (range) => client.get("/settlement", { params: range }),
    downloadSettlement: (range, options) =>
      client.download("/settlement.csv", { params: range, mediaType: "text/csv", ...options }),
    downloadStatement: (standId, range, options) =>
      client.download(`/stands/${standId}/statement.csv`, {
        params: range,
        mediaType: "text/csv",
        ...options,
      }),
  };
}
