CREATE TABLE photos (
  id uuid PRIMARY KEY,
  spot_id uuid NOT NULL REFERENCES spots,
  author_id uuid NOT NULL REFERENCES profiles,
  storage_key text,
  width integer NOT NULL,
  height integer NOT NULL,
  status text NOT NULL DEFAULT 'ready' CHECK (status IN ('ready', 'hidden', 'deleted')),
  created_at timestamptz NOT NULL
);
CREATE INDEX photos_by_spot ON photos (spot_id, created_at);
CREATE INDEX photos_by_author ON photos (author_id);
