const REPORT_TIMEOUT_MS = 120_000;

export function createDayApi(client) {
  return {
    listDays: (params) => client.get("/days", { params }),
    getDay: (dayId) => client.get(`/days/${dayId}`),
    closeDay: (dayId, figures) => client.post(`/days/${dayId}/close`, figures),
    getDayCsv: (dayId) => client.get(`/days/${dayId}/report.csv`, { timeout: REPORT_TIMEOUT_MS }),
  };
}
