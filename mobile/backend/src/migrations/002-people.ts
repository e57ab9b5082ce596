export const people = /* sql */ `
CREATE TABLE users (
  id uuid PRIMARY KEY,
  auth_id text UNIQUE,
  email text NOT NULL,
  name text NOT NULL,
  phone text NOT NULL,
  photo_id uuid,
  password_hash text,
  terms_version integer NOT NULL,
  campus_id uuid REFERENCES campuses,
  courier_status text NOT NULL DEFAULT 'none' CHECK (courier_status IN ('none', 'pending', 'approved', 'suspended')),
  courier_status_reason text,
  on_duty boolean NOT NULL DEFAULT true,
  accepts_paused_until timestamptz,
  courier_intro_seen boolean NOT NULL DEFAULT false,
  student_id_sealed text,
  student_id_digest text,
  student_id_last4 text,
  attestation_version integer,
  attested_at timestamptz,
  applied_at timestamptz,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  delivery_count integer NOT NULL DEFAULT 0,
  unrecovered_tip_cut_cents integer NOT NULL DEFAULT 0 CHECK (unrecovered_tip_cut_cents >= 0),
  card jsonb,
  payout_account jsonb,
  notification_settings jsonb NOT NULL
    DEFAULT '{"orders": true, "chat": true, "newJobs": true, "payouts": true, "email": true}',
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  lingering boolean NOT NULL DEFAULT false,
  UNIQUE (campus_id, student_id_digest),
  CHECK ((auth_id IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX users_by_courier_status ON users (courier_status, applied_at) WHERE courier_status <> 'none';
CREATE INDEX couriers_in_review_order ON users ((courier_status <> 'pending'), applied_at) WHERE courier_status <> 'none';
CREATE INDEX users_lingering ON users (id) WHERE lingering;

-- A keyed hash of each address that an account has had.
CREATE TABLE address_marks (
  user_id uuid NOT NULL REFERENCES users,
  address_digest text NOT NULL,
  PRIMARY KEY (user_id, address_digest)
);
CREATE INDEX address_marks_by_digest ON address_marks (address_digest);

CREATE TABLE mail_codes (
  id uuid PRIMARY KEY,
  address_digest text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('sign_in', 'email_change', 'deletion')),
  user_id uuid REFERENCES users,
  email text NOT NULL,
  sign_up jsonb,
  code_digest text,
  sent_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (address_digest, purpose)
);
CREATE INDEX mail_codes_by_age ON mail_codes (created_at);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  token_digest text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  push_token text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_push_token ON sessions USING hash (push_token);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  bytes bytea NOT NULL,
  claimed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
-- JPEG does not compress, so PostgreSQL need not try.
ALTER TABLE photos ALTER bytes SET STORAGE EXTERNAL;
CREATE INDEX photos_by_owner ON photos (owner_id);
CREATE INDEX photos_unclaimed ON photos (created_at) WHERE NOT claimed;
ALTER TABLE users ADD FOREIGN KEY (photo_id) REFERENCES photos ON DELETE SET NULL;
CREATE INDEX users_by_photo ON users (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE saved_locations (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  label text NOT NULL,
  building text NOT NULL,
  room text,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX saved_locations_by_user ON saved_locations (user_id);

CREATE TABLE waitlist_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  campus_id uuid NOT NULL REFERENCES campuses,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, campus_id)
);
CREATE INDEX waitlist_by_campus ON waitlist_entries (campus_id);

CREATE TABLE blocks (
  id uuid PRIMARY KEY,
  seq bigserial,
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- A block works in both directions.
CREATE VIEW kept_apart AS
  SELECT blocker_id AS user_id, blocked_id AS other_id FROM blocks
  UNION ALL SELECT blocked_id, blocker_id FROM blocks;
`;
