import { WINDOWS, type EndedJob, type PageQuery } from '@quadhop/contract';
import { pageBinds, selectList, sql, type OrderRow, type Report } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { IS_HELD } from '../orders/access';
import { DETAIL, type DetailRow } from '../orders/views';
import { notYourJob, requireWorking } from './access';

/** Whether order `o` is on offer to courier `$1` at time `$2`. */
export const IS_OFFERED = `o.status = 'open' AND o.paused_for IS NULL AND o.expires_at > $2 AND o.orderer_id <> $1
  AND o.orderer_id NOT IN (SELECT other_id FROM kept_apart WHERE user_id = $1)
  AND o.id NOT IN (SELECT order_id FROM releases WHERE courier_id = $1)`;

const CARD_FIELDS = [
  'id',
  'seq',
  'type',
  'pickupPlaceId',
  'pickupText',
  'pickupLat',
  'pickupLng',
  'dropPlaceId',
  'dropText',
  'dropLat',
  'dropLng',
  'distanceMeters',
  'description',
  'itemSize',
  'feeCents',
  'tipCents',
  'itemCostEstimateCents',
  'readyAt',
  'createdAt',
  'expiresAt',
] as const;
export type CardRow = Pick<OrderRow, (typeof CARD_FIELDS)[number]>;

export const OPEN_JOBS = `SELECT ${selectList('o', CARD_FIELDS)} FROM orders o
  WHERE o.campus_id = $3 AND ${IS_OFFERED} AND o.seq < $4 ORDER BY o.seq DESC LIMIT $5`;

export async function readOpenJobs(viewer: Viewer, page: PageQuery): Promise<CardRow[]> {
  requireWorking(viewer);
  return sql(OPEN_JOBS, viewer.id, new Date(), viewer.campusId, ...pageBinds(page));
}

/** A courier who is suspended or switched off still finishes what they hold. */
export const readHeldJobs = (viewer: Viewer): Promise<DetailRow[]> =>
  sql(
    `SELECT ${DETAIL} FROM orders o WHERE o.courier_id = $1 AND ${IS_HELD} ORDER BY o.accepted_at`,
    viewer.id,
  );

export async function readJob(viewer: Viewer, id: string): Promise<DetailRow> {
  const [job] = await sql<DetailRow>(
    `SELECT ${DETAIL} FROM orders o WHERE o.courier_id = $1 AND o.id = $2`,
    viewer.id,
    id,
  );
  if (!job) throw await notYourJob(viewer.id, id);
  return job;
}

export type EndedRow = Omit<EndedJob, 'endedAt' | 'canRate' | 'claim'> & {
  endedAt: Date;
  rated: boolean;
  claimStatus: Report['status'] | null;
};

/** Those of the last day, which is as long as a purchase can be claimed. */
export const readEndedJobs = (viewer: Viewer): Promise<EndedRow[]> =>
  sql(
    `SELECT o.id, o.type, o.pickup_text AS "pickupName", o.drop_text AS "dropoffName", e.ending, e.outcome, e.at AS "endedAt",
       (SELECT count(*) > 0 FROM ratings r WHERE r.order_id = o.id AND r.rater_id = $1) AS rated,
       (SELECT status FROM reports r WHERE r.order_id = o.id AND r.user_id = $1 AND r.kind = 'purchase_claim') AS "claimStatus"
     FROM (SELECT id, status AS ending, outcome, ended_at AS at FROM orders WHERE courier_id = $1 AND ended_at > $2
           UNION ALL
           SELECT order_id, 'released', NULL, created_at FROM releases WHERE courier_id = $1 AND created_at > $2) e
     JOIN orders o USING (id) ORDER BY e.at DESC`,
    viewer.id,
    new Date(Date.now() - WINDOWS.purchaseClaim),
  );
