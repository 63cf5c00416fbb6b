-- Up Migration

-- Entries and counts take their sequence from that of movements, under the venue lock, so the
-- three tables share one order. That order assigns cash to shifts.

CREATE TABLE cash_counts (
  venue_id uuid NOT NULL REFERENCES venues,
  id uuid NOT NULL,
  sequence bigint NOT NULL DEFAULT nextval('movements_sequence_seq'),
  day_id uuid NOT NULL REFERENCES days,
  staff_id uuid NOT NULL REFERENCES staff,
  -- The shift's expected cash at the time of this count.
  expected_minor bigint NOT NULL,
  counted_minor bigint NOT NULL CHECK (counted_minor >= 0),
  replaces_count_id uuid,
  created_by uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, venue_id),
  FOREIGN KEY (replaces_count_id, venue_id) REFERENCES cash_counts (id, venue_id),
  UNIQUE (replaces_count_id, venue_id)
);

CREATE TABLE cash_entries (
  venue_id uuid NOT NULL REFERENCES venues,
  id uuid NOT NULL,
  sequence bigint NOT NULL DEFAULT nextval('movements_sequence_seq'),
  day_id uuid NOT NULL REFERENCES days,
  -- NULL for the office.
  staff_id uuid REFERENCES staff,
  type text NOT NULL CHECK (type IN ('cash_in', 'cash_out')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  reason text,
  -- Set when the entry belongs to the ended shift of this count.
  count_id uuid,
  created_by uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, venue_id),
  FOREIGN KEY (count_id, venue_id) REFERENCES cash_counts (id, venue_id)
);

CREATE INDEX cash_counts_by_day ON cash_counts (day_id);
CREATE INDEX cash_entries_by_day ON cash_entries (day_id);

CREATE TRIGGER cash_counts_are_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON cash_counts
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('cash counts are append-only');

CREATE TRIGGER cash_entries_are_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON cash_entries
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('cash entries are append-only');

CREATE TRIGGER cash_counts_require_open_day
  AFTER INSERT ON cash_counts FOR EACH ROW EXECUTE FUNCTION require_open_day();

CREATE TRIGGER cash_entries_require_open_day
  AFTER INSERT ON cash_entries FOR EACH ROW EXECUTE FUNCTION require_open_day();

-- The late cash in cash_expected_minor, stored at the close: { movement id: signed amount }.
-- NULL for an open day, and for a day that release 1.0 closed, which expected no late cash.
ALTER TABLE days ADD COLUMN unexplained_late_cash jsonb;

CREATE INDEX movements_with_late_cash ON movements (venue_id, sequence)
  WHERE is_received_after_close AND method = 'cash';

CREATE INDEX cash_movements_by_drawer ON movements (venue_id, day_id, reporting_staff_id, sequence)
  WHERE method = 'cash';
