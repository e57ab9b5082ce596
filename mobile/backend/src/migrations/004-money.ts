export const money = /* sql */ `
CREATE TABLE payment_operations (
  id uuid PRIMARY KEY,
  seq bigserial,
  queue_id uuid NOT NULL,
  -- No foreign key: a checkout is authorized before its order exists.
  order_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('authorize', 'capture', 'release', 'refund', 'payout')),
  purpose text NOT NULL CHECK (purpose IN ('checkout', 'overage', 'tip', 'debt', 'payout')),
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  method_token text,
  hold_id uuid REFERENCES payment_operations,
  request_key text,
  claim text CHECK (claim IN ('open', 'claimed', 'dropped')),
  status text NOT NULL DEFAULT 'queued'
    CHECK (status IN ('queued', 'unknown', 'pending', 'action_required', 'succeeded', 'failed')),
  action_url text,
  failure text,
  attempts integer NOT NULL DEFAULT 0,
  due_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((kind = 'authorize') = (claim IS NOT NULL)),
  CHECK ((kind IN ('authorize', 'payout')) = (hold_id IS NULL)),
  CHECK ((status IN ('succeeded', 'failed')) = (due_at IS NULL))
);
CREATE INDEX operations_by_queue ON payment_operations (queue_id, seq);
CREATE INDEX operations_due ON payment_operations (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX operations_unclaimed ON payment_operations (created_at) WHERE claim = 'open';
CREATE UNIQUE INDEX one_hold_per_request ON payment_operations (user_id, request_key) WHERE claim IN ('open', 'claimed');
CREATE UNIQUE INDEX one_capture_per_hold ON payment_operations (hold_id) WHERE kind = 'capture';
CREATE UNIQUE INDEX one_transfer_per_payout ON payment_operations (queue_id) WHERE kind = 'payout' AND status <> 'failed';

CREATE TABLE debts (
  id uuid PRIMARY KEY,
  seq bigserial,
  user_id uuid NOT NULL REFERENCES users,
  order_id uuid NOT NULL REFERENCES orders,
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  hold_id uuid UNIQUE REFERENCES payment_operations,
  created_at timestamptz NOT NULL,
  settled_at timestamptz
);
CREATE INDEX debts_owed ON debts (user_id) WHERE settled_at IS NULL;
CREATE INDEX debts_by_order ON debts (order_id);

CREATE TABLE payouts (
  id uuid PRIMARY KEY,
  seq bigserial,
  courier_id uuid NOT NULL REFERENCES users,
  order_id uuid NOT NULL REFERENCES orders,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'failed')),
  retries integer NOT NULL DEFAULT 0,
  next_retry_at timestamptz,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  CHECK ((status = 'sent') = (sent_at IS NOT NULL))
);
CREATE INDEX payouts_by_courier ON payouts (courier_id, seq);
CREATE INDEX payout_statuses ON payouts (courier_id, id) INCLUDE (status);
CREATE INDEX payouts_failed ON payouts (seq) WHERE status = 'failed';

CREATE TABLE earnings (
  id uuid PRIMARY KEY,
  seq bigserial,
  courier_id uuid NOT NULL REFERENCES users,
  order_id uuid NOT NULL REFERENCES orders,
  kind text NOT NULL CHECK (kind IN ('delivery', 'cancel', 'tip_change', 'repayment')),
  fee_share_cents integer NOT NULL DEFAULT 0 CHECK (fee_share_cents >= 0),
  tip_cents integer NOT NULL DEFAULT 0,
  recovered_cents integer NOT NULL DEFAULT 0 CHECK (recovered_cents BETWEEN 0 AND greatest(tip_cents, 0)),
  repaid_cents integer NOT NULL DEFAULT 0 CHECK (repaid_cents >= 0),
  payout_id uuid REFERENCES payouts,
  created_at timestamptz NOT NULL
);
CREATE INDEX earnings_by_courier ON earnings (courier_id, seq);
CREATE INDEX earnings_by_day ON earnings (courier_id, created_at);
CREATE UNIQUE INDEX one_fee_per_order ON earnings (order_id) WHERE kind IN ('delivery', 'cancel');

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS
  'BEGIN RAISE EXCEPTION ''Recorded amounts in % never change'', TG_TABLE_NAME; END';
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON earnings EXECUTE FUNCTION refuse_change();
CREATE TRIGGER fixed_amount BEFORE UPDATE OF amount_cents OR DELETE ON payouts EXECUTE FUNCTION refuse_change();
`;
