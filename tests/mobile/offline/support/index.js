export * from "./testDevice.js";
export * from "./testVenue.js";
export * from "./transports.js";
