import { credentialsSchema, newPasswordSchema } from "@naqra/domain/schemas/venue";
import { z } from "zod";
import { NO_CONTENT_RESPONSE } from "../../lib/responses.js";
import { signAccountToken } from "../../lib/tokens.js";
import { createFailureLimitHooks } from "../../plugins/rateLimits.js";
import { changePassword, verifyCredentials } from "./service.js";

const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: newPasswordSchema,
});

export default async function registerAuthRoutes(app) {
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
    async handler({ context, body }) {
      const account = await verifyCredentials(context, body);
      return { token: signAccountToken(app.jwt, account, context.clock.now()) };
    },
  });

  app.post("/auth/password", {
    config: { roles: ["account"] },
    schema: { body: passwordChangeSchema, response: NO_CONTENT_RESPONSE },
    ...createFailureLimitHooks(app, [
      {
        max: MAX_FAILURES_PER_EMAIL_AND_ADDRESS,
        keyGenerator: ({ caller, ip }) => `${caller.email} ${ip}`,
      },
    ]),
    async handler({ context, caller, body }, reply) {
      await changePassword(context, caller, body);
      return reply.code(204).send();
    },
  });
}
