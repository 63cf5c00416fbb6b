import { ALERT_CHECKS } from "./checks/alerts.js";
import { BANK_CHECKS } from "./checks/bank.js";
import { CARD_CHECKS } from "./checks/cards.js";
import { CASH_CHECKS } from "./checks/cash.js";
import { MOVEMENT_CHECKS } from "./checks/movements.js";
import { PRIVACY_CHECKS } from "./checks/privacy.js";
import { STAND_ACCOUNT_CHECKS } from "./checks/standAccounts.js";
import { VOID_CHECKS } from "./checks/voids.js";
import { buildCardModel } from "./model/buildCardModel.js";
import { isSuccess } from "./screenRecord.js";

const CHECKS = [
  ...MOVEMENT_CHECKS,
  ...CARD_CHECKS,
  ...PRIVACY_CHECKS,
  ...CASH_CHECKS,
  ...BANK_CHECKS,
  ...ALERT_CHECKS,
  ...VOID_CHECKS,
  ...STAND_ACCOUNT_CHECKS,
];

/** Returns the operations that were displayed as successful, and not as undone or reversed. */
function listEffectiveOperations({ submissions, reversedIds }) {
  const successes = submissions.filter(isSuccess);
  const compensatedIds = new Set([...reversedIds, ...successes.map(({ target }) => target?.id)]);
  return successes
    .filter(({ operation, target }) => !target && !compensatedIds.has(operation.id))
    .map(({ operation, device, paidMinor = operation.amountMinor }) => ({
      ...operation,
      amountMinor: paidMinor,
      standId: device.binding.standId,
    }));
}

/**
 * Throws when `ledger`, read after every device has synced, disagrees with what the screens showed.
 * Returns the first argument of the checks.
 */
export function checkInvariants(simulation, ledger) {
  const { screenRecord, physicalCash, scenario, settings, devices } = simulation;
  const { reversedIds, correctedIds, closedDays, cardEvents, lookups, standEntries } = screenRecord;
  const submissions = screenRecord.listSubmissions();
  const screens = {
    scenario,
    settings,
    physicalCash,
    submissions,
    reversedIds,
    correctedIds,
    closedDays,
    cardEvents,
    lookups,
    standEntries,
    refundThefts: screenRecord.refundThefts,
    correctionThefts: screenRecord.correctionThefts,
    cashierIds: devices
      .filter(({ binding }) => binding.role === "entrance")
      .map(({ binding }) => binding.staffId),
    effectiveOperations: listEffectiveOperations({ submissions, reversedIds }),
    cardModel: buildCardModel(
      { settings, submissions, cardEvents, correctedIds },
      ledger.movements,
    ),
  };
  for (const runCheck of CHECKS) runCheck(screens, ledger);
  return screens;
}
