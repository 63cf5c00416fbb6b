export function createSettlementApi(client) {
  return {
    getSettlement: (range) => client.get("/settlement", { params: range }),
    getSettlementCsv: (range) => client.get("/settlement.csv", { params: range }),
    getStatementCsv: (standId, range) =>
      client.get(`/stands/${standId}/statement.csv`, { params: range }),
  };
}
