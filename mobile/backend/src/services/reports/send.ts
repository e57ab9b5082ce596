import { invalidField, type Input } from '@quadhop/contract';
import { Report, transaction } from '../../models';
import { otherPersonOf } from '../accounts/blocks';
import type { Viewer } from '../accounts/sessions';
import { lockSelf } from '../accounts/users';
import { spendAllowance } from '../rateLimit';
import { fileReport } from './file';

/** The request's key becomes the report's id, so a repeat files nothing. */
export async function sendReport(
  viewer: Viewer,
  { key, kind, orderId, text }: Input<'sendReport'>,
): Promise<void> {
  const otherId = orderId ? await otherPersonOf(viewer, orderId) : null;
  if (kind === 'person' && !otherId)
    throw invalidField('kind', 'Report a person from an order that you shared');
  await spendAllowance('reports', viewer.id);
  await transaction(async () => {
    await lockSelf(viewer);
    if (await Report.findByPk(key)) return;
    const aboutUserId = kind === 'person' ? otherId : null;
    await fileReport({ id: key, kind, userId: viewer.id, aboutUserId, orderId, text });
  });
}
