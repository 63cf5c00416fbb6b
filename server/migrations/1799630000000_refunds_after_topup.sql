-- Up Migration

-- True when the staff member of `refund` topped up its card at most REENTRY_WINDOW_MS before it.
CREATE FUNCTION follows_own_topup(refund movements) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (
    SELECT FROM movements
    WHERE card_id = refund.card_id AND sequence < refund.sequence
      AND type = 'topup' AND staff_id = refund.staff_id
      AND occurred_at >= refund.occurred_at - interval '5 minutes'
  )
$$;

-- The cards with such a refund in each day, so that an alert reads the history of no other.
CREATE TABLE refunds_after_topup (
  day_id uuid NOT NULL,
  card_id uuid NOT NULL,
  PRIMARY KEY (day_id, card_id)
);

INSERT INTO refunds_after_topup (day_id, card_id)
SELECT DISTINCT day_id, card_id FROM movements
WHERE type = 'refund' AND follows_own_topup(movements);

CREATE FUNCTION add_to_refunds_after_topup() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF follows_own_topup(NEW) THEN
    INSERT INTO refunds_after_topup (day_id, card_id) VALUES (NEW.day_id, NEW.card_id)
    ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER movements_add_to_refunds_after_topup
  AFTER INSERT ON movements
  FOR EACH ROW WHEN (NEW.type = 'refund')
  EXECUTE FUNCTION add_to_refunds_after_topup();
