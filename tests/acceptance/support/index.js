export { screen } from "@testing-library/react-native";
export { DAY_MS, MINUTE_MS } from "../../support/server/clock.js";
export * from "./device.js";
export * from "./flows.js";
export * from "./screenStyle.js";
export * from "./screenText.js";
export { server } from "./serverClient.js";
export * from "./userActions.js";
export * from "./venueData.js";
