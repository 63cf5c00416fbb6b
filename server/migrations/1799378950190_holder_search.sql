-- Up Migration

ALTER TABLE card_search_keys
  -- Normalized by the server, like label.
  ADD COLUMN holder_name text COLLATE "C",
  -- The number that ends the label, without leading zeros: 11 for A-0011.
  ADD COLUMN label_number text COLLATE "C"
    GENERATED ALWAYS AS (substring(label FROM '0*([0-9]+)$')) STORED;

CREATE INDEX card_search_keys_by_label_number ON card_search_keys (label_number);
CREATE INDEX card_search_keys_by_holder_word ON card_search_keys
  USING gin (string_to_array(holder_name, ' '));

DROP INDEX card_search_keys_by_venue;
CREATE INDEX card_search_keys_by_venue ON card_search_keys (venue_id, sequence)
  INCLUDE (card_id, uid, label, holder_name);
