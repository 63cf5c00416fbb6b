// The shapes that the ledger rules share. This file has no code. Timestamps are ISO 8601 strings,
// and dates are business dates as YYYY-MM-DD.

/**
 * @typedef {object} Card One guest's use of one card.
 * @property {string} id
 * @property {string} uid
 * @property {"spare" | "active" | "hold" | "replaced"} status
 * @property {number} balanceMinor the sum of its movements; queued operations can make it negative
 * @property {number} promoMinor the free credit in `balanceMinor`; it exceeds it on a card in debt
 * @property {number} depositMinor the deposit held for the card, outside `balanceMinor`
 * @property {boolean} isDepositDue
 * @property {"lost" | "disputed" | null} holdReason
 * @property {string | null} returnedAt
 * @property {string | null} replacesCardId the id of the card whose balance it took over
 * @property {string | null} validUntil the last date on which it can be charged
 * @property {string | null} replacedBy the id of the card that took over its balance
 * @property {number} version increases with each saved change, until the card is returned
 */

/**
 * @typedef {object} Movement Append-only: only a pending `review` changes.
 * @property {string} id
 * @property {string} type one of MOVEMENT_TYPES, which gives the direction
 * @property {number} amountMinor a positive integer
 * @property {number} promoMinor the part of `amountMinor` that is free credit
 * @property {{ validUntil: string | null } | null} previousCard what a top-up's void restores
 * @property {"cash" | "terminal" | "bank_transfer" | "card" | null} method
 * @property {string} cardId
 * @property {string} dayId
 * @property {string | null} standId the stand of its target, or of its device; a manager has none
 * @property {string | null} refMovementId the movement that it compensates
 * @property {string | null} parentMovementId the movement that it is a part of
 * @property {string | null} correctedMovementId the mistyped top-up that this top-up replaces
 * @property {boolean} isBalanceRenewal true for a top-up that made an expired balance valid again
 * @property {boolean} isStaffDisabled true when it arrived after its staff member was disabled
 * @property {boolean} isCancel true when a `cancel` operation booked it
 * @property {{ name: string, amountMinor: number, quantity: number }[] | null} items
 * @property {string | null} earliestAt the time before which it cannot have occurred, if proven
 * @property {boolean} offline true when it came from a device's queue
 * @property {boolean} isReceivedAfterClose true when it occurred before a close and arrived after it
 * @property {boolean} isClockSetBack true when it was queued while its device's clock was set back
 * @property {"none" | "pending" | "accepted" | "reversed"} review
 * @property {string | null} replacedCardId the tapped card of a reviewed movement, if it was replaced
 * @property {string | null} fingerprint null unless `id` is an operation's id
 */

/**
 * @typedef {object} Refusal The record that an operation id was not booked.
 * @property {string} id
 * @property {string} deviceId
 * @property {string | null} fingerprint null when the id was cancelled before it arrived
 * @property {string} code
 * @property {boolean} isFinal false when a queued copy of the operation overrides it
 */

/**
 * @typedef {object} LedgerCommand An operation with its sender and its time of receipt.
 * @property {object} operation a value parsed by `operationSchema`
 * @property {object} device has `id`, `role` and `standId`; if `isQueued`, also `firstBoundAt` and
 *   `lastSyncAt`
 * @property {string} fingerprint the result of `serializeOperation`, or a hash of it
 * @property {boolean} isQueued true when the operation comes from a device's offline queue
 * @property {boolean} [isDeviceClockBehind] true when the sync that carried it found the clock behind
 * @property {boolean} [isDeviceClockAhead] the result of `isDeviceTimeAhead` for that sync
 * @property {string} [signedInStaffId] the staff member who sent an online operation
 * @property {number} receivedAtMs the server's time
 */

/**
 * @typedef {object} LedgerResult
 * @property {"applied" | "duplicate" | "ignored" | "rejected"} status
 * @property {string} [code] the error code, when `status` is `ignored` or `rejected`
 * @property {Movement} [movement] the operation's own movement
 * @property {Card} [card]
 */
