import { useQuery } from "@tanstack/react-query";
import { useAction } from "./useAction.js";
import { useAdapters, useRuntime } from "./useRuntime.js";
import { useStableId } from "./useStableId.js";

export function usePairingCodes() {
  const { pairingApi } = useRuntime().services;
  return useQuery({
    queryKey: ["pairingCodes"],
    queryFn: pairingApi.listPairingCodes,
    select: ({ pairingCodes }) => pairingCodes,
  });
}

export function usePairingCodeCreation() {
  const { pairingApi } = useRuntime().services;
  const getId = useStableId();
  return useAction((target) => pairingApi.createPairingCode({ ...target, id: getId(target) }));
}

export function usePairingCodeRevocation() {
  return useAction(useRuntime().services.pairingApi.revokePairingCode);
}

export function useTextSharing() {
  return useAction(useAdapters().sharing.shareText);
}
