export const campuses = /* sql */ `
CREATE TABLE campuses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  aliases text[] NOT NULL DEFAULT '{}',
  city text NOT NULL DEFAULT '',
  state text NOT NULL DEFAULT '',
  domains text[] NOT NULL,
  email_domain text GENERATED ALWAYS AS (coalesce(domains[1], '')) STORED,
  domains_suggested boolean NOT NULL DEFAULT false,
  size smallint NOT NULL DEFAULT 0 CHECK (size BETWEEN 0 AND 5),
  center_lat double precision NOT NULL CHECK (abs(center_lat) <= 90),
  center_lng double precision NOT NULL CHECK (abs(center_lng) <= 180),
  radius_km double precision NOT NULL DEFAULT 3 CHECK (radius_km > 0),
  time_zone text,
  active boolean NOT NULL DEFAULT false,
  source_id text UNIQUE,
  former_name text,
  edited boolean NOT NULL DEFAULT false,
  CHECK (NOT active OR (time_zone IS NOT NULL AND cardinality(domains) > 0 AND NOT domains_suggested))
);
CREATE INDEX campuses_by_domain ON campuses USING gin (domains);

-- One row, whose version changes whenever the campuses do.
CREATE TABLE directory (version uuid NOT NULL);
INSERT INTO directory VALUES (gen_random_uuid());
CREATE FUNCTION renew_directory() RETURNS trigger LANGUAGE plpgsql AS
  'BEGIN UPDATE directory SET version = gen_random_uuid(); RETURN NULL; END';
CREATE TRIGGER renews_directory AFTER INSERT OR UPDATE OR DELETE ON campuses EXECUTE FUNCTION renew_directory();

CREATE TABLE places (
  id uuid PRIMARY KEY,
  campus_id uuid NOT NULL REFERENCES campuses,
  name text NOT NULL,
  kind text NOT NULL DEFAULT 'other' CHECK (kind IN ('dining_hall', 'restaurant', 'kiosk', 'mail_room', 'other')),
  lat double precision NOT NULL CHECK (abs(lat) <= 90),
  lng double precision NOT NULL CHECK (abs(lng) <= 180),
  edited boolean NOT NULL DEFAULT false
);
CREATE INDEX places_by_campus ON places (campus_id, name);

CREATE TABLE retired_places (
  id uuid PRIMARY KEY,
  campus_id uuid NOT NULL REFERENCES campuses,
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX retired_places_by_campus ON retired_places (campus_id);
`;
