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
  updated_at timestamptz NOT NULL
);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  spot_id uuid NOT NULL REFERENCES spots,
  author_id uuid NOT NULL REFERENCES profiles,
  text text NOT NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
  created_at timestamptz NOT NULL,
  edited_at timestamptz
);
