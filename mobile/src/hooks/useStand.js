import { useQueueStatus } from "./useQueueStatus.js";

export function useStand() {
  return useQueueStatus((status) => status.profile?.stand);
}
