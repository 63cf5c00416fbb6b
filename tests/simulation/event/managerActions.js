import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { requireSuccess } from "../../support/server/apiClient.js";
import {
  buildPayout,
  getStatement,
  recordStandEntry,
} from "../../support/server/settlementActions.js";
import { syncDevices } from "./environmentActions.js";
import { REPORT_RANGE } from "./parameters.js";

const FREE_CREDIT_MINOR = 5000;

export async function grantFreeCredit({ venue, caseNames }, guest) {
  const response = await requireSuccess(venue.manager.sendGrant(guest.card, FREE_CREDIT_MINOR));
  guest.account.recordFreeCredit(FREE_CREDIT_MINOR);
  guest.assertShownBalance(response);
  caseNames.push("free credit");
}

export async function correctTopup({ venue, caseNames }, guest) {
  const { operation, paidMinor } = guest.mistypedTopup;
  const response = await requireSuccess(
    venue.manager.sendCompensation("topup_void", operation, { correctedAmountMinor: paidMinor }),
  );
  guest.mistypedTopup = null;
  guest.account.recordTopup(paidMinor - operation.amountMinor);
  guest.assertShownBalance(response);
  caseNames.push("top-up corrected");
}

/** Pays what the vendor's statement shows: in cash if they prefer it and the office has enough. */
export async function payStand({ venue, model, caseNames }, { device, vendor, prefersCash }) {
  const { binding } = device;
  const { owedMinor } = await getStatement(binding, binding, REPORT_RANGE);
  if (owedMinor <= 0) return;
  const cashDay = model.getCashDay();
  const isFromDayCash = prefersCash && cashDay.office.cashMinor >= owedMinor;
  const method = isFromDayCash ? "cash" : "bank_transfer";
  const payout = buildPayout(owedMinor, owedMinor, { method, isFromDayCash });
  await recordStandEntry(venue.manager, binding, payout);
  if (isFromDayCash) cashDay.payFromOffice(owedMinor);
  vendor.recordPayout(payout);
  caseNames.push(isFromDayCash ? "payout from the day's cash" : "payout by bank transfer");
}

async function acceptReviews({ venue: { manager }, caseNames }) {
  const { reviewGroups } = await requireSuccess(manager.get("/review-groups"));
  for (const group of reviewGroups) {
    const { acceptedCount } = await requireSuccess(manager.post("/review-groups/accept", group));
    caseNames.push(...Array(acceptedCount).fill(`review accepted: ${group.reviewReason}`));
  }
}

/** Counts the office's cash, overrides only the disconnected devices, and keeps the alerts. */
export async function closeDay(market) {
  const { venue, model, clock, devices } = market;
  const syncedSince = clock.getTimestamp();
  await syncDevices(market);
  await acceptReviews(market);
  assert.deepEqual(await venue.listSyncFailures(), []);

  const { days } = await requireSuccess(venue.manager.get("/days"));
  const { day, alerts } = await venue.getDay(days[0].id);
  const disconnectedDevices = devices.filter(({ linkState }) => linkState !== "connected");
  await requireSuccess(
    venue.manager.post(`/days/${day.id}/close`, {
      cashExpectedMinor: day.cashExpectedMinor,
      cashCountedMinor: model.getCashDay().office.cashMinor,
      syncedSince,
      overrideUnsynced: disconnectedDevices.length > 0,
      overriddenDeviceIds: disconnectedDevices.map(({ binding }) => binding.id),
    }),
  );
  market.alerts.push(...alerts);
}

/** Every card must have expired before the current day. */
export async function writeOffCards({ venue, model }) {
  const before = model.getCashDay().date;
  await requireSuccess(venue.manager.post("/write-offs", { id: randomUUID(), before }));
  for (const account of model.guests) account.expireCard();
}
