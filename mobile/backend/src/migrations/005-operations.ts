export const operations = /* sql */ `
CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  seq bigserial,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  order_id uuid REFERENCES orders,
  courier_id uuid REFERENCES users,
  amount_cents integer,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_by_user ON notifications (user_id, seq);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT read;

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  seq bigserial,
  kind text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done', 'refused')),
  user_id uuid REFERENCES users,
  about_user_id uuid REFERENCES users,
  order_id uuid REFERENCES orders,
  amount_cents integer,
  text text,
  created_at timestamptz NOT NULL
);
CREATE INDEX reports_open ON reports (seq) WHERE status = 'open';
CREATE INDEX reports_by_user ON reports (user_id);
CREATE INDEX reports_about_user ON reports (about_user_id) WHERE about_user_id IS NOT NULL;
CREATE INDEX reports_with_contacts ON reports (seq) WHERE text ~ '@|([0-9][-. ()]*){7}';
CREATE INDEX reports_by_order ON reports (order_id);

CREATE TABLE operator_actions (
  id uuid PRIMARY KEY,
  seq bigserial UNIQUE,
  operator text NOT NULL,
  action text NOT NULL,
  subject_id uuid,
  amount_cents integer,
  created_at timestamptz NOT NULL
);

-- The layouts of these two belong to rate-limiter-flexible and to socket.io's adapter.
CREATE TABLE rate_limits (key varchar(255) PRIMARY KEY, points integer NOT NULL DEFAULT 0, expire bigint);
CREATE TABLE socket_io_attachments (id bigserial UNIQUE, created_at timestamptz DEFAULT now(), payload bytea);
`;
