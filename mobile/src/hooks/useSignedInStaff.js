import { useQueueStatus } from "./useQueueStatus.js";
import { useSession } from "./useSession.js";

export function useSignedInStaff() {
  const staffId = useSession((session) => session.staffId);
  return useQueueStatus((status) => status.profile?.staff.find(({ id }) => id === staffId));
}
