-- One row. Each change to a spot takes the next position here and holds the row until it commits,
-- so positions follow commit order. `updated_at` never moves back, whatever the clock does.
CREATE TABLE feed (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  position bigint NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL DEFAULT 'epoch'
);
INSERT INTO feed DEFAULT VALUES;

-- A deleted spot or comment keeps an emptied row, so that a replayed create changes nothing.
CREATE TABLE spots (
  id uuid PRIMARY KEY,
  author_id uuid NOT NULL REFERENCES profiles,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  address text NOT NULL,
  district_id text,
  kind text NOT NULL,
  description text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden', 'deleted')),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  feed_position bigint,
  -- The JSON that everyone may see, counts included, but for `updatedAt`.
  feed_entry text
);
CREATE INDEX spots_by_feed_position ON spots (feed_position);
CREATE INDEX spots_by_update ON spots (updated_at, feed_position);
CREATE INDEX spots_by_author ON spots (author_id);
CREATE INDEX spots_by_place ON spots USING gist (point(lon, lat)) WHERE status = 'active';

-- `lat` and `lon` are the pin as the driver saw it. The daily limit runs from `accepted_at`.
CREATE TABLE checks (
  id uuid PRIMARY KEY,
  spot_id uuid NOT NULL REFERENCES spots,
  user_id uuid NOT NULL REFERENCES profiles,
  verdict text NOT NULL CHECK (verdict IN ('free', 'paid_or_forbidden')),
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  created_at timestamptz NOT NULL,
  accepted_at timestamptz NOT NULL
);
CREATE INDEX checks_by_spot ON checks (spot_id, created_at);
CREATE INDEX checks_by_user ON checks (user_id, spot_id, accepted_at);

CREATE TABLE ratings (
  spot_id uuid NOT NULL REFERENCES spots,
  user_id uuid NOT NULL REFERENCES profiles,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (spot_id, user_id)
);
CREATE INDEX ratings_by_user ON ratings (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  spot_id uuid NOT NULL REFERENCES spots,
  author_id uuid NOT NULL REFERENCES profiles,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
  created_at timestamptz NOT NULL,
  edited_at timestamptz,
  -- Orders comments with the same time.
  arrival bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX comments_by_spot ON comments (spot_id, created_at, arrival);
CREATE INDEX comments_by_author ON comments (author_id);

CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES profiles,
  spot_id uuid NOT NULL REFERENCES spots,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, spot_id)
);
CREATE INDEX favorites_by_spot ON favorites (spot_id);

-- Digests of the edits that came with an Idempotency-Key, so that none is applied twice.
CREATE TABLE applied_edits (
  account_id uuid NOT NULL REFERENCES profiles,
  digest text NOT NULL,
  applied_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, digest)
);
CREATE INDEX applied_edits_by_age ON applied_edits (account_id, applied_at);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES profiles,
  target_type text NOT NULL CHECK (target_type IN ('spot', 'comment', 'photo')),
  target_id uuid NOT NULL,
  spot_id uuid NOT NULL REFERENCES spots,
  reason text NOT NULL,
  text text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  handled_by uuid REFERENCES profiles,
  created_at timestamptz NOT NULL,
  UNIQUE (target_type, target_id, reporter_id)
);
CREATE INDEX reports_by_state ON reports (state, created_at, id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);

-- What a moderator hid stays hidden until it is restored, whatever becomes of its reports.
CREATE TABLE moderator_hides (
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  PRIMARY KEY (target_type, target_id)
);
