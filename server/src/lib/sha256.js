import { hash } from "node:crypto";

export function computeSha256(data) {
  return hash("sha256", data, "buffer");
}

/** Returns a 132-bit hash of `text`, for equality checks. */
export function computeFingerprint(text) {
  return hash("sha256", text, "base64url").slice(0, 22);
}
