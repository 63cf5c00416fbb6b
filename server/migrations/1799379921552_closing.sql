-- Up Migration

-- The start hour of the dates up to each lastDate, oldest first:
-- [{ "lastDate": date, "dayStartHour": integer }]. Later dates start at day_start_hour.
ALTER TABLE venues ADD COLUMN previous_day_starts jsonb NOT NULL DEFAULT '[]';

-- True when a revoked device revoked itself, which the app allows only with an empty queue.
ALTER TABLE devices ADD COLUMN is_signed_out boolean NOT NULL DEFAULT false;

UPDATE devices SET is_signed_out = true
FROM activity_entries AS entry
WHERE entry.venue_id = devices.venue_id
  AND entry.action = 'device_signed_out'
  AND entry.details ->> 'name' = devices.label
  AND entry.created_at BETWEEN devices.revoked_at AND devices.revoked_at + interval '5 seconds';

-- Each name that a stand, a staff member or a card lost in a rename. A close copies no names: it
-- takes the next value of this sequence, and a day's names are the first ones lost after it.
-- Renames and closes hold the venue lock, so the sequence is in commit order.
CREATE TABLE former_names (
  record_id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  venue_id uuid NOT NULL REFERENCES venues,
  -- Empty for a card that had no label.
  name text NOT NULL,
  PRIMARY KEY (record_id, sequence)
);

-- The trigger's argument is the column that holds the name.
CREATE FUNCTION insert_former_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO former_names (record_id, venue_id, name)
  VALUES (OLD.id, OLD.venue_id, coalesce(to_jsonb(OLD) ->> TG_ARGV[0], ''));
  RETURN NULL;
END
$$;

CREATE TRIGGER stands_insert_former_name
  AFTER UPDATE OF name ON stands
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION insert_former_name('name');

CREATE TRIGGER staff_insert_former_name
  AFTER UPDATE OF name ON staff
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION insert_former_name('name');

CREATE TRIGGER cards_insert_former_name
  AFTER UPDATE OF label ON cards
  FOR EACH ROW WHEN (OLD.label IS DISTINCT FROM NEW.label)
  EXECUTE FUNCTION insert_former_name('label');

CREATE TRIGGER former_names_are_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON former_names
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('closed days keep their names');

-- Existing closed days receive 0, which gives them the names at the time of this migration.
ALTER TABLE days ADD COLUMN close_sequence bigint DEFAULT 0;

UPDATE days SET close_sequence = NULL WHERE status = 'open';

ALTER TABLE days
  ALTER COLUMN close_sequence DROP DEFAULT,
  DROP CONSTRAINT days_check,
  -- cash_counted_minor is NULL for a day that was closed without a count.
  ADD CONSTRAINT days_check CHECK (
    num_nonnulls(
      cash_expected_minor, card_balance_change_minor, skipped_devices, closed_at, closed_by
    ) = CASE status WHEN 'closed' THEN 5 ELSE 0 END
    AND (status = 'closed' OR cash_counted_minor IS NULL)
  );
