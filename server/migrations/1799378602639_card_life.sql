-- Up Migration

ALTER TABLE venues
  ADD COLUMN offline_allowance_minor bigint NOT NULL DEFAULT 0 CHECK (offline_allowance_minor >= 0),
  ADD COLUMN card_deposit_minor bigint NOT NULL DEFAULT 0 CHECK (card_deposit_minor >= 0),
  ADD COLUMN contact_phone text;

ALTER TABLE cards
  -- The non-refundable part of balance_minor. It exceeds the balance of a card in debt.
  ADD COLUMN promo_minor bigint NOT NULL DEFAULT 0 CHECK (promo_minor >= 0),
  ADD COLUMN deposit_minor bigint NOT NULL DEFAULT 0 CHECK (deposit_minor >= 0),
  ADD COLUMN is_deposit_due boolean NOT NULL DEFAULT true,
  ADD COLUMN holder_name text,
  ADD COLUMN hold_reason text CHECK (hold_reason IN ('lost', 'disputed')),
  -- A row is one guest's use of one card, which ends at this time.
  ADD COLUMN returned_at timestamptz,
  -- The inverse of replaced_by.
  ADD COLUMN replaces_card_id uuid REFERENCES cards,
  -- The balance page shows only the movements with a higher sequence.
  ADD COLUMN link_start_sequence bigint NOT NULL DEFAULT 0;

UPDATE cards SET hold_reason = 'lost' WHERE status = 'hold';

UPDATE cards SET replaces_card_id = old_card.id, is_deposit_due = false
FROM cards AS old_card WHERE old_card.replaced_by = cards.id;

UPDATE cards SET is_deposit_due = false
WHERE id IN (
  SELECT card_id FROM movements AS topup
  WHERE type = 'topup' AND NOT EXISTS (
    SELECT FROM movements WHERE (ref_movement_id, venue_id) = (topup.id, topup.venue_id)
  )
);

-- Devices receive again each card for which the defaults of fromCacheRow are wrong.
UPDATE cards SET version = nextval('card_versions')
WHERE terms_answer = 'declined' OR is_deposit_due <> (valid_until IS NULL);
