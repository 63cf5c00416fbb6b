import assert from "node:assert/strict";
import { test } from "node:test";
import { createReportLimiter, MAX_VENUE_REPORT_COUNT } from "@naqra/server/lib/createReportLimiter";
import { range } from "es-toolkit";
import { createVenueWithCard, setUpSharedServer } from "../../support/server/index.js";

const server = await setUpSharedServer();

/** Starts one report for each of `venueIds`. None of them finishes before the test ends. */
function startBlockedReports(context, venueIds) {
  const limiter = createReportLimiter(() => server.pool);
  let finishReports;
  const promise = new Promise((resolve) => {
    finishReports = resolve;
  });
  const reports = venueIds.map((venueId) => limiter.readReport(venueId, () => promise));
  context.after(() => {
    finishReports();
    return Promise.all(reports);
  });
  return limiter;
}

test("45 reports of one venue do not delay another venue's report", async (context) => {
  const limiter = startBlockedReports(context, Array(45).fill("busy"));

  assert.equal(await limiter.readReport("other", () => "result"), "result");
});

test("reports of 20 venues leave connections for a charge", async (context) => {
  const { stand, card } = await createVenueWithCard(server);
  startBlockedReports(context, range(20));

  assert.equal((await stand.sendCharge(card, 1000)).status, 201);
});

test("a report beyond the venue's queue limit is refused", async (context) => {
  const limiter = startBlockedReports(context, Array(MAX_VENUE_REPORT_COUNT).fill("busy"));

  await assert.rejects(
    limiter.readReport("busy", () => "result"),
    { code: "rate_limited" },
  );
});
