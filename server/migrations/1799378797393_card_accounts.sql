-- Up Migration

ALTER TABLE cards DROP CONSTRAINT cards_uid_venue_id_key;

CREATE UNIQUE INDEX cards_by_uid ON cards (uid, venue_id) WHERE returned_at IS NULL;
CREATE INDEX returned_cards_by_uid ON cards (uid, venue_id, returned_at)
  WHERE returned_at IS NOT NULL;

ALTER TABLE movements
  -- The part of amount_minor that is free credit.
  ADD COLUMN promo_minor bigint NOT NULL DEFAULT 0,
  -- What a top-up's void restores: { "validUntil": date or null }
  ADD COLUMN previous_card jsonb,
  -- A manager has no stand.
  ALTER COLUMN stand_id DROP NOT NULL,
  DROP CONSTRAINT movements_type_check;

ALTER TABLE movements
  ADD CONSTRAINT movements_type_check CHECK (type IN (
    'topup', 'topup_void', 'refund', 'refund_void', 'charge', 'undo', 'reversal',
    'cash_part', 'cash_part_void', 'tip', 'tip_void', 'transfer_out', 'transfer_in',
    'deposit', 'deposit_void', 'deposit_return', 'deposit_return_void', 'deposit_forfeit',
    'promo_grant', 'promo_revoke', 'write_off', 'debt_write_off'
  )),
  ADD CONSTRAINT movements_compensation_has_target CHECK (
    (ref_movement_id IS NOT NULL) = (type IN (
      'undo', 'reversal', 'topup_void', 'refund_void', 'cash_part_void', 'tip_void',
      'deposit_void', 'deposit_return_void'
    ))
  ),
  ADD CONSTRAINT movements_part_has_parent CHECK (
    (parent_movement_id IS NOT NULL) = (type IN (
      'cash_part', 'cash_part_void', 'tip', 'tip_void',
      'deposit', 'deposit_void', 'deposit_return', 'deposit_return_void'
    ))
  ),
  ADD CONSTRAINT movements_has_stand CHECK (
    stand_id IS NOT NULL
    OR type IN ('promo_grant', 'promo_revoke', 'write_off', 'debt_write_off', 'deposit_forfeit')
  ),
  ADD CONSTRAINT movements_promo_within_amount CHECK (promo_minor BETWEEN 0 AND amount_minor);

-- A primary key cannot hold NULL. The constraint keeps the name that add_to_day_totals uses.
ALTER TABLE day_totals
  DROP CONSTRAINT day_totals_pkey,
  ALTER COLUMN stand_id DROP NOT NULL,
  ADD CONSTRAINT day_totals_pkey UNIQUE NULLS NOT DISTINCT (
    day_id, stand_id, staff_id, reporting_staff_id, device_id,
    type, method, is_received_after_close, is_cancel
  );
