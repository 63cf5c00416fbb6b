import fastifyCompress from "@fastify/compress";
import fastifyHelmet from "@fastify/helmet";
import fastifySwagger from "@fastify/swagger";
import fastifyWebsocket from "@fastify/websocket";
import { memoize } from "es-toolkit";
import Fastify, { LogController } from "fastify";
import { jsonSchemaTransform, validatorCompiler } from "fastify-type-provider-zod";
import { createPoolShare } from "./database/createPoolShare.js";
import { createLedgerWriter } from "./ledger/createLedgerWriter.js";
import { createReportLimiter } from "./lib/createReportLimiter.js";
import { logSerializers } from "./lib/logSerializers.js";
import registerActivityRoutes from "./modules/activity/routes.js";
import registerAuthRoutes from "./modules/auth/routes.js";
import registerBalancePageRoutes from "./modules/balancePage/routes.js";
import registerCardListRoutes from "./modules/cardLists/routes.js";
import registerCardRoutes from "./modules/cards/routes.js";
import registerCashRoutes from "./modules/cash/routes.js";
import registerDashboardRoutes from "./modules/dashboard/routes.js";
import registerDayRoutes from "./modules/days/routes.js";
import registerDeviceRoutes from "./modules/devices/routes.js";
import registerHealthRoutes from "./modules/health/routes.js";
import registerMovementRoutes from "./modules/movements/routes.js";
import registerPairingRoutes from "./modules/pairing/routes.js";
import registerPrivacyRoutes from "./modules/privacy/routes.js";
import registerReportRoutes from "./modules/reports/routes.js";
import registerReviewRoutes from "./modules/reviews/routes.js";
import registerSettlementRoutes from "./modules/settlement/routes.js";
import registerStaffRoutes from "./modules/staff/routes.js";
import registerStandEntryRoutes from "./modules/standEntries/routes.js";
import registerStandRoutes from "./modules/stands/routes.js";
import { createCardChangeCache } from "./modules/sync/createCardChangeCache.js";
import registerSyncRoutes from "./modules/sync/routes.js";
import registerSyncFailureRoutes from "./modules/syncFailures/routes.js";
import registerVenueRoutes from "./modules/venues/routes.js";
import registerWriteOffRoutes from "./modules/writeOffs/routes.js";
import authentication from "./plugins/authentication.js";
import cacheControl from "./plugins/cacheControl.js";
import errorMapping, { sendError } from "./plugins/errorMapping.js";
import gracefulShutdown from "./plugins/gracefulShutdown.js";
import optionalJsonBody from "./plugins/optionalJsonBody.js";
import rateLimits from "./plugins/rateLimits.js";
import requestContext from "./plugins/requestContext.js";
import responseSchemas from "./plugins/responseSchemas.js";

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const MAX_REQUESTS_PER_MINUTE_PER_DEVICE = 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;
// A client that never completes the closing handshake must not delay shutdown.
const WEBSOCKET_CLOSE_TIMEOUT_MS = 1000;
// A page of cards fits one chunk. The default level would take twice as long to save 4% of its size.
const GZIP_OPTIONS = { level: 3, chunkSize: 128 * 1024 };

const ROUTE_PLUGINS = [
  registerActivityRoutes,
  registerAuthRoutes,
  registerBalancePageRoutes,
  registerCardListRoutes,
  registerCardRoutes,
  registerCashRoutes,
  registerDashboardRoutes,
  registerDayRoutes,
  registerDeviceRoutes,
  registerHealthRoutes,
  registerMovementRoutes,
  registerPairingRoutes,
  registerPrivacyRoutes,
  registerReportRoutes,
  registerReviewRoutes,
  registerSettlementRoutes,
  registerStaffRoutes,
  registerStandEntryRoutes,
  registerStandRoutes,
  registerSyncRoutes,
  registerSyncFailureRoutes,
  registerVenueRoutes,
  registerWriteOffRoutes,
];

/** `clock.now()` returns the time in milliseconds. The caller owns `pool` and closes it. */
export async function buildApp({ pool, config, clock, errorReporter }) {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers },
    logController: new LogController({ disableRequestLogging: config.logLevel !== "debug" }),
    trustProxy: config.trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: SOCKET_IDLE_TIMEOUT_MS,
    // Some QR readers and messengers append a slash to a balance link.
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
  });
  // Returns the same share for every call with one key, which is a venue id or a public route.
  const getPoolShare = memoize((_shareKey) => createPoolShare(pool));
  const services = {
    getPoolShare,
    config,
    clock,
    // It uses one connection per venue, outside the share, so that no read delays a charge.
    ledgerWriter: createLedgerWriter({ pool, clock }),
    cardChangeCache: createCardChangeCache(getPoolShare),
    reportLimiter: createReportLimiter(getPoolShare),
  };

  app.setValidatorCompiler(validatorCompiler);
  await app.register(errorMapping, { errorReporter });
  await app.register(cacheControl);
  await app.register(optionalJsonBody);
  await app.register(gracefulShutdown);
  await app.register(fastifyHelmet);
  await app.register(fastifyCompress, {
    encodings: ["gzip"],
    globalDecompression: false,
    zlibOptions: GZIP_OPTIONS,
  });
  await app.register(fastifyWebsocket, {
    options: { maxPayload: 1024, closeTimeout: WEBSOCKET_CLOSE_TIMEOUT_MS },
  });
  await app.register(fastifySwagger, {
    openapi: { info: { title: "Naqra API", version: "1.1.0" } },
    transform: jsonSchemaTransform,
  });
  await app.register(authentication, { pool, config, clock });
  await app.register(requestContext, { services });
  await app.register(responseSchemas);
  await app.register(rateLimits, { maxRequestsPerDevice: MAX_REQUESTS_PER_MINUTE_PER_DEVICE });
  for (const routePlugin of ROUTE_PLUGINS) app.register(routePlugin, services);
  return app;
}
