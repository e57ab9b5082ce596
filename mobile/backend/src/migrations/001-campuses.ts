export const campuses = /* sql */ `
CREATE TABLE campuses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  aliases text[] NOT NULL DEFAULT '{}',
  city text NOT NULL DEFAULT '',
  state text NOT NULL DEFAULT '',
  domains text[] NOT NULL,
  email_domain text GENERATED ALWAYS AS (coalesce(domains[1], '')) STORED,
  size smallint NOT NULL DEFAULT 0 CHECK (size BETWEEN 0 AND 5),
  center_lat double precision NOT NULL CHECK (abs(center_lat) <= 90),
  center_lng double precision NOT NULL CHECK (abs(center_lng) <= 180),
  radius_km double precision NOT NULL DEFAULT 3 CHECK (radius_km > 0),
  time_zone text,
  active boolean NOT NULL DEFAULT false,
  CHECK (NOT active OR (time_zone IS NOT NULL AND cardinality(domains) > 0))
);
CREATE INDEX campuses_by_domain ON campuses USING gin (domains);

CREATE TABLE places (
  id uuid PRIMARY KEY,
  campus_id uuid NOT NULL REFERENCES campuses,
  name text NOT NULL,
  kind text NOT NULL DEFAULT 'other' CHECK (kind IN ('dining_hall', 'restaurant', 'kiosk', 'mail_room', 'other')),
  lat double precision NOT NULL CHECK (abs(lat) <= 90),
  lng double precision NOT NULL CHECK (abs(lng) <= 180)
);
CREATE INDEX places_by_campus ON places (campus_id, name);
`;
