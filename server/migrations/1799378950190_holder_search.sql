-- Up Migration

ALTER TABLE card_search_keys
  -- Normalized by the server, like label.
  ADD COLUMN holder_name text COLLATE "C",
  -- The number that ends the label, without leading zeros: 11 for A-0011.
  ADD COLUMN label_number text COLLATE "C"
    GENERATED ALWAYS AS (substring(label FROM '0*([0-9]+)$')) STORED;

CREATE INDEX card_search_keys_by_label_number ON card_search_keys (label_number);
CREATE INDEX card_search_keys_with_holder ON card_search_keys (venue_id, sequence)
  INCLUDE (card_id, holder_name) WHERE holder_name IS NOT NULL;
