import fastifyJwt from "@fastify/jwt";
import { APPROVED } from "@naqra/domain/cardChecks";
import { evaluateSignedInStaff } from "@naqra/domain/ledger/permission";
import { idSchema } from "@naqra/domain/schemas/fields";
import DataLoader from "dataloader";
import fastifyPlugin from "fastify-plugin";
import { LruMap } from "toad-cache";
import { z } from "zod";
import { ApiError } from "../errors.js";
import { findAccount } from "../modules/auth/repository.js";
import { findActiveDevices, updateLastStaffId } from "../modules/devices/repository.js";
import { findStaffMember } from "../modules/staff/repository.js";

const READ_METHODS = ["GET", "HEAD"];
const MAX_VERIFIED_TOKEN_COUNT = 5000;

const staffIdSchema = z.compile(idSchema);

/** Checks the signature of each token once. The caller checks expiry and revocation every time. */
function createTokenVerifier(jwt) {
  const claimsByAuthorization = new LruMap(MAX_VERIFIED_TOKEN_COUNT);

  function verifyNewToken(request) {
    try {
      const claims = jwt.verify(jwt.lookupToken(request));
      claimsByAuthorization.set(request.headers.authorization, claims);
      return claims;
    } catch {
      throw new ApiError("invalid_token");
    }
  }

  return function verifyToken(request) {
    return claimsByAuthorization.get(request.headers.authorization) ?? verifyNewToken(request);
  };
}

/** Reads the device rows of concurrent requests in one query. No row is cached. */
function createDeviceLoader(pool) {
  async function loadDevices(deviceIds) {
    const devices = await findActiveDevices(pool, deviceIds);
    const devicesById = new Map(devices.map((device) => [device.id, device]));
    return deviceIds.map((deviceId) => devicesById.get(deviceId));
  }
  return new DataLoader(loadDevices, { cache: false, batchScheduleFn: setImmediate });
}

/**
 * Sets `request.caller` to `{ venueId, role, device, staffId }`, with `email` for an account. Each
 * route declares in `config`:
 *
 * - `roles`: any of "anyone", "account", "stand", "entrance" and "manager".
 * - `skipStaffCheck`: true for a write that needs no active staff member, or checks one itself.
 */
export default fastifyPlugin(async function registerAuthentication(app, { pool, config, clock }) {
  await app.register(fastifyJwt, {
    secret: config.jwtSecret,
    // authenticateAccount checks the expiry against `clock`. Device tokens do not expire.
    verify: { algorithms: ["HS256"], ignoreExpiration: true },
  });
  const verifyToken = createTokenVerifier(app.jwt);
  const deviceLoader = createDeviceLoader(pool);

  async function authenticateAccount(claims) {
    const account = await findAccount(pool, claims.accountId);
    const isExpired = claims.exp * 1000 <= clock.now();
    if (!account || account.tokenVersion !== claims.tokenVersion || isExpired) {
      throw new ApiError("invalid_token");
    }
    return {
      venueId: claims.venueId,
      role: "account",
      device: null,
      staffId: null,
      email: account.email,
    };
  }

  async function authenticateDevice(claims, staffIdHeader) {
    const device = claims.deviceId && (await deviceLoader.load(claims.deviceId));
    if (!device || device.tokenVersion !== claims.tokenVersion) throw new ApiError("invalid_token");
    const staffId = staffIdHeader ? (staffIdSchema.safeParse(staffIdHeader).data ?? null) : null;
    return { venueId: device.venueId, role: device.role, device, staffId };
  }

  async function requireActiveStaff({ venueId, device, staffId }) {
    const outcome = evaluateSignedInStaff(await findStaffMember(pool, venueId, staffId), device);
    if (outcome !== APPROVED) throw new ApiError(outcome);
  }

  async function recordLastStaff({ device, staffId }) {
    if (staffId && staffId !== device.lastStaffId) {
      await updateLastStaffId(pool, device.id, staffId);
    }
  }

  app.decorateRequest("caller", null);

  app.addHook("onRoute", (route) => {
    if (!route.config?.roles?.length) {
      throw new Error(`Route ${route.method} ${route.url} must declare config.roles`);
    }
  });

  app.addHook("onRequest", async (request) => {
    const { roles, skipStaffCheck } = request.routeOptions.config;
    if (request.is404 || roles.includes("anyone")) return;

    const claims = verifyToken(request);
    const caller =
      claims.role === "account"
        ? await authenticateAccount(claims)
        : await authenticateDevice(claims, request.headers["x-staff-id"]);
    if (!roles.includes(caller.role)) throw new ApiError("wrong_role");
    if (caller.device && !READ_METHODS.includes(request.method)) {
      if (!skipStaffCheck) await requireActiveStaff(caller);
      await recordLastStaff(caller);
    }
    request.caller = caller;
  });
});
