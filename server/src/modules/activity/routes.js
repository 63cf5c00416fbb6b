import { createPage, PAGE_SIZE, pageQuerySchema } from "../../lib/pagination.js";
import { listActivityEntries, listStaffCorrections } from "./repository.js";
import { activityPageSchema, correctionPageSchema } from "./responses.js";

export default async function registerActivityRoutes(app, { pool }) {
  app.get("/activity", {
    config: { roles: ["manager"] },
    schema: { querystring: pageQuerySchema, response: { 200: activityPageSchema } },
    async handler({ caller, query }) {
      const rows = await listActivityEntries(pool, caller.venueId, query.cursor);
      const { items, nextCursor } = createPage(rows);
      return { entries: items, nextCursor };
    },
  });

  app.get("/activity/corrections", {
    config: { roles: ["manager"] },
    schema: { querystring: pageQuerySchema, response: { 200: correctionPageSchema } },
    async handler({ caller, query: { cursor: offset = 0 } }) {
      const rows = await listStaffCorrections(pool, caller.venueId, offset);
      const { items, nextCursor } = createPage(rows, () => offset + PAGE_SIZE);
      return { corrections: items, nextCursor };
    },
  });
}
