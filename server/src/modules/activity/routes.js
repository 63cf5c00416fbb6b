import { idSchema } from "@naqra/domain/schemas/fields";
import { z } from "zod";
import { createPage, PAGE_SIZE, pageQuerySchema } from "../../lib/pagination.js";
import { createOptionalParameter } from "../../lib/routeOptions.js";
import { listActivityEntries, listStaffCorrections } from "./repository.js";
import { activityPageSchema, correctionPageSchema } from "./responses.js";

const SUBJECTS_BY_CATEGORY = {
  cards: ["card", "write"],
  staff: ["staff", "pin"],
  devices: ["device", "pairing"],
  settings: ["settings", "stand"],
  days: ["day", "close", "reviews"],
};

const filtersSchema = pageQuerySchema.extend({
  category: createOptionalParameter(z.enum(Object.keys(SUBJECTS_BY_CATEGORY))),
  staffId: createOptionalParameter(idSchema),
});

export default async function registerActivityRoutes(app) {
  app.get("/activity", {
    config: { roles: ["manager"] },
    schema: { querystring: filtersSchema, response: { 200: activityPageSchema } },
    async handler({ context, caller, query: { category, ...filters } }) {
      const subjects = SUBJECTS_BY_CATEGORY[category];
      const rows = await listActivityEntries(context.pool, caller.venueId, {
        ...filters,
        subjects,
      });
      const { items, nextCursor } = createPage(rows);
      return { entries: items, nextCursor };
    },
  });

  app.get("/activity/corrections", {
    config: { roles: ["manager"] },
    schema: { querystring: pageQuerySchema, response: { 200: correctionPageSchema } },
    async handler({ context, caller, query: { cursor: offset = 0 } }) {
      const rows = await listStaffCorrections(context.pool, caller.venueId, offset);
      const { items, nextCursor } = createPage(rows, () => offset + PAGE_SIZE);
      return { corrections: items, nextCursor };
    },
  });
}
