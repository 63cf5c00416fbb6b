import { venueSettingsSchema } from "@naqra/domain/schemas/venue";
import { findVenue } from "./repository.js";
import { changeVenueSettings } from "./service.js";

export default async function registerVenueRoutes(app, context) {
  app.get("/venue", {
    config: { roles: ["account", "manager"] },
    async handler({ caller }) {
      return { venue: await findVenue(context.pool, caller.venueId) };
    },
  });

  app.patch("/venue", {
    config: { roles: ["manager"] },
    schema: { body: venueSettingsSchema.partial().strict() },
    async handler({ caller, body }) {
      return { venue: await changeVenueSettings(context, caller, body) };
    },
  });
}
