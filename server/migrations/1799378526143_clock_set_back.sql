-- Up Migration

-- True for a queued movement whose device's clock was set back, so occurred_at may be too early.
ALTER TABLE movements ADD COLUMN is_clock_set_back boolean NOT NULL DEFAULT false;
