export const orders = /* sql */ `
CREATE TABLE orders (
  id uuid PRIMARY KEY,
  seq bigserial,
  campus_id uuid NOT NULL REFERENCES campuses,
  orderer_id uuid NOT NULL REFERENCES users,
  courier_id uuid REFERENCES users CHECK (courier_id <> orderer_id),
  type text NOT NULL CHECK (type IN ('dining', 'restaurant', 'kiosk', 'package', 'person_to_person')),
  status text NOT NULL CHECK (status IN ('open', 'accepted', 'picked_up', 'delivered', 'cancelled', 'expired')),

  -- Both ends are copies. Their ids say where they came from, and outlive those rows.
  pickup_place_id uuid,
  pickup_text text NOT NULL,
  pickup_detail text,
  pickup_lat double precision NOT NULL,
  pickup_lng double precision NOT NULL,
  drop_place_id uuid,
  drop_location_id uuid,
  drop_text text NOT NULL,
  drop_detail text,
  drop_lat double precision NOT NULL,
  drop_lng double precision NOT NULL,
  distance_meters integer NOT NULL,

  description text NOT NULL CHECK (length(description) <= 500),
  note text,
  ready_at timestamptz,
  if_absent text NOT NULL CHECK (if_absent IN ('leave', 'return')),
  orderer_is text CHECK (orderer_is IN ('sender', 'recipient', 'neither')),
  sender_name text,
  sender_phone text,
  recipient_name text,
  recipient_phone text,
  item_size text CHECK (item_size IN ('pocket', 'backpack', 'two_hands')),
  item_confirmed boolean NOT NULL DEFAULT false,
  use_codes boolean NOT NULL DEFAULT false,

  currency text NOT NULL,
  fee_cents integer NOT NULL CHECK (fee_cents > 0),
  tip_cents integer NOT NULL CHECK (tip_cents >= 0),
  tip_under_review_cents integer,
  item_cost_estimate_cents integer NOT NULL CHECK (item_cost_estimate_cents >= 0),
  item_cost_actual_cents integer CHECK (item_cost_actual_cents >= 0),
  cost_asked_cents integer,
  cost_asked_at timestamptz,
  cost_answer text CHECK (cost_answer IN ('waiting', 'approved', 'declined')),
  cost_approved_cents integer,
  hold_cents integer NOT NULL,
  payment_ref uuid NOT NULL,
  overage_ref uuid,
  charged_item_cents integer NOT NULL DEFAULT 0,
  charged_fee_cents integer NOT NULL DEFAULT 0,
  refunded_cents integer NOT NULL DEFAULT 0 CHECK (refunded_cents >= 0),

  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  paused_for text,
  accepted_at timestamptz,
  picked_up_at timestamptz,
  stalls_at timestamptz,
  stalled boolean NOT NULL DEFAULT false,
  waiting_since timestamptz,
  delivered_at timestamptz,
  outcome text CHECK (outcome IN ('handed_over', 'left', 'returned')),
  ended_at timestamptz,
  cancel_reason text,

  CHECK (status = 'cancelled' OR (courier_id IS NULL) = (status IN ('open', 'expired'))),
  CHECK ((ended_at IS NULL) = (status IN ('open', 'accepted', 'picked_up'))),
  CHECK ((status = 'delivered') = (delivered_at IS NOT NULL AND outcome IS NOT NULL))
);
CREATE INDEX orders_open ON orders (campus_id, seq) WHERE status = 'open';
CREATE INDEX orders_held ON orders (courier_id) WHERE status IN ('accepted', 'picked_up');
CREATE INDEX orders_stalled ON orders (seq) WHERE stalled;
CREATE INDEX orders_by_orderer ON orders (orderer_id, (ended_at IS NULL), seq);
CREATE INDEX orders_ended_by_courier ON orders (courier_id, ended_at) WHERE ended_at IS NOT NULL;
CREATE INDEX orders_for_earnings ON orders (courier_id, id) INCLUDE (type, drop_text, outcome) WHERE ended_at IS NOT NULL;

CREATE TABLE order_events (
  seq bigserial PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  kind text NOT NULL,
  actor text NOT NULL CHECK (actor IN ('orderer', 'courier', 'operator', 'system')),
  actor_id uuid REFERENCES users,
  request_key text,
  details jsonb NOT NULL,
  at timestamptz NOT NULL,
  recorded_at timestamptz NOT NULL
);
CREATE INDEX order_events_by_order ON order_events (order_id);

-- Every courier who held an order and lost it.
CREATE TABLE releases (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  courier_id uuid NOT NULL REFERENCES users,
  actor text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, courier_id)
);
CREATE INDEX releases_by_courier ON releases (courier_id, created_at);

CREATE TABLE handoffs (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  party text NOT NULL CHECK (party IN ('sender', 'recipient')),
  code text,
  wrong_tries text[] NOT NULL DEFAULT '{}',
  link_seed text NOT NULL,
  link_digest text NOT NULL UNIQUE,
  link_opened_at timestamptz,
  presence jsonb,
  UNIQUE (order_id, party)
);

CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  seq bigserial,
  order_id uuid NOT NULL REFERENCES orders,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('ticket', 'receipt', 'dropoff', 'item')),
  uploaded_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, photo_id, kind)
);
CREATE INDEX attachments_by_photo ON attachments (photo_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  seq bigserial,
  order_id uuid NOT NULL REFERENCES orders,
  sender_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users,
  body text NOT NULL CHECK (length(body) BETWEEN 1 AND 1000),
  read boolean NOT NULL DEFAULT false,
  sent_at timestamptz NOT NULL
);
CREATE INDEX messages_by_order ON messages (order_id, seq);
CREATE INDEX messages_unread ON messages (order_id, recipient_id) WHERE NOT read;

CREATE TABLE ratings (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  rater_id uuid NOT NULL REFERENCES users,
  ratee_id uuid NOT NULL REFERENCES users,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text,
  UNIQUE (order_id, rater_id)
);
`;
