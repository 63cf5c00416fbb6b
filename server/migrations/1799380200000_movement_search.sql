-- Up Migration

-- A charge has no slip, so it does not write this index.
CREATE INDEX movements_by_slip ON movements (venue_id, lower(slip_ref), sequence)
  WHERE slip_ref IS NOT NULL;
