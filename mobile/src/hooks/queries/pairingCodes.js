import { useQuery } from "@tanstack/react-query";
import { useAction } from "../useAction.js";
import { useAdapters } from "../useAdapters.js";
import { useRuntime } from "../useRuntime.js";
import { useStableId } from "../useStableId.js";
import { queryKeys } from "./queryKeys.js";

export function usePairingCodes() {
  const { pairingApi } = useRuntime().services;
  return useQuery({
    queryKey: queryKeys.pairingCodes,
    queryFn: pairingApi.listPairingCodes,
    select: ({ pairingCodes, usedPairingCodes }) => [...pairingCodes, ...usedPairingCodes],
  });
}

export function usePairingCodeCreation() {
  const { pairingApi } = useRuntime().services;
  const getId = useStableId();
  return useAction((target) => pairingApi.createPairingCode({ ...target, id: getId(target) }), {
    invalidates: [queryKeys.pairingCodes, queryKeys.stands],
  });
}

export function usePairingCodeRevocation() {
  return useAction(useRuntime().services.pairingApi.revokePairingCode, {
    invalidates: [queryKeys.pairingCodes],
  });
}

export function useTextSharing() {
  return useAction(useAdapters().sharing.shareText);
}
