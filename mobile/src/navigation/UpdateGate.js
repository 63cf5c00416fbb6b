import { isAppOutdated } from "@naqra/domain/appVersion";
import { useIsFocused } from "@react-navigation/native";
import { useIsMutating } from "@tanstack/react-query";
import { useAdapters } from "../hooks/useAdapters.js";
import { useQueueStatus } from "../hooks/useQueueStatus.js";
import UpdateRequiredScreen from "../screens/auth/UpdateRequiredScreen.js";

/**
 * Replaces a home screen while the app is below the server's minimum version. It waits for an empty
 * queue and for the return to that screen, so it interrupts no sale and hides no result.
 */
export default function UpdateGate({ children }) {
  const { appVersion } = useAdapters();
  const minimumAppVersion = useQueueStatus((status) => status.profile?.minimumAppVersion);
  const isQueueEmpty = useQueueStatus((status) => status.queuedOperationCount === 0);
  const isFocused = useIsFocused();
  const isIdle = useIsMutating() === 0;

  if (isAppOutdated(appVersion, minimumAppVersion) && isQueueEmpty && isFocused && isIdle) {
    return <UpdateRequiredScreen appVersion={appVersion} minimumAppVersion={minimumAppVersion} />;
  }
  return children;
}
