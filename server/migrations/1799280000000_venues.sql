-- Up Migration

CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('market', 'night')),
  currency text NOT NULL CHECK (currency IN ('JOD', 'ILS')),
  time_zone text NOT NULL,
  day_start_hour integer NOT NULL DEFAULT 6 CHECK (day_start_hour BETWEEN 0 AND 23),
  validity_days integer NOT NULL DEFAULT 30 CHECK (validity_days > 0),
  max_balance_minor bigint NOT NULL CHECK (max_balance_minor > 0),
  terms_ar text NOT NULL,
  terms_en text NOT NULL,
  festive_theme boolean NOT NULL DEFAULT false,
  split_payment_allowed boolean NOT NULL DEFAULT true,
  refunds_allowed boolean NOT NULL DEFAULT true,
  -- A device discards its card cache when this changes.
  card_cache_id uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid REFERENCES venues,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  -- A token carries this value, so an increment invalidates every earlier token.
  token_version integer NOT NULL DEFAULT 1
);

CREATE TABLE stands (
  id uuid PRIMARY KEY,
  venue_id uuid NOT NULL REFERENCES venues,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('stand', 'bar', 'kitchen', 'entrance')),
  commission_basis_points integer NOT NULL DEFAULT 0
    CHECK (commission_basis_points BETWEEN 0 AND 10000),
  -- [{ "name": text, "amountMinor": integer }]
  prices jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz NOT NULL,
  UNIQUE (venue_id, id)
);

CREATE TABLE staff (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  venue_id uuid NOT NULL REFERENCES venues,
  stand_id uuid,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'entrance', 'seller')),
  pin_hash text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  FOREIGN KEY (venue_id, stand_id) REFERENCES stands (venue_id, id),
  CHECK ((role = 'manager') = (stand_id IS NULL)),
  -- A stand's staff share a salt, so this makes a PIN unique within its stand.
  CONSTRAINT staff_pin_is_unique UNIQUE (venue_id, pin_hash)
);

CREATE INDEX staff_by_stand ON staff (venue_id, stand_id);

CREATE TABLE devices (
  id uuid PRIMARY KEY,
  venue_id uuid NOT NULL REFERENCES venues,
  stand_id uuid,
  role text NOT NULL CHECK (role IN ('manager', 'entrance', 'stand')),
  label text NOT NULL,
  app_version text NOT NULL,
  token_version integer NOT NULL DEFAULT 1,
  first_bound_at timestamptz NOT NULL,
  last_sync_at timestamptz,
  queued_operation_count integer NOT NULL DEFAULT 0,
  revoked_at timestamptz,
  FOREIGN KEY (venue_id, stand_id) REFERENCES stands (venue_id, id),
  CHECK ((role = 'manager') = (stand_id IS NULL))
);

CREATE INDEX devices_by_venue ON devices (venue_id);

CREATE TABLE pairing_codes (
  id uuid PRIMARY KEY,
  venue_id uuid NOT NULL REFERENCES venues,
  -- NULL when the code creates a new stand.
  stand_id uuid,
  role text NOT NULL CHECK (role IN ('entrance', 'stand')),
  code_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz,
  redeemed_by_device_id uuid REFERENCES devices,
  FOREIGN KEY (venue_id, stand_id) REFERENCES stands (venue_id, id)
);

CREATE TABLE activity_entries (
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  venue_id uuid NOT NULL REFERENCES venues,
  action text NOT NULL,
  -- NULL for an action made with the venue password or a pairing code.
  staff_id uuid REFERENCES staff,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (venue_id, sequence)
);
