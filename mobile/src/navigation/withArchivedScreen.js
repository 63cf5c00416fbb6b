import { useStand } from "../hooks/useStand.js";
import ArchivedScreen from "../screens/stand/ArchivedScreen.js";

/** Replaces `HomeScreen` while the device's stand is archived. The screens above it stay open. */
export function withArchivedScreen(HomeScreen) {
  return function StandHomeScreen(props) {
    return useStand()?.archived ? <ArchivedScreen {...props} /> : <HomeScreen {...props} />;
  };
}
