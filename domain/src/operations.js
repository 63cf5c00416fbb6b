import { APPROVED } from "./cardChecks.js";
import { getBalancesAfter } from "./cardFunds.js";
import { sumBalanceChanges } from "./dayTotals.js";
import { DEVICE_COMPENSATION_TYPES, UNDO_WINDOW_MS } from "./movementTypes.js";
import { cancel } from "./operations/cancel.js";
import { charge } from "./operations/charge.js";
import { promoGrant } from "./operations/promoGrant.js";
import { promoRevoke } from "./operations/promoRevoke.js";
import { refund } from "./operations/refund.js";
import { reversal } from "./operations/reversal.js";
import { topup } from "./operations/topup.js";
import { topupVoid } from "./operations/topupVoid.js";
import { undo } from "./operations/undo.js";

/**
 * @typedef {object} OperationContext
 * @property {object} operation
 * @property {object} card the card before the operation
 * @property {object} venue
 * @property {string} businessDate the business date of the operation
 * @property {string} [occurredAt] the time that the ledger gives the operation
 * @property {number} [laterPromoMinor] the card's free credit that may have been granted after it
 * @property {object} [target] the movement that the operation compensates, with its `parts`
 */

/**
 * @typedef {object} MovementDraft A movement before it is booked. A part follows its parent.
 * @property {string} type
 * @property {number} amountMinor
 * @property {string} [id] the ledger creates an id when the operation gives none
 * @property {string} [method]
 * @property {number} [laterPromoMinor] the free credit that a charge must not spend
 * @property {object} [target] the movement that it compensates
 * @property {object} [correctedTopup] the top-up whose correction books it
 */

/**
 * @typedef {object} OperationModule The rules of one operation type. Both evaluate functions also
 *   receive `balanceChangeMinor`, the net effect of all the operation's movements on the card.
 * @property {import("zod").ZodObject} schema
 * @property {import("zod").ZodType} [normalizedTextSchema] the rules for its text once normalized
 * @property {string[]} onlineRoles the device roles that may send it online
 * @property {string[]} queuedRoles the device roles that may queue it
 * @property {(context: OperationContext) => string} evaluateOperation APPROVED or an error code
 * @property {(context: OperationContext) => string} [evaluateQueuedOperation] APPROVED or a review
 *   reason. A queued operation has already happened, so no check refuses it
 * @property {(context: OperationContext) => boolean} [needsConnection] true when a device must not
 *   queue the operation for this card
 * @property {(context: OperationContext) => MovementDraft[]} listMovements
 * @property {(operation: object) => string[]} [listPartIds] the ids that the device gave its parts
 * @property {(context: OperationContext) => object} [getCardChanges] changes other than the balance
 */

/** @type {OperationModule[]} */
export const OPERATION_MODULES = [
  charge,
  topup,
  refund,
  undo,
  reversal,
  topupVoid,
  cancel,
  promoGrant,
  promoRevoke,
];

const MODULES_BY_TYPE = new Map(
  OPERATION_MODULES.map((operationModule) => [
    operationModule.schema.shape.type.value,
    operationModule,
  ]),
);

function getOperationModule({ type }) {
  const operationModule = MODULES_BY_TYPE.get(type);
  if (!operationModule) throw new RangeError(`type must be an operation type, received ${type}`);
  return operationModule;
}

export function isOperationPermitted(operation, { role, isQueued }) {
  const { onlineRoles, queuedRoles } = getOperationModule(operation);
  return (isQueued ? queuedRoles : onlineRoles).includes(role);
}

export function canQueueOperation(operation) {
  return getOperationModule(operation).queuedRoles.length > 0;
}

/** Returns false when a required text is too short once it is normalized. */
export function isOperationTextValid(operation) {
  return getOperationModule(operation).normalizedTextSchema?.safeParse(operation).success ?? true;
}

/** Returns the movement ids that the device chose: the operation's own, then those of its parts. */
export function listOperationIds(operation) {
  return [operation.id, ...(getOperationModule(operation).listPartIds?.(operation) ?? [])];
}

/** Returns the MovementDraft of each movement that the operation books, its own first. */
export function listMovements(context) {
  return getOperationModule(context.operation).listMovements(context);
}

function addBalanceChange(context) {
  return { balanceChangeMinor: sumBalanceChanges(listMovements(context)), ...context };
}

/** The check of the server for an online operation. */
export function evaluateOperation(context) {
  return getOperationModule(context.operation).evaluateOperation(addBalanceChange(context));
}

/** The check of a device before it queues an operation. */
export function evaluateOfflineOperation(context) {
  const { needsConnection } = getOperationModule(context.operation);
  return needsConnection?.(context) ? "no_connection" : evaluateOperation(context);
}

/** Returns the reason for which a manager must review a queued operation, or null. */
export function getReviewReason(context) {
  const { evaluateQueuedOperation } = getOperationModule(context.operation);
  const outcome = evaluateQueuedOperation?.(addBalanceChange(context)) ?? APPROVED;
  return outcome === APPROVED ? null : outcome;
}

/** Returns the fields of the card, other than its balance, that the operation sets. */
export function getCardChanges(context) {
  return getOperationModule(context.operation).getCardChanges?.(context) ?? {};
}

/** Returns a copy of a device's cached card, `context.card`, as it is after the operation. */
export function applyOperationToCard(context) {
  const card = { ...context.card, ...getCardChanges(context) };
  for (const draft of listMovements(context)) Object.assign(card, getBalancesAfter(card, draft));
  return card;
}

/** Returns the `target` of a context from the target's operation, which is all that a device has. */
export function toTargetMovement(operation) {
  const [movement, ...parts] = listMovements({ operation });
  return { ...movement, createdAtDevice: operation.createdAtDevice, parts };
}

/** Returns true when an operation type exists with which a device compensates `operation`. */
export function isUndoable(operation) {
  return MODULES_BY_TYPE.has(DEVICE_COMPENSATION_TYPES[operation.type]);
}

/** Compares device times only. `target` is the compensated operation or its movement. */
export function isUndoExpired({ operation, target }) {
  const delayMs = Date.parse(operation.createdAtDevice) - Date.parse(target.createdAtDevice);
  return Math.abs(delayMs) > UNDO_WINDOW_MS;
}
