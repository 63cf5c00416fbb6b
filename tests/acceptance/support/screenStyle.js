import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

export const RESULT_COLORS = { green: "#15803D", amber: "#F59E0B", red: "#B91C1C" };

/** Returns the style property `name` of the closest element around `text` that sets it. */
export function getInheritedStyle(text, name) {
  for (let element = screen.getByText(text); element; element = element.parent) {
    const value = StyleSheet.flatten(element.props.style)?.[name];
    if (value) return value;
  }
  return undefined;
}

export function getBackgroundColor(text) {
  return getInheritedStyle(text, "backgroundColor");
}
