-- A deleted account keeps its row, emptied, so that its spots, checks and ratings stay.
CREATE TABLE profiles (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  display_name text,
  has_default_name boolean NOT NULL DEFAULT false,
  avatar_key text UNIQUE,
  password_hash text,
  -- Raised by a change of password, which ends the tokens that carry an older number.
  token_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

-- Addresses, devices and codes are stored below only as keyed digests.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY,
  email_digest text NOT NULL,
  device_digest text NOT NULL,
  code_digest text NOT NULL,
  language text NOT NULL,
  wrong_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email_digest);

CREATE TABLE known_devices (
  account_id uuid NOT NULL REFERENCES profiles,
  device_digest text NOT NULL,
  signed_in_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, device_digest)
);

-- The columns and their order are rate-limiter-flexible's.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
