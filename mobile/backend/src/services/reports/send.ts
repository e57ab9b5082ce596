import { invalidField, type Input } from '@quadhop/contract';
import { Report, transaction } from '../../models';
import { otherPersonOf } from '../accounts/blocks';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { rateLimiter, spend } from '../rateLimit';
import { fileReport } from './file';

/** Each report is a mail to the operator. */
const ALLOWANCE = { points: 10, duration: 3600 };

/** The request's key becomes the report's id, so a repeat files nothing. */
export async function sendReport(
  viewer: Viewer,
  { key, kind, orderId, text }: Input<'sendReport'>,
): Promise<void> {
  const otherId = orderId ? await otherPersonOf(viewer, orderId) : null;
  if (kind === 'person' && !otherId)
    throw invalidField('kind', 'Report a person from an order that you shared');
  await spend(rateLimiter('reports', ALLOWANCE), viewer.id);
  await transaction(async () => {
    await lockSelf(viewer);
    if (await Report.findByPk(key)) return;
    const aboutUserId = kind === 'person' ? otherId : null;
    await fileReport({ id: key, kind, userId: viewer.id, aboutUserId, orderId, text });
  });
}
