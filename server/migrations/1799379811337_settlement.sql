-- Up Migration

ALTER TABLE venues ADD COLUMN default_commission_basis_points integer NOT NULL DEFAULT 0
  CHECK (default_commission_basis_points BETWEEN 0 AND 10000);

ALTER TABLE stands ADD COLUMN archived boolean NOT NULL DEFAULT false;

-- What a stand earned on a day, stored at the close. A stand without movements has no row.
CREATE TABLE stand_settlements (
  day_id uuid NOT NULL REFERENCES days,
  stand_id uuid NOT NULL REFERENCES stands,
  venue_id uuid NOT NULL,
  date date NOT NULL,
  charge_count integer NOT NULL,
  charged_minor bigint NOT NULL,
  cash_part_minor bigint NOT NULL,
  tip_minor bigint NOT NULL,
  commission_minor bigint NOT NULL,
  payable_minor bigint NOT NULL,
  PRIMARY KEY (day_id, stand_id)
);

CREATE INDEX stand_settlements_by_stand ON stand_settlements (venue_id, stand_id, date);

-- Release 1.0 applied a day's rate to all of its sales, and the days it closed keep that result.
INSERT INTO stand_settlements (
  day_id, stand_id, venue_id, date, charge_count, charged_minor, cash_part_minor, tip_minor,
  commission_minor, payable_minor
)
SELECT
  day_id, stand_id, venue_id, date, charge_count, charged_minor, cash_part_minor, 0,
  commission_minor, charged_minor - commission_minor
FROM (
  SELECT
    day_id, stand_id,
    sum(charge_sign * movement_count) AS charge_count,
    sum(charge_sign * amount_minor) AS charged_minor,
    sum(cash_part_sign * amount_minor) AS cash_part_minor
  FROM day_totals JOIN (
    VALUES
      ('charge', 1, 0), ('undo', -1, 0), ('reversal', -1, 0),
      ('cash_part', 0, 1), ('cash_part_void', 0, -1)
  ) AS signs (type, charge_sign, cash_part_sign) USING (type)
  GROUP BY day_id, stand_id
) AS sales
JOIN day_commissions USING (day_id, stand_id)
JOIN days ON days.id = day_id
CROSS JOIN round(charged_minor * commission_basis_points / 10000) AS commission_minor;

-- The quantities of the items of charges, less those of compensated charges.
CREATE TABLE item_totals (
  stand_id uuid NOT NULL,
  day_id uuid NOT NULL,
  name text COLLATE "C" NOT NULL,
  -- The unit price.
  amount_minor bigint NOT NULL,
  quantity bigint NOT NULL,
  PRIMARY KEY (stand_id, day_id, name, amount_minor)
) WITH (fillfactor = 70);

CREATE FUNCTION add_to_item_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO item_totals (stand_id, day_id, name, amount_minor, quantity)
  SELECT stand_id, day_id, item.name, item."amountMinor", sum(sign * item.quantity)
  FROM (
    SELECT stand_id, day_id, 1 AS sign, items FROM inserted_movements WHERE type = 'charge'
    UNION ALL
    SELECT stand_id, day_id, -1, (
      SELECT items FROM movements
      WHERE (id, venue_id) = (compensation.ref_movement_id, compensation.venue_id)
    )
    FROM inserted_movements AS compensation WHERE type IN ('undo', 'reversal')
  ) AS sale,
    jsonb_to_recordset(sale.items) AS item (name text, "amountMinor" bigint, quantity integer)
  GROUP BY 1, 2, 3, 4
  ON CONFLICT ON CONSTRAINT item_totals_pkey DO UPDATE SET
    quantity = item_totals.quantity + excluded.quantity;
  RETURN NULL;
END
$$;

CREATE TRIGGER movements_update_item_totals
  AFTER INSERT ON movements REFERENCING NEW TABLE AS inserted_movements
  FOR EACH STATEMENT EXECUTE FUNCTION add_to_item_totals();

CREATE TRIGGER stand_settlements_require_open_day
  AFTER INSERT OR UPDATE OR DELETE ON stand_settlements
  FOR EACH ROW EXECUTE FUNCTION require_open_day();

CREATE TRIGGER item_totals_require_open_day
  AFTER INSERT OR UPDATE OR DELETE ON item_totals
  FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION require_open_day();

CREATE TRIGGER stand_settlements_refuse_truncate
  BEFORE TRUNCATE ON stand_settlements
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('closed days keep their figures');

CREATE TRIGGER item_totals_refuse_truncate
  BEFORE TRUNCATE ON item_totals
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('closed days keep their figures');

CREATE TABLE stand_entries (
  venue_id uuid NOT NULL,
  id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  stand_id uuid NOT NULL,
  -- The business date of created_at.
  date date NOT NULL,
  type text NOT NULL CHECK (type IN ('payout', 'fee', 'credit')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  method text CHECK (method IN ('cash', 'bank_transfer')),
  reference text,
  reason text,
  -- The office's cash_out of a payout from the day's cash.
  cash_entry_id uuid,
  created_by uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, venue_id),
  FOREIGN KEY (venue_id, stand_id) REFERENCES stands (venue_id, id),
  FOREIGN KEY (cash_entry_id, venue_id) REFERENCES cash_entries (id, venue_id),
  CHECK ((type = 'payout') = (method IS NOT NULL)),
  CHECK ((type = 'payout') = (reason IS NULL))
);

CREATE INDEX stand_entries_by_stand ON stand_entries (venue_id, stand_id, date);

CREATE TABLE stand_entry_voids (
  venue_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  reason text NOT NULL,
  -- The office's cash_in that returns a payout to the day's cash.
  cash_entry_id uuid,
  created_by uuid NOT NULL REFERENCES staff,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (entry_id, venue_id),
  FOREIGN KEY (entry_id, venue_id) REFERENCES stand_entries (id, venue_id),
  FOREIGN KEY (cash_entry_id, venue_id) REFERENCES cash_entries (id, venue_id)
);

CREATE TRIGGER stand_entries_are_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON stand_entries
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('stand entries are append-only');

CREATE TRIGGER stand_entry_voids_are_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON stand_entry_voids
  FOR EACH STATEMENT EXECUTE FUNCTION raise_immutable_error('stand entries are append-only');
