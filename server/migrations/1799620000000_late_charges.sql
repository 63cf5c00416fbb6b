-- Up Migration

COMMENT ON COLUMN movements.earliest_at IS
  'The earliestAt of the movement''s operation. Null when the operation proves no time.';

-- A null earliest_at meant that occurred_at is exact. Only the page of a reused card reads it.
-- The migration's transaction holds the table lock, so no other write sees the trigger disabled.
ALTER TABLE movements DISABLE TRIGGER movements_change_review_only;

UPDATE movements SET earliest_at = occurred_at
WHERE earliest_at IS NULL AND card_id IN (
  SELECT id FROM cards
  WHERE link_start_sequence > 0 OR replaces_card_id IS NOT NULL
    OR (uid, venue_id) IN (SELECT uid, venue_id FROM cards WHERE returned_at IS NOT NULL)
);

ALTER TABLE movements ENABLE TRIGGER movements_change_review_only;

-- verify-ledger applies each of these rules only to the movements that were booked under it.
CREATE TABLE rule_starts (
  name text PRIMARY KEY,
  after_sequence bigint NOT NULL
);

INSERT INTO rule_starts SELECT 'later_promo', coalesce(max(sequence), 0) FROM movements;
