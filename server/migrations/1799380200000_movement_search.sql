-- Up Migration

-- A search by time, amount or staff member scans this index instead of the table, so a charge
-- writes no further index.
DROP INDEX movements_by_venue;
CREATE INDEX movements_by_venue
  ON movements (venue_id, sequence, occurred_at, amount_minor, staff_id, type);

CREATE INDEX movements_by_slip ON movements (venue_id, lower(slip_ref), sequence)
  WHERE slip_ref IS NOT NULL;
