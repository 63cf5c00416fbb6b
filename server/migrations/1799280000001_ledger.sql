-- Up Migration

-- Until autovacuum has analyzed a venue's rows, the planner estimates that the venue has one row,
-- and would answer any lookup by reading all of them through an index that starts with venue_id.
-- So a key of a large table ends with venue_id, and an index that lists a whole venue or stand is
-- partial on a condition that is always true: only a query that states the condition can use it.

-- Read under the venue lock, so a venue's version order is its commit order.
CREATE SEQUENCE card_versions;

CREATE TABLE cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid NOT NULL REFERENCES venues,
  uid text COLLATE "C" NOT NULL CHECK (length(uid) IN (8, 14, 16, 20)),
  uid_hash text NOT NULL,
  label text,
  status text NOT NULL DEFAULT 'spare' CHECK (status IN ('spare', 'active', 'hold', 'replaced')),
  balance_minor bigint NOT NULL DEFAULT 0,
  valid_until date,
  terms_answer text NOT NULL DEFAULT 'none'
    CHECK (terms_answer IN ('none', 'accepted', 'declined')),
  terms_lang text CHECK (terms_lang IN ('ar', 'en')),
  terms_at timestamptz,
  replaced_by uuid REFERENCES cards,
  version bigint NOT NULL DEFAULT nextval('card_versions'),
  UNIQUE (uid, venue_id),
  CHECK ((status = 'replaced') = (replaced_by IS NOT NULL)),
  CHECK ((status = 'spare') = (terms_answer <> 'accepted'))
);

CREATE INDEX cards_by_version ON cards (venue_id, version) WHERE version > 0;
CREATE INDEX cards_by_expiry ON cards (venue_id, valid_until) WHERE balance_minor > 0;
CREATE INDEX cards_with_negative_balance ON cards (venue_id) WHERE balance_minor < 0;

-- A substring search reads every card of a venue. Each movement rewrites its row in cards, while
-- these narrow rows stay in registration order.
CREATE TABLE card_search_keys (
  card_id uuid PRIMARY KEY REFERENCES cards ON DELETE CASCADE,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  venue_id uuid NOT NULL,
  uid text COLLATE "C" NOT NULL,
  -- The server normalizes the label, because SQL's text functions vary with encoding and locale.
  label text COLLATE "C"
);

CREATE INDEX card_search_keys_by_venue ON card_search_keys (venue_id, sequence)
  INCLUDE (card_id, uid, label) WHERE sequence > 0;
CREATE INDEX card_search_keys_by_label ON card_search_keys (label);
CREATE INDEX card_search_keys_by_uid_tail ON card_search_keys (reverse(uid));

CREATE TABLE balance_links (
  token text PRIMARY KEY,
  card_id uuid NOT NULL UNIQUE REFERENCES cards
);

CREATE TABLE days (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  venue_id uuid NOT NULL REFERENCES venues,
  date date NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  -- The remaining columns are set when the day closes.
  cash_expected_minor bigint,
  cash_counted_minor bigint,
  card_balance_change_minor bigint,
  -- The unsynced devices that an override skipped.
  skipped_devices jsonb,
  closed_at timestamptz,
  closed_by uuid REFERENCES staff,
  CHECK (
    num_nonnulls(
      cash_expected_minor, cash_counted_minor, card_balance_change_minor,
      skipped_devices, closed_at, closed_by
    ) = CASE status WHEN 'closed' THEN 6 ELSE 0 END
  )
);

CREATE INDEX days_by_date ON days (venue_id, date);
CREATE UNIQUE INDEX days_one_open_per_date ON days (venue_id, date) WHERE status = 'open';

CREATE TABLE movements (
  venue_id uuid NOT NULL,
  id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  day_id uuid NOT NULL,
  card_id uuid NOT NULL REFERENCES cards,
  stand_id uuid NOT NULL,
  staff_id uuid NOT NULL,
  device_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN (
    'topup', 'charge', 'undo', 'reversal', 'cash_part', 'transfer_out', 'transfer_in',
    'refund', 'topup_void', 'cash_part_void', 'refund_void'
  )),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  method text CHECK (method IN ('cash', 'terminal', 'card')),
  slip_ref text,
  note text,
  reason text,
  ref_movement_id uuid,
  created_at_device timestamptz NOT NULL,
  -- The server's time for an online request; the clamped device time for a queued one.
  occurred_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  offline boolean NOT NULL,
  is_received_after_close boolean NOT NULL,
  review text NOT NULL CHECK (review IN ('none', 'pending', 'accepted', 'reversed')),
  review_reason text,
  -- Totals count a compensating movement under its target's staff member and time.
  reporting_staff_id uuid NOT NULL,
  reporting_time timestamptz NOT NULL,
  -- A hash of the submitted operation; NULL for a movement that the server derived.
  fingerprint text,
  PRIMARY KEY (id, venue_id),
  FOREIGN KEY (ref_movement_id, venue_id) REFERENCES movements (id, venue_id),
  CHECK (
    (ref_movement_id IS NULL)
    = (type IN ('topup', 'charge', 'refund', 'transfer_out', 'transfer_in'))
  )
);

