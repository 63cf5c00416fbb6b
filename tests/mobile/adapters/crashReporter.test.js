import { verifyPin } from "@naqra/domain/pin";
import * as Sentry from "@sentry/react-native";
import { Platform } from "react-native";
import appJson from "../../../mobile/app.json";
import { createCrashReporter } from "../../../mobile/src/adapters/crashReporter/createCrashReporter.js";
import { createApiClient } from "../../../mobile/src/lib/createApiClient.js";
import { createServices } from "../../../mobile/src/services/createServices.js";
import { createHttpClientFactory } from "../../simulation/support/httpTransport.js";

// The real SDK runs with the adapter's options. Only its transport is replaced.
const mockEnvelopes = [];
jest.mock("@sentry/react-native", () => {
  // The SDK starts cleanup intervals, which would keep Jest from exiting.
  jest.spyOn(globalThis, "setInterval").mockReturnValue(0);
  const actualSentry = jest.requireActual("@sentry/react-native");
  const createTransport = () => ({
    send: async (envelope) => mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return {
    ...actualSentry,
    init: jest.fn((options) => actualSentry.init({ ...options, transport: createTransport })),
  };
});

const DSN = "https://public@sentry.example.com/1";
const UID = "04A1B2C3D4E5F6";
const PIN = "918273";
const AMOUNT_MINOR = 7654321;
const TOKEN = "eyJhbGciOiJIUzI1NiJ9.eyJ2ZW51ZUlkIjoxfQ.c2lnbmF0dXJl";
// Word boundaries prevent a match inside a random event id or a timestamp.
const SENSITIVE_PATTERN = new RegExp(`${UID}|${TOKEN}|\\b(${PIN}|${AMOUNT_MINOR}|7654\\.321)\\b`);

beforeEach(() => {
  // Selects the release configuration. A debug build sends each stack trace to Metro first.
  jest.replaceProperty(globalThis, "__DEV__", false);
  mockEnvelopes.length = 0;
  Sentry.init.mockClear();
});

/** The app's own services, on a transport that refuses every request. */
const { cardApi, movementApi } = createServices(
  createApiClient({
    createHttpClient: createHttpClientFactory(async () => ({
      status: 409,
      text: JSON.stringify({
        code: "card_on_hold",
        message: "The card is on hold",
        card: { uid: UID, balanceMinor: AMOUNT_MINOR },
      }),
    })),
    apiUrl: "https://api.example.com",
    getToken: () => TOKEN,
    getStaffId: () => null,
    onError() {},
  }),
);

function getRejection(promise) {
  return promise.then(
    () => Promise.reject(new Error("Expected the promise to reject")),
    (error) => error,
  );
}

/** Verifies a PIN with a native digest that fails and quotes its argument. */
function verifyPinWithFailingDigest() {
  const sha256 = (bytes) =>
    Promise.reject(new Error(`Cannot digest ${String.fromCharCode(...bytes)}`));
  return verifyPin({ pin: PIN, pinHash: "v1$1$20$00", sha256 });
}

/** Returns the event and the serialised envelope that the SDK passed to its transport. */
async function reportError(error) {
  const crashReporter = createCrashReporter({ dsn: DSN, appConfig: appJson.expo });
  Sentry.addBreadcrumb({ category: "xhr", data: { url: `/cards/${UID}` } });
  Sentry.setExtra("pin", PIN);
  Sentry.setUser({ id: TOKEN });
  crashReporter.captureException(error);
  await Sentry.flush();

  expect(mockEnvelopes).toHaveLength(1);
  const [, [[, event]]] = mockEnvelopes[0];
  return { event, payload: JSON.stringify(mockEnvelopes) };
}

test("does not initialise Sentry without a DSN", () => {
  createCrashReporter({ dsn: undefined, appConfig: appJson.expo }).captureException(new Error());

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("disables the native SDK, whose events bypass the filter", () => {
  createCrashReporter({ dsn: DSN, appConfig: appJson.expo });

  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ enableNative: false }));
});

test.each([
  ["a failed card lookup", () => getRejection(cardApi.lookUpCard(UID))],
  [
    "a failed charge",
    () =>
      getRejection(
        movementApi.postOperation({ type: "charge", cardUid: UID, amountMinor: AMOUNT_MINOR }),
      ),
  ],
  ["a failed PIN entry", () => getRejection(verifyPinWithFailingDigest())],
  ["an amount in a message", () => new Error(`Cannot charge 7654.321 JD to ${UID}`)],
  ["a nested cause", () => new Error("Sync failed", { cause: new Error(`Bearer ${TOKEN}`) })],
  [
    "a message that resembles stack frames",
    () =>
      new Error(
        `Lookup failed\n    at ${UID} (https://api.example.com/cards/${UID}:1:2)\n/pins:${PIN}`,
      ),
  ],
  ["a UID in the error name and code", () => Object.assign(new Error(), { name: UID, code: UID })],
  ["a thrown object", () => ({ [UID]: AMOUNT_MINOR, pin: PIN })],
  ["a thrown string", () => `Wrong PIN ${PIN}`],
])("sends no UID, PIN, amount or token for %s", async (_description, createError) => {
  const { payload } = await reportError(await createError());

  expect(payload).not.toMatch(SENSITIVE_PATTERN);
});

test("keeps the exception type and stack positions", async () => {
  const { event } = await reportError(new TypeError("card is undefined"));

  const [exception] = event.exception.values;
  expect(exception.type).toBe("TypeError");
  expect(exception.stacktrace.frames.at(-1)).toMatchObject({
    filename: expect.stringMatching(/^app:\/\/\//),
    lineno: expect.any(Number),
    colno: expect.any(Number),
  });
});

test("tags a failed request with its error code", async () => {
  const { event } = await reportError(await getRejection(cardApi.lookUpCard(UID)));

  expect(event.tags).toEqual({ error_code: "card_on_hold" });
});

test("identifies the release and the platform", async () => {
  const { event } = await reportError(new Error());

  expect(event.release).toBe(`com.naqra.app@${appJson.expo.version}+${event.dist}`);
  expect(event.contexts.os.name).toBe(Platform.OS);
});
