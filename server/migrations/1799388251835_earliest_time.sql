-- Up Migration

-- The earliest time at which the movement can have occurred. Null when that is occurred_at.
ALTER TABLE movements ADD COLUMN earliest_at timestamptz;
