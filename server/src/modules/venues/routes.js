import { venueSettingsSchema } from "@naqra/domain/schemas/venue";
import { z } from "zod";
import { findVenue } from "./repository.js";
import { venueSchema } from "./responses.js";
import { changeVenueSettings } from "./service.js";

export default async function registerVenueRoutes(app) {
  app.get("/venue", {
    config: { roles: ["account", "manager"] },
    schema: { response: { 200: z.object({ venue: venueSchema }) } },
    async handler({ context, caller }) {
      return { venue: await findVenue(context.pool, caller.venueId) };
    },
  });

  app.patch("/venue", {
    config: { roles: ["manager"] },
    schema: {
      body: venueSettingsSchema.partial().strict(),
      response: { 200: z.object({ venue: venueSchema }) },
    },
    async handler({ context, caller, body }) {
      return { venue: await changeVenueSettings(context, caller, body) };
    },
  });
}
