-- Up Migration

CREATE FUNCTION raise_immutable_error() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is not allowed: %', TG_OP, TG_TABLE_NAME, TG_ARGV[0];
END
$$;

CREATE TRIGGER movements_are_append_only
  BEFORE DELETE OR TRUNCATE ON movements
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('movements are append-only');

CREATE TRIGGER movements_change_review_only
  BEFORE UPDATE ON movements
  FOR EACH ROW
  WHEN (OLD.review <> 'pending' OR to_jsonb(OLD) - 'review' <> to_jsonb(NEW) - 'review')
  EXECUTE FUNCTION raise_immutable_error('only a pending review can change');

CREATE TRIGGER closed_days_are_read_only
  BEFORE UPDATE OR DELETE ON days
  FOR EACH ROW WHEN (OLD.status = 'closed')
  EXECUTE FUNCTION raise_immutable_error('the day is closed');

CREATE TRIGGER venue_currency_is_fixed
  BEFORE UPDATE ON venues
  FOR EACH ROW WHEN (OLD.currency <> NEW.currency)
  EXECUTE FUNCTION raise_immutable_error('the currency is fixed at creation');

CREATE FUNCTION require_open_day() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM days WHERE id IN (OLD.day_id, NEW.day_id) AND status = 'closed') THEN
    RAISE EXCEPTION '% on % is not allowed: the day is closed', TG_OP, TG_TABLE_NAME;
  END IF;
  RETURN NULL;
END
$$;

-- Every inserted movement writes to hour_totals, so this also refuses a movement in a closed day.
CREATE TRIGGER hour_totals_require_open_day
  AFTER INSERT OR UPDATE OR DELETE ON hour_totals
  FOR EACH ROW EXECUTE FUNCTION require_open_day();

-- The trigger above already covers the writes of add_to_day_totals, with far fewer calls.
CREATE TRIGGER day_totals_require_open_day
  AFTER INSERT OR UPDATE OR DELETE ON day_totals
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION require_open_day();

CREATE TRIGGER day_commissions_require_open_day
  AFTER INSERT OR UPDATE OR DELETE ON day_commissions
  FOR EACH ROW EXECUTE FUNCTION require_open_day();

-- TRUNCATE bypasses row triggers. Truncating days cascades to these tables, so it fails too.
CREATE TRIGGER day_totals_refuse_truncate
  BEFORE TRUNCATE ON day_totals
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('closed days keep their figures');

CREATE TRIGGER hour_totals_refuse_truncate
  BEFORE TRUNCATE ON hour_totals
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('closed days keep their figures');

CREATE TRIGGER day_commissions_refuse_truncate
  BEFORE TRUNCATE ON day_commissions
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('closed days keep their figures');

CREATE FUNCTION add_to_day_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO day_totals
  SELECT
    day_id, stand_id, staff_id, reporting_staff_id, device_id,
    type, coalesce(method, 'none'), is_received_after_close,
    offline AND reason IS NOT DISTINCT FROM 'request_cancelled',
    count(*), sum(amount_minor), min(sequence), max(sequence)
  FROM inserted_movements
  GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9
  ON CONFLICT ON CONSTRAINT day_totals_pkey DO UPDATE SET
    movement_count = day_totals.movement_count + excluded.movement_count,
    amount_minor = day_totals.amount_minor + excluded.amount_minor,
    last_sequence = excluded.last_sequence;

  INSERT INTO hour_totals
  SELECT day_id, date_trunc('hour', reporting_time, 'UTC'), type, sum(amount_minor)
  FROM inserted_movements
  GROUP BY 1, 2, 3
  ON CONFLICT ON CONSTRAINT hour_totals_pkey DO UPDATE SET
    amount_minor = hour_totals.amount_minor + excluded.amount_minor;
  RETURN NULL;
END
$$;

CREATE TRIGGER movements_add_to_day_totals
  AFTER INSERT ON movements REFERENCING NEW TABLE AS inserted_movements
  FOR EACH STATEMENT EXECUTE FUNCTION add_to_day_totals();
