import type { AttachmentView, EventView } from '@quadhop/contract';
import { ORDER_FIELDS, selectList, type Handoff, type OrderRow, type User } from '../../models';
import { SHOWN_ATTACHMENT } from '../photos/attach';

// Select lists that read an order `o`, as the user `$1` sees it, in one query.

const PERSON_FIELDS = ['name', 'phone', 'photoId', 'ratingSum', 'ratingCount', 'deliveryCount'] as const;
const HANDOFF_FIELDS = ['party', 'code', 'wrongTries', 'linkSeed', 'presence'] as const;

export type PersonRow = Pick<User, (typeof PERSON_FIELDS)[number]>;

export type SummaryRow = OrderRow & { other: PersonRow | null; unreadCount: number };

export type DetailRow = SummaryRow & {
  attachments: (Omit<AttachmentView, 'url'> & { photoId: string })[];
  events: EventView[];
  handoffs: (Pick<Handoff, (typeof HANDOFF_FIELDS)[number]> & { linkOpenedAt: string | null })[];
  myStars: number | null;
};

const listOf = (query: string) => `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;

export const SUMMARY = `${selectList('o', ORDER_FIELDS)},
  (SELECT to_json(person) FROM (
    SELECT ${selectList('u', PERSON_FIELDS)} FROM users u
    WHERE u.id = CASE WHEN o.orderer_id = $1 THEN o.courier_id ELSE o.orderer_id END) person) AS other,
  (SELECT count(*) FROM messages m WHERE m.order_id = o.id AND m.recipient_id = $1 AND NOT m.read) AS "unreadCount"`;

export const DETAIL = `${SUMMARY},
  ${listOf(`SELECT ${selectList('a', ['id', 'kind', 'photoId', 'createdAt'])}, a.uploaded_by <> o.orderer_id AS "byCourier"
    FROM attachments a WHERE ${SHOWN_ATTACHMENT} ORDER BY a.seq`)} AS attachments,
  ${listOf(`SELECT ${selectList('h', [...HANDOFF_FIELDS, 'linkOpenedAt'])}
    FROM handoffs h WHERE h.order_id = o.id ORDER BY h.party DESC`)} AS handoffs,
  (SELECT coalesce(json_agg(e.details || jsonb_build_object('kind', e.kind, 'actor', e.actor, 'at', e.at) ORDER BY e.seq), '[]')
    FROM order_events e WHERE e.order_id = o.id) AS events,
  (SELECT r.stars FROM ratings r WHERE r.order_id = o.id AND r.rater_id = $1) AS "myStars"`;
