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

function recordServerError(request, apiError) {
  const { statusCode, message, cause = apiError } = apiError;
  const { method, routeOptions, caller } = request;
  const venueId = caller?.venueId;
  request.log.error({ req: request, err: cause, venueId }, message);
  const tags = { venueId, statusCode, method, route: routeOptions.url };
  request.server.errorReporter?.reportError(cause, tags);
}

export function sendError(error, request, reply) {
  const apiError = toApiError(error);
  const { statusCode, code, message, card, isStaffDisabled } = apiError;
  const isClientDisconnect = error.code === "ERR_STREAM_PREMATURE_CLOSE" && reply.raw.destroyed;
  if (statusCode >= 500 && !isClientDisconnect) recordServerError(request, apiError);
  if (isBalancePageRequest(request)) return sendFailurePage(request, reply, statusCode);
  return reply
    .code(statusCode)
    .type("application/json")
    .send({ code, message, card, isStaffDisabled });
}

export default fastifyPlugin(async function registerErrorMapping(app, { errorReporter = null }) {
  app.decorate("errorReporter", errorReporter);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found");
  });
});
