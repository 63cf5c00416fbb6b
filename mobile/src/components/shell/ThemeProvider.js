import { useEffect } from "react";
import { appearances } from "../../constants/theme.js";
import { useAdapters } from "../../hooks/useAdapters.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import { AppearanceContext } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";

/** Provides the appearance selected on this device. Without a selection, night venues are dark. */
export default function ThemeProvider({ children }) {
  const { setColorScheme } = useAdapters();
  const selectedName = usePreferences((preferences) => preferences.appearance);
  const defaultName = useVenue()?.type === "night" ? "dark" : "light";
  const name = selectedName ?? defaultName;

  // Native views, such as the share sheet and the refresh indicator, follow the colour scheme.
  useEffect(() => {
    setColorScheme(name);
  }, [setColorScheme, name]);

  return <AppearanceContext value={appearances[name]}>{children}</AppearanceContext>;
}
