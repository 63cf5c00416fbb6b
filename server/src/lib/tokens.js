const ACCOUNT_TOKEN_LIFETIME_SECONDS = 15 * 60;

export function signAccountToken(jwt, { id, venueId, tokenVersion }, nowMs) {
  const issuedAtSeconds = Math.floor(nowMs / 1000);
  return jwt.sign({
    venueId,
    role: "account",
    accountId: id,
    tokenVersion,
    iat: issuedAtSeconds,
    exp: issuedAtSeconds + ACCOUNT_TOKEN_LIFETIME_SECONDS,
  });
}

export function signDeviceToken(jwt, { id, venueId, role, tokenVersion }) {
  return jwt.sign({ venueId, role, deviceId: id, tokenVersion });
}
