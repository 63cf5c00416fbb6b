-- Up Migration

-- Incremented by each change of prices, so that a write from a stale list can be refused.
ALTER TABLE stands ADD COLUMN prices_version integer NOT NULL DEFAULT 0;
