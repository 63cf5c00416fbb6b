import { languageSchema } from "@naqra/domain/schemas/fields";
import { WORKBOOK_MEDIA_TYPE } from "@naqra/domain/workbook";
import { createFileResponse } from "../../lib/responses.js";
import { dateRangeSchema } from "../../lib/routeOptions.js";
import { sendFile } from "../../lib/sendFile.js";
import { createWorkbook } from "./service.js";

export default async function registerReportRoutes(app) {
  app.get("/report.xlsx", {
    config: { roles: ["manager"] },
    // A HEAD request would write the whole file only to discard it.
    exposeHeadRoute: false,
    schema: {
      querystring: dateRangeSchema.safeExtend({ lang: languageSchema.default("ar") }),
      response: createFileResponse(WORKBOOK_MEDIA_TYPE),
    },
    async handler({ context, caller, query }, reply) {
      const { fileName, stream } = await createWorkbook(context, caller, query);
      return sendFile(reply, { fileName, mediaType: WORKBOOK_MEDIA_TYPE, stream });
    },
  });
}
