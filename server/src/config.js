import { z } from "zod";

const databaseSchema = z.object({
  DATABASE_URL: z
    .string("must be set to PostgreSQL's address")
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const proxyListSchema = z
  .string()
  .refine(
    (text) =>
      text.split(",").every((address) => proxyAddressSchema.safeParse(address.trim()).success),
    "must be true, false, or a comma-separated list of IP addresses and CIDR ranges",
  );

const serverSchema = databaseSchema.extend({
  JWT_SECRET: z.string("must be set").min(32, "must have 32 characters or more"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  PRIVACY_POLICY_URL: z.url({ protocol: /^https?$/, normalize: true }).optional(),
  PRIVACY_CONTACT: z.string().optional(),
  TRUST_PROXY: z.union([z.stringbool(), proxyListSchema]).default(false),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, "must be a version such as 1.1.0")
    .optional(),
  SENTRY_DSN: z
    .string()
    .regex(/^https?:\/\/\w+@[^/]+\/(.+\/)?\d+$/, "must have the form https://KEY@HOST/PROJECT_ID")
    .optional(),
});

function parseEnvironment(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const issueTexts = error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
    throw new Error(`Invalid configuration. ${issueTexts.join("; ")}`);
  }
  return data;
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readConfig(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    jwtSecret: variables.JWT_SECRET,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, "") ?? null,
    privacyPolicyUrl: variables.PRIVACY_POLICY_URL ?? null,
    privacyContact: variables.PRIVACY_CONTACT ?? null,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    minimumAppVersion: variables.MINIMUM_APP_VERSION ?? null,
    sentryDsn: variables.SENTRY_DSN ?? null,
  };
}
