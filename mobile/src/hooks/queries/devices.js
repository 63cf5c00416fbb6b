import { useQuery } from "@tanstack/react-query";
import { SYNC_INTERVAL_MS } from "../../offline/createSyncScheduler.js";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

const DEVICE_QUERY_KEYS = [queryKeys.devices, queryKeys.days, queryKeys.pairingCodes];

export function useDevices() {
  const { deviceApi } = useRuntime().services;
  return useQuery({
    queryKey: queryKeys.devices,
    queryFn: deviceApi.listDevices,
    select: ({ devices }) => devices,
    refetchInterval: SYNC_INTERVAL_MS,
  });
}

export function useDeviceUpdate(deviceId) {
  const { deviceApi } = useRuntime().services;
  return useAction((changes) => deviceApi.updateDevice(deviceId, changes), {
    invalidates: DEVICE_QUERY_KEYS,
  });
}

export function useDeviceRevocation() {
  return useAction(useRuntime().services.deviceApi.revokeDevice, {
    invalidates: DEVICE_QUERY_KEYS,
  });
}
