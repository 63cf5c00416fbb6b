import axios from "axios";
import { createApiClient, READ_CONFIG } from "../../../mobile/src/lib/createApiClient.js";
import { getErrorCode } from "../../../mobile/src/lib/errors.js";

/** Without `status`, no response arrives. */
function createClient({ status, code } = {}) {
  async function adapter(config) {
    if (!status) throw new axios.AxiosError("Network Error", "ERR_NETWORK", config);
    return { config, status, data: { code, message: code } };
  }
  return createApiClient({
    createHttpClient: (config) => axios.create({ ...config, adapter }),
    getToken: () => null,
    getStaffId: () => null,
    onError: () => {},
  });
}

test.each(["post", "put", "patch", "delete"])(
  "a %s without a response has an unknown result",
  async (method) => {
    expect(await createClient()[method]("/venue").catch(getErrorCode)).toBe("result_unknown");
  },
);

test.each([
  { status: 500, code: "internal_error", expectedCode: "result_unknown" },
  { status: 503, code: "database_unavailable", expectedCode: "result_unknown" },
  { status: 429, code: "write_queue_full", expectedCode: "write_queue_full" },
  { status: 409, code: "duplicate_pin", expectedCode: "duplicate_pin" },
])(
  "a write with status $status fails with $expectedCode",
  async ({ expectedCode, ...response }) => {
    expect(await createClient(response).post("/staff").catch(getErrorCode)).toBe(expectedCode);
  },
);

test("a get without a response fails with no_connection", async () => {
  expect(await createClient().get("/venue").catch(getErrorCode)).toBe("no_connection");
});

test("a post with READ_CONFIG and without a response fails with no_connection", async () => {
  const request = createClient().post("/auth/login", {}, READ_CONFIG);

  expect(await request.catch(getErrorCode)).toBe("no_connection");
});
