const BATCH_CLOSE_TIMEOUT_MS = 60_000;

export function createDayApi(client) {
  return {
    listDays: (params) => client.get("/days", { params }),
    getDay: (dayId, params) => client.get(`/days/${dayId}`, { params }),
    closeDay: (dayId, closing) => client.post(`/days/${dayId}/close`, closing),
    getEarlierDays: (params) => client.get("/earlier-days", { params }),
    closeEarlierDays: (closing) =>
      client.post("/earlier-days/close", closing, { timeout: BATCH_CLOSE_TIMEOUT_MS }),
    downloadDayReport: (dayId, options) =>
      client.download(`/days/${dayId}/report.csv`, { mediaType: "text/csv", ...options }),
  };
}
