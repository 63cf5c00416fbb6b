import { WORKBOOK_MEDIA_TYPE } from "@naqra/domain/workbook";

export function createReportApi(client) {
  return {
    downloadWorkbook: (params, options) =>
      client.download("/report.xlsx", { params, mediaType: WORKBOOK_MEDIA_TYPE, ...options }),
  };
}
