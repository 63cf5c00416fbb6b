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

-- The number of top-ups with each slip, so that an alert reads only the repeated ones.
CREATE TABLE slip_counts (
  day_id uuid NOT NULL,
  slip_ref text NOT NULL,
  topup_count integer NOT NULL DEFAULT 1,
  PRIMARY KEY (day_id, slip_ref)
);

CREATE INDEX repeated_slips ON slip_counts (day_id) WHERE topup_count > 1;

INSERT INTO slip_counts (day_id, slip_ref, topup_count)
SELECT day_id, slip_ref, count(*) FROM movements
WHERE type = 'topup' AND slip_ref IS NOT NULL GROUP BY 1, 2;

CREATE FUNCTION add_to_slip_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO slip_counts (day_id, slip_ref) VALUES (NEW.day_id, NEW.slip_ref)
  ON CONFLICT (day_id, slip_ref) DO UPDATE SET topup_count = slip_counts.topup_count + 1;
  RETURN NULL;
END
$$;

CREATE TRIGGER movements_add_to_slip_counts
  AFTER INSERT ON movements
  FOR EACH ROW WHEN (NEW.type = 'topup' AND NEW.slip_ref IS NOT NULL)
  EXECUTE FUNCTION add_to_slip_counts();
