import { appearances } from "../../constants/theme.js";
import { usePreferences } from "../../hooks/usePreferences.js";
import { AppearanceContext } from "../../hooks/useTheme.js";
import { useVenue } from "../../hooks/useVenue.js";

/** Provides the appearance selected on this device. Without a selection, night venues are dark. */
export default function ThemeProvider({ children }) {
  const selectedName = usePreferences((preferences) => preferences.appearance);
  const defaultName = useVenue()?.type === "night" ? "dark" : "light";
  return (
    <AppearanceContext value={appearances[selectedName ?? defaultName]}>
      {children}
    </AppearanceContext>
  );
}
