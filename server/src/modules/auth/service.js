import { ApiError } from "../../errors.js";
import { hashPassword, verifyPassword } from "../../lib/passwords.js";
import { findAccountByEmail } from "./repository.js";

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
