// Everything that a node:test file needs. Other runners import testServer.js and testVenue.js.
export * from "./apiClient.js";
export * from "./assertFields.js";
export * from "./clock.js";
export * from "./concurrency.js";
export * from "./copyMovement.js";
export * from "./csv.js";
export * from "./database.js";
export * from "./liveClient.js";
export * from "./processes.js";
export * from "./setUpTestServer.js";
export * from "./testDevice.js";
export * from "./testServer.js";
export * from "./testVenue.js";
