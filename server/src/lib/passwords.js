import { normalizeDigits } from "@naqra/domain/digits";
import { hash, verify } from "@node-rs/argon2";

// An Arabic keyboard types ٠-٩ for 0-9, and a masked field hides the difference.

export function hashPassword(password) {
  return hash(normalizeDigits(password));
}

export function verifyPassword(passwordHash, password) {
  return verify(passwordHash, normalizeDigits(password));
}
