const REPORT_TIMEOUT_MS = 120_000;
const BATCH_CLOSE_TIMEOUT_MS = 60_000;

export function createDayApi(client) {
  return {
    listDays: (params) => client.get("/days", { params }),
    getDay: (dayId, params) => client.get(`/days/${dayId}`, { params }),
    closeDay: (dayId, closing) => client.post(`/days/${dayId}/close`, closing),
    getEarlierDays: (params) => client.get("/earlier-days", { params }),
    closeEarlierDays: (closing) =>
      client.post("/earlier-days/close", closing, { timeout: BATCH_CLOSE_TIMEOUT_MS }),
    getDayCsv: (dayId) => client.get(`/days/${dayId}/report.csv`, { timeout: REPORT_TIMEOUT_MS }),
  };
}
