/** Every error code of the API, as [HTTP status, default message]. */
export const API_ERRORS = {
  invalid_input: [400, "The request is invalid"],
  report_too_large: [400, "The date range has more movements than a workbook holds"],
  reason_required: [400, "reason is required from a manager device"],

  invalid_token: [401, "The bearer token is missing, invalid, expired or revoked"],
  invalid_credentials: [401, "email or password is incorrect"],
  invalid_pairing_code: [401, "code is unknown, used, revoked or expired"],

  no_venue: [403, "The account is not linked to a venue"],
  venue_suspended: [403, "The venue is suspended and takes no top-up, grant or new device"],
  wrong_role: [403, "The token's role does not permit this request"],
  wrong_stand: [403, "The device is bound to another stand"],
  wrong_staff: [403, "The staff id is missing or does not belong to the device's stand"],
  wrong_device: [403, "refMovementId names a movement of another device"],
  refund_not_permitted: [403, "The staff member's canRefund is false"],
  staff_disabled: [403, "The staff member is disabled"],

  not_found: [404, "No such route, or no such record in this venue"],

  unknown_card: [409, "The UID is not registered in this venue"],
  card_replaced: [409, "The card has been replaced"],
  card_on_hold: [409, "The card is on hold"],
  card_not_activated: [409, "The terms have not been accepted for this card"],
  card_expired: [409, "The card's validUntil is before the business date"],
  card_not_spare: [409, "The card's status is not spare, or it has a movement"],
  card_returned: [409, "The card has been returned"],
  card_reissued: [409, "The card has been returned since earliestAt"],
  card_not_empty: [409, "The card has a refundable balance or deposit"],
  card_disputed: [409, "The card's holdReason is disputed"],
  deposit_not_due: [409, "depositMinor needs a card whose isDepositDue is true"],
  deposit_mismatch: [409, "depositMinor differs from the card's depositMinor"],
  duplicate_slip: [409, "The day has a top-up with this card, method, slipRef and amountMinor"],
  short_balance: [409, "amountMinor exceeds the card's balance"],
  max_balance_exceeded: [409, "The balance would exceed the venue's maxBalanceMinor"],
  balance_changed: [409, "amountMinor of a split must equal the card's balance"],
  tips_not_allowed: [409, "tipMinor needs a venue with tipsAllowed"],
  split_not_allowed: [409, "cashPart needs a night venue with splitPaymentAllowed"],
  refunds_not_allowed: [409, "The venue's refundsAllowed is false"],
  unknown_movement: [409, "refMovementId names no movement in this venue"],
  not_reversible: [409, "The operation's type cannot compensate the target's type"],
  already_compensated: [409, "The target movement is already compensated"],
  undo_expired: [409, "The 60 s undo window has passed"],
  id_conflict: [409, "id is in use with different fields or by another device"],
  request_cancelled: [409, "The device cancelled this operation id"],
  review_not_pending: [409, "The movement's review is not pending"],
  reviews_changed: [409, "movementCount or amountMinor differs from the group's pending reviews"],
  duplicate_pin: [409, "pin is in use by another staff member of the stand"],
  pairing_code_used: [409, "The pairing code has already bound a device"],
  last_manager: [409, "The last active manager cannot be disabled"],
  duplicate_stand_name: [409, "name is in use by another unarchived stand"],
  stand_archived: [409, "The stand is archived"],
  prices_changed: [409, "pricesVersion differs from the stand's current pricesVersion"],
  operations_queued: [409, "The device's last sync left queued operations"],
  already_counted: [409, "shiftIndex is not the open shift, or replacesCountId is replaced"],
  day_closed: [409, "The day is closed"],
  pending_reviews: [409, "The day has movements with a pending review"],
  devices_unsynced: [409, "A device is not synced and overrideUnsynced is false"],
  totals_changed: [409, "cashExpectedMinor differs from the day's current expected cash"],

  too_large: [413, "The request body exceeds the size limit"],
  rate_limited: [429, "The request rate exceeds the limit"],
  write_queue_full: [429, "The venue's write queue is full"],
  internal_error: [500, "Unexpected server error"],
  database_unavailable: [503, "The database is unavailable"],
};

export class ApiError extends Error {
  constructor(code, { statusCode, message, card, isStaffDisabled, cause } = {}) {
    const [defaultStatusCode, defaultMessage] = API_ERRORS[code];
    super(message ?? defaultMessage, { cause });
    this.name = "ApiError";
    this.code = code;
    this.statusCode = statusCode ?? defaultStatusCode;
    this.card = card;
    this.isStaffDisabled = isStaffDisabled;
  }
}

/** Returns `record`, or throws `not_found` when the lookup of `id` returned nothing. */
export function requireRecord(record, recordName, id) {
  if (record) return record;
  throw new ApiError("not_found", { message: `No ${recordName} with id ${id} in this venue` });
}
