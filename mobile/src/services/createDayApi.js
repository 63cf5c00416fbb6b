const REPORT_TIMEOUT_MS = 120_000;

export function createDayApi(client) {
  return {
    listDays: (params) => client.get("/days", { params }),
    getDay: (dayId) => client.get(`/days/${dayId}`),
    closeDay: (dayId, closing) => client.post(`/days/${dayId}/close`, closing),
    getDayCsv: (dayId) => client.get(`/days/${dayId}/report.csv`, { timeout: REPORT_TIMEOUT_MS }),
  };
}
