import { useQuery } from "@tanstack/react-query";
import { SYNC_INTERVAL_MS } from "../offline/syncScheduler.js";
import { useAction } from "./useAction.js";
import { useRuntime } from "./useRuntime.js";

export function useDevices() {
  const { deviceApi } = useRuntime().services;
  return useQuery({
    queryKey: ["devices"],
    queryFn: deviceApi.listDevices,
    select: ({ devices }) => devices,
    refetchInterval: SYNC_INTERVAL_MS,
  });
}

export function useDeviceRevocation() {
  return useAction(useRuntime().services.deviceApi.revokeDevice);
}
