/** Without `syncedSince`, a sync counts while it is more recent than this. */
const MAX_SYNC_AGE_MS = 60_000;

/**
 * Returns false when `device` may still hold queued operations of `day`. `syncedSince` is the
 * timestamp at which the manager began closing.
 */
export function isDeviceSynced(device, { day, syncedSince, nowMs, getBusinessDate }) {
  const { role, lastSyncAt, revokedAt, isSignedOut, queuedOperationCount } = device;
  if (role === "manager") return true;
  if (revokedAt && getBusinessDate(Date.parse(revokedAt)) < day.date) return true;
  if (getBusinessDate(Date.parse(device.firstBoundAt)) > day.date) return true;
  if (queuedOperationCount > 0) return false;
  if (isSignedOut) return true;
  if (lastSyncAt === null) return false;

  const lastSyncMs = Date.parse(lastSyncAt);
  if (getBusinessDate(lastSyncMs) > day.date) return true;
  return syncedSince ? lastSyncMs >= Date.parse(syncedSince) : nowMs - lastSyncMs < MAX_SYNC_AGE_MS;
}

/** Returns true when `device` was unsynced for `day` at the moment of its revocation. */
export function isRevokedBeforeSync(device, { day, getBusinessDate }) {
  if (!device.revokedAt) return false;
  return !isDeviceSynced(device, { day, nowMs: Date.parse(device.revokedAt), getBusinessDate });
}

/** An override without `overriddenDeviceIds` covers every device. */
export function isDeviceOverridden({ id }, { overrideUnsynced = false, overriddenDeviceIds }) {
  return overrideUnsynced && (overriddenDeviceIds?.includes(id) ?? true);
}
