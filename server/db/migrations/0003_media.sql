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

-- Every image on disk, photo or avatar, from before it is written until after it is removed.
CREATE TABLE stored_files (
  storage_key text PRIMARY KEY,
  created_at timestamptz NOT NULL
);
