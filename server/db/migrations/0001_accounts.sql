-- A deleted account keeps its row, emptied, so that its spots, checks and ratings stay.
CREATE TABLE profiles (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  display_name text,
  role text NOT NULL DEFAULT 'driver' CHECK (role IN ('driver', 'moderator')),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
