/** The panel is dark, so that it cannot be mistaken for a screen of the app. */
export const panelColors = {
  backdrop: "#CBD5E1",
  surface: "#0F172A",
  control: "#1E293B",
  pressed: "#475569",
  selected: "#047857",
  text: "#F8FAFC",
  secondaryText: "#94A3B8",
  warning: "#FCD34D",
};
