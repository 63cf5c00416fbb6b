-- Up Migration

-- The replaced card that a reviewed operation named. card_id is the card that holds its balance.
ALTER TABLE movements ADD COLUMN replaced_card_id uuid;

CREATE INDEX activity_entries_by_card ON activity_entries ((details ->> 'cardId'));

-- A device's newest failure counts the later ones that exceeded the device's limit.
ALTER TABLE sync_failures
  ADD COLUMN omitted_count integer NOT NULL DEFAULT 0,
  -- The operation hashes of the latest of them, so that a repeated sync is counted once.
  ADD COLUMN omitted_hashes text[] NOT NULL DEFAULT '{}';
