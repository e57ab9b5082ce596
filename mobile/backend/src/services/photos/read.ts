import { Refusal } from '@quadhop/contract';
import { sql } from '../../models';
import type { Viewer } from '../accounts/sessions';
import { IS_HELD } from '../orders/access';
import { SHOWN_ATTACHMENT } from './attach';
import { getPhotoBytes } from './store';

/** An order's photos, and the other person's portrait: always for its orderer, and for its courier while they hold it. */
export async function readPhoto(viewer: Viewer, id: string): Promise<Buffer> {
  const allowed = await sql(
    `SELECT 1 FROM attachments a JOIN orders o ON ${SHOWN_ATTACHMENT}
     WHERE a.photo_id = $2 AND (o.orderer_id = $1 OR (o.courier_id = $1 AND ${IS_HELD}))
     UNION ALL
     SELECT 1 FROM users u WHERE u.photo_id = $2 AND (u.id = $1
       OR EXISTS (SELECT FROM orders o WHERE o.courier_id = $1 AND ${IS_HELD} AND o.orderer_id = u.id)
       OR EXISTS (SELECT FROM orders o WHERE o.orderer_id = $1 AND o.courier_id = u.id))
     LIMIT 1`,
    viewer.id,
    id,
  );
  if (allowed.length === 0) throw new Refusal('not_found');
  return getPhotoBytes(id);
}