-- A movement has at most one compensation, and a charge at most one cash part.
CREATE UNIQUE INDEX movements_compensated_once
  ON movements (ref_movement_id, venue_id, (type = 'cash_part'))
  WHERE ref_movement_id IS NOT NULL;

CREATE INDEX movements_by_venue ON movements (venue_id, sequence) WHERE sequence > 0;
CREATE INDEX movements_by_day ON movements (day_id, sequence);
CREATE INDEX movements_by_stand ON movements (stand_id, sequence) WHERE sequence > 0;
CREATE INDEX movements_by_stand_and_type ON movements (stand_id, type, sequence)
  WHERE type <> 'charge';
CREATE INDEX movements_by_card ON movements (card_id, sequence);
CREATE INDEX movements_by_type ON movements (venue_id, type, sequence) WHERE type <> 'charge';
CREATE INDEX movements_by_review ON movements (venue_id, review, sequence) WHERE review <> 'none';

-- The movements table grouped by the columns of the primary key; a trigger maintains it.
-- Every movement has a row here, so these foreign keys also cover the movements table.
CREATE TABLE day_totals (
  day_id uuid NOT NULL REFERENCES days,
  stand_id uuid NOT NULL REFERENCES stands,
  staff_id uuid NOT NULL REFERENCES staff,
  reporting_staff_id uuid NOT NULL REFERENCES staff,
  device_id uuid NOT NULL REFERENCES devices,
  type text NOT NULL,
  method text NOT NULL,
  is_received_after_close boolean NOT NULL,
  is_cancel boolean NOT NULL,
  movement_count integer NOT NULL,
  amount_minor bigint NOT NULL,
  first_sequence bigint NOT NULL,
  last_sequence bigint NOT NULL,
  PRIMARY KEY (
    day_id, stand_id, staff_id, reporting_staff_id, device_id,
    type, method, is_received_after_close, is_cancel
  )
) WITH (fillfactor = 70);

-- The same trigger maintains this table. The hour is not a column of day_totals, because it would
-- multiply the rows that every dashboard and settlement reads.
CREATE TABLE hour_totals (
  day_id uuid NOT NULL REFERENCES days,
  reporting_hour timestamptz NOT NULL,
  type text NOT NULL,
  amount_minor bigint NOT NULL,
  PRIMARY KEY (day_id, reporting_hour, type)
) WITH (fillfactor = 70);

-- Each stand's commission at the moment a day closed.
CREATE TABLE day_commissions (
  day_id uuid NOT NULL REFERENCES days,
  stand_id uuid NOT NULL REFERENCES stands,
  commission_basis_points integer NOT NULL,
  PRIMARY KEY (day_id, stand_id)
);

-- Operation ids that were refused, or cancelled before they arrived.
CREATE TABLE refusals (
  venue_id uuid NOT NULL REFERENCES venues,
  id uuid NOT NULL,
  device_id uuid NOT NULL REFERENCES devices,
  fingerprint text,
  code text NOT NULL,
  is_final boolean NOT NULL,
  PRIMARY KEY (id, venue_id)
);

CREATE TABLE sync_failures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  venue_id uuid NOT NULL REFERENCES venues,
  device_id uuid NOT NULL REFERENCES devices,
  status text NOT NULL CHECK (status IN ('rejected', 'ignored')),
  code text NOT NULL,
  -- json, not jsonb: a malformed operation may hold escapes that jsonb refuses.
  operation json NOT NULL,
  operation_hash text NOT NULL,
  received_at timestamptz NOT NULL,
  dismissed_at timestamptz,
  UNIQUE (device_id, operation_hash)
);

CREATE INDEX sync_failures_by_venue ON sync_failures (venue_id, sequence)
  WHERE dismissed_at IS NULL;
