import fastifyPlugin from "fastify-plugin";
import { ApiError } from "../errors.js";
import { isBalancePageRequest, sendFailurePage } from "../modules/balancePage/failurePage.js";

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError("too_large");
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError("invalid_input", { message: error.message.slice(0, 500) });
  }
  return new ApiError("internal_error", { cause: error });
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, card, cause } = toApiError(error);
  if (statusCode >= 500) request.log.error({ req: request, err: cause }, message);
  if (isBalancePageRequest(request)) return sendFailurePage(request, reply, statusCode);
  return reply.code(statusCode).type("application/json").send({ code, message, card });
}

export default fastifyPlugin(async function registerErrorMapping(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found");
  });
});
