import { runTransaction } from "../../database/query.js";
import { ApiError } from "../../errors.js";
import { hashPassword, verifyPassword } from "../../lib/passwords.js";
import { insertActivityEntry } from "../activity/repository.js";
import { findAccountByEmail, updatePasswordHash } from "./repository.js";

export async function verifyCredentials({ pool }, { email, password }) {
  const account = await findAccountByEmail(pool, email);
  if (!account) {
    // Hashing takes as long as verifying, so the response time does not reveal an unknown email.
    await hashPassword(password);
    throw new ApiError("invalid_credentials");
  }
  if (!(await verifyPassword(account.passwordHash, password))) {
    throw new ApiError("invalid_credentials");
  }
  if (!account.venueId) throw new ApiError("no_venue");
  return account;
}

/** Invalidates every account token. Bound devices keep their tokens. */
export async function changePassword(context, caller, { currentPassword, newPassword }) {
  const { email } = await verifyCredentials(context, {
    email: caller.email,
    password: currentPassword,
  });
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context.pool, async (client) => {
    await updatePasswordHash(client, { email, passwordHash });
    await insertActivityEntry(client, caller, {
      action: "settings_password_changed",
      details: {},
      timeMs: context.clock.now(),
    });
  });
}
