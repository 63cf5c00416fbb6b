-- Up Migration

CREATE TABLE write_offs (
  venue_id uuid NOT NULL REFERENCES venues,
  id uuid NOT NULL,
  before date NOT NULL,
  -- The cards written off so far, and their totals.
  card_count integer NOT NULL DEFAULT 0,
  balance_minor bigint NOT NULL DEFAULT 0,
  deposit_minor bigint NOT NULL DEFAULT 0,
  -- The cards that changed between the confirmation and their chunk.
  skipped_card_count integer NOT NULL DEFAULT 0,
  remaining_card_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (id, venue_id)
);

-- The confirmed cards that a write-off has yet to process, with their confirmed amounts.
CREATE TABLE write_off_cards (
  venue_id uuid NOT NULL,
  write_off_id uuid NOT NULL,
  -- From 1 to the write-off's remaining_card_count.
  position integer NOT NULL,
  card_id uuid NOT NULL,
  balance_minor bigint NOT NULL,
  deposit_minor bigint NOT NULL,
  PRIMARY KEY (write_off_id, venue_id, position)
);
