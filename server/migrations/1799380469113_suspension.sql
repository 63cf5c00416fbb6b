-- Up Migration

-- A suspended venue takes no online top-up, grant or new device.
ALTER TABLE venues ADD COLUMN is_suspended boolean NOT NULL DEFAULT false;
