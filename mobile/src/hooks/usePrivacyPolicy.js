import { Linking } from "react-native";
import { useAction } from "./useAction.js";
import { useAdapters } from "./useAdapters.js";
import { useLocale } from "./useLocale.js";

/** Returns a function that opens the server's privacy policy in the browser. */
export function usePrivacyPolicy() {
  const { language } = useLocale();
  const { apiUrl } = useAdapters();
  const { runAction } = useAction(() =>
    Linking.openURL(`${apiUrl.replace(/\/$/, "")}/privacy?lang=${language}`),
  );
  return () => runAction();
}
