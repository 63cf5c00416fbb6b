import axios from "axios";
import {
  createApiClient,
  DOWNLOAD_IDLE_TIMEOUT_MS,
} from "../../../mobile/src/lib/createApiClient.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a download. `transport` drives it as axios's XMLHttpRequest adapter does. */
async function startDownload() {
  const transport = {};
  function adapter(config) {
    return new Promise((resolve, reject) => {
      transport.config = config;
      transport.receive = (loaded) => config.onDownloadProgress({ loaded });
      transport.fail = () => reject(new axios.AxiosError("Network Error", "ERR_NETWORK", config));
      transport.respond = (status, contentType, body) => {
        const data = Uint8Array.from(Buffer.from(body)).buffer;
        resolve({ config, status, headers: { "content-type": contentType }, data });
      };
      config.signal.addEventListener("abort", () => reject(new axios.CanceledError(null, config)));
    });
  }
  const onError = jest.fn();
  const onProgress = jest.fn();
  const client = createApiClient({
    createHttpClient: (config) => axios.create({ ...config, adapter }),
    getToken: () => "token",
    getStaffId: () => null,
    onError,
  });
  const abortController = new AbortController();
  const outcome = client
    .download("/report.csv", { mediaType: "text/csv", signal: abortController.signal, onProgress })
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { transport, outcome, abortController, onError, onProgress };
}

test("resolves with the bytes unchanged", async () => {
  const { transport, outcome } = await startDownload();

  transport.respond(200, "text/csv; charset=utf-8", [0xef, 0xbb, 0xbf, 0x00, 0xff]);

  expect([...(await outcome).bytes]).toEqual([0xef, 0xbb, 0xbf, 0x00, 0xff]);
});

test("reports the received byte count", async () => {
  const { transport, onProgress } = await startDownload();

  transport.receive(4096);

  expect(onProgress).toHaveBeenCalledWith(4096);
});

test("sets no native timeout, which on Android limits the whole call", async () => {
  const { transport } = await startDownload();

  expect(transport.config.timeout).toBe(0);
});

test("continues for as long as data arrives", async () => {
  const { transport, outcome } = await startDownload();

  for (const byteCount of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
    transport.receive(byteCount);
  }
  transport.respond(200, "text/csv", "a,b");

  expect((await outcome).bytes).toHaveLength(3);
});

test("fails when no data arrives for the idle timeout", async () => {
  const { transport, outcome } = await startDownload();

  transport.receive(1);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_IDLE_TIMEOUT_MS);

  expect((await outcome).code).toBe("no_connection");
});

test("fails when the connection ends inside the file", async () => {
  const { transport, outcome } = await startDownload();

  transport.receive(1);
  transport.fail();

  expect((await outcome).code).toBe("no_connection");
});

test("rejects with the code of the server's refusal", async () => {
  const { transport, outcome } = await startDownload();

  transport.respond(403, "application/json", JSON.stringify({ code: "forbidden", message: "No" }));

  expect(await outcome).toMatchObject({ code: "forbidden", isRefusal: true });
});

test.each([
  [200, "text/html", "<p>Sign in to the Wi-Fi</p>"],
  [200, "application/json", "{}"],
  [206, "text/csv", "a,b"],
  [502, "application/json", "Bad gateway"],
])("does not take status %i with %s for the file", async (status, contentType, body) => {
  const { transport, outcome } = await startDownload();

  transport.respond(status, contentType, body);

  expect((await outcome).code).toBe("no_connection");
});

test("a cancelled download resolves with null and is not a network failure", async () => {
  const { outcome, abortController, onError } = await startDownload();

  abortController.abort();

  expect(await outcome).toBeNull();
  expect(onError).not.toHaveBeenCalled();
});
