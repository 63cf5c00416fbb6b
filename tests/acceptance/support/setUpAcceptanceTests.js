import { START_TIME } from "../../support/server/clock.js";
import { killApp, setTime } from "./device.js";
import { toShow } from "./screenText.js";
import { server, startServer, stopServer } from "./serverClient.js";

/** Call inside a `describe`, so that the app stops before any top-level `afterEach` runs. */
export function setUpAcceptanceTests() {
  expect.extend({ toShow });
  beforeAll(startServer);
  afterAll(stopServer);

  beforeEach(async () => {
    // Sockets and `act` need the real versions of these three.
    const doNotFake = ["nextTick", "queueMicrotask", "setImmediate"];
    jest.useFakeTimers({ now: Date.parse(START_TIME), doNotFake });
    jest.clearAllMocks();
    await setTime(START_TIME);
    await server.setHasPublicUrl(true);
  });

  afterEach(killApp);
}
