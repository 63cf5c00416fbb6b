-- Up Migration

ALTER TABLE movements
  -- The movement that a part belongs to. ref_movement_id is the target of a compensation only.
  ADD COLUMN parent_movement_id uuid,
  -- True for a compensation that a cancel operation booked.
  ADD COLUMN is_cancel boolean NOT NULL DEFAULT false,
  -- The lines of a sale: [{ "name": text, "amountMinor": integer, "quantity": integer }]
  ADD COLUMN items jsonb,
  DROP CONSTRAINT movements_check;

-- The migration's transaction holds the table lock, so no other write sees the trigger disabled.
ALTER TABLE movements DISABLE TRIGGER movements_change_review_only;

UPDATE movements SET is_cancel = true WHERE offline AND reason = 'request_cancelled';

UPDATE movements SET parent_movement_id = ref_movement_id, ref_movement_id = NULL
WHERE type = 'cash_part';

-- The compensation of a part belongs to the compensation of the part's parent.
UPDATE movements AS part_void SET parent_movement_id = compensation.id
FROM movements AS part
JOIN movements AS compensation
  ON (compensation.ref_movement_id, compensation.venue_id) = (part.parent_movement_id, part.venue_id)
WHERE part_void.type = 'cash_part_void'
  AND (part_void.ref_movement_id, part_void.venue_id) = (part.id, part.venue_id);

ALTER TABLE movements ENABLE TRIGGER movements_change_review_only;

ALTER TABLE movements
  ADD FOREIGN KEY (parent_movement_id, venue_id) REFERENCES movements (id, venue_id);

DROP INDEX movements_compensated_once;

CREATE UNIQUE INDEX movements_compensated_once ON movements (ref_movement_id, venue_id)
  WHERE ref_movement_id IS NOT NULL;

CREATE UNIQUE INDEX movements_one_part_per_type ON movements (parent_movement_id, venue_id, type)
  WHERE parent_movement_id IS NOT NULL;

CREATE FUNCTION require_open_movement_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM days WHERE id IN (SELECT day_id FROM inserted_movements) AND status = 'closed'
  ) THEN
    RAISE EXCEPTION 'INSERT on movements is not allowed: the day is closed';
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER movements_require_open_day
  AFTER INSERT ON movements REFERENCING NEW TABLE AS inserted_movements
  FOR EACH STATEMENT EXECUTE FUNCTION require_open_movement_days();

-- The trigger above covers the writes of add_to_day_totals.
DROP TRIGGER hour_totals_require_open_day ON hour_totals;

CREATE TRIGGER hour_totals_require_open_day
  AFTER INSERT OR UPDATE OR DELETE ON hour_totals
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION require_open_day();

ALTER TABLE day_totals DROP COLUMN first_sequence, DROP COLUMN last_sequence;

CREATE OR REPLACE FUNCTION add_to_day_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO day_totals (
    day_id, stand_id, staff_id, reporting_staff_id, device_id,
    type, method, is_received_after_close, is_cancel, movement_count, amount_minor
  )
  SELECT
    day_id, stand_id, staff_id, reporting_staff_id, device_id,
    type, coalesce(method, 'none'), is_received_after_close, is_cancel, count(*), sum(amount_minor)
  FROM inserted_movements
  GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9
  ON CONFLICT ON CONSTRAINT day_totals_pkey DO UPDATE SET
    movement_count = day_totals.movement_count + excluded.movement_count,
    amount_minor = day_totals.amount_minor + excluded.amount_minor;

  INSERT INTO hour_totals (day_id, reporting_hour, type, amount_minor)
  SELECT day_id, date_trunc('hour', reporting_time, 'UTC'), type, sum(amount_minor)
  FROM inserted_movements
  GROUP BY 1, 2, 3
  ON CONFLICT ON CONSTRAINT hour_totals_pkey DO UPDATE SET
    amount_minor = hour_totals.amount_minor + excluded.amount_minor;
  RETURN NULL;
END
$$;
