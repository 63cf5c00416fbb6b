-- Up Migration

ALTER TABLE venues ADD COLUMN bank_transfer_alias text;

ALTER TABLE staff ADD COLUMN can_refund boolean NOT NULL DEFAULT true;

ALTER TABLE movements
  -- The top-up that a correction voided before it booked this one.
  ADD COLUMN corrected_movement_id uuid,
  -- True for a top-up that made an expired balance valid again.
  ADD COLUMN is_balance_renewal boolean NOT NULL DEFAULT false,
  -- True when the staff member was disabled by the time this queued movement arrived.
  ADD COLUMN is_staff_disabled boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT movements_method_check;

ALTER TABLE movements
  ADD CONSTRAINT movements_method_check
    CHECK (method IN ('cash', 'terminal', 'bank_transfer', 'card')),
  ADD CONSTRAINT movements_correction_is_topup
    CHECK (corrected_movement_id IS NULL OR type = 'topup');

-- Alerts read these partial indexes. An ordinary charge is in none of them.
CREATE INDEX topups_by_slip ON movements (venue_id, day_id, slip_ref)
  WHERE type = 'topup' AND method <> 'cash';
CREATE INDEX refunds_by_day ON movements (venue_id, day_id) INCLUDE (card_id, method, amount_minor)
  WHERE type = 'refund';
CREATE INDEX movements_restoring_balance ON movements (venue_id, card_id)
  WHERE type = 'transfer_in' OR is_balance_renewal;
CREATE INDEX movements_with_alert ON movements (venue_id, day_id)
  WHERE type = 'refund_void' OR is_clock_set_back OR is_staff_disabled;
