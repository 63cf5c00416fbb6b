import assert from "node:assert/strict";
import { test } from "node:test";
import { createApiClient, setUpTestServer } from "../../support/server/index.js";

const PRIVACY_POLICY_URL = "https://provider.test/privacy";
const client = createApiClient(
  await setUpTestServer({ PRIVACY_CONTACT: "Cards <help@provider.test>" }),
);
const redirectingClient = createApiClient(await setUpTestServer({ PRIVACY_POLICY_URL }));

test("the policy is in Arabic by default", async () => {
  assert.match((await client.get("/privacy")).body, /dir="rtl".*سياسة الخصوصية/s);
});

test("the policy is in English for lang=en", async () => {
  assert.match((await client.get("/privacy?lang=en")).body, /dir="ltr".*Naqra privacy policy/s);
});

test("the policy shows PRIVACY_CONTACT as text", async () => {
  assert.match((await client.get("/privacy")).body, /Cards &lt;help@provider\.test&gt;/);
});

test("PRIVACY_POLICY_URL replaces the policy with a redirect", async () => {
  const { status, headers } = await redirectingClient.get("/privacy?lang=en");

  assert.deepEqual([status, headers.location], [302, PRIVACY_POLICY_URL]);
});
