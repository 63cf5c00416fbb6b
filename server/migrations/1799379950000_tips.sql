-- Up Migration

ALTER TABLE venues ADD COLUMN tips_allowed boolean NOT NULL DEFAULT false;
