import { credentialsSchema } from "@naqra/domain/schemas/venue";
import { z } from "zod";
import { signAccountToken } from "../../lib/tokens.js";
import { createFailureLimitHooks } from "../../plugins/rateLimits.js";
import { verifyCredentials } from "./service.js";

const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

export default async function registerAuthRoutes(app, context) {
  app.post("/auth/login", {
    config: { roles: ["anyone"] },
    schema: { body: credentialsSchema, response: { 200: z.object({ token: z.string() }) } },
    ...createFailureLimitHooks(app, [
      {
        max: MAX_FAILURES_PER_EMAIL_AND_ADDRESS,
        keyGenerator: ({ body, ip }) => `${body.email} ${ip}`,
      },
      { max: MAX_FAILURES_PER_ADDRESS },
    ]),
    async handler({ body }) {
      const account = await verifyCredentials(context, body);
      return { token: signAccountToken(app.jwt, account, context.clock.now()) };
    },
  });
}
