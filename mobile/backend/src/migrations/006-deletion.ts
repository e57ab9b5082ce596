export const deletion = /* sql */ `
-- A deleted person whom someone else's order still names. It is cleared once that order has ended.
CREATE TABLE contact_erasures (
  order_id uuid NOT NULL REFERENCES orders,
  party text NOT NULL CHECK (party IN ('sender', 'recipient')),
  PRIMARY KEY (order_id, party)
);
CREATE INDEX orders_by_sender_phone ON orders (sender_phone) WHERE sender_phone IS NOT NULL;
CREATE INDEX orders_by_recipient_phone ON orders (recipient_phone) WHERE recipient_phone IS NOT NULL;
`;
