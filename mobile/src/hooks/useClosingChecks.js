import { isDeviceOverridden } from "@naqra/domain/deviceReadiness";
import { useState } from "react";
import { useLocale } from "./useLocale.js";

/**
 * Evaluates the reviews and devices that block a close. The `override` request fields cover only
 * the devices that were unsynced when the manager switched it on.
 */
export function useClosingChecks({ unsyncedDevices, pendingReviewCount }) {
  const { t } = useLocale();
  const [overriddenDeviceIds, setOverriddenDeviceIds] = useState([]);
  const override = { overrideUnsynced: overriddenDeviceIds.length > 0, overriddenDeviceIds };
  const hasBlockingDevice = !unsyncedDevices.every((device) =>
    isDeviceOverridden(device, override),
  );
  const count = unsyncedDevices.length;

  function getBlockingText() {
    if (pendingReviewCount > 0) return t("errors.pending_reviews");
    return hasBlockingDevice ? t("day.waitingForDevices", { total: count }) : null;
  }

  return {
    override,
    blockingText: getBlockingText(),
    isOverride: override.overrideUnsynced && !hasBlockingDevice,
    isOverrideOutdated: override.overrideUnsynced && hasBlockingDevice,
    setIsOverride: (isOverride) =>
      setOverriddenDeviceIds(isOverride ? unsyncedDevices.map(({ id }) => id) : []),
    addOverrideWarning: (message) =>
      count > 0 ? `${t("day.confirmOverride", { count })}\n\n${message}` : message,
  };
}
