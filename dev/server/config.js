import { readConfig } from "@naqra/server/config";

// A constant, so that device tokens and pairing codes stay valid across restarts.
const DEFAULT_JWT_SECRET = "naqra-development-secret-not-for-production";

export function createDevelopmentConfig({ databaseUrl, publicUrl, logLevel = "error" }) {
  return readConfig({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: process.env.JWT_SECRET || DEFAULT_JWT_SECRET,
    PUBLIC_URL: publicUrl,
    LOG_LEVEL: logLevel,
  });
}
