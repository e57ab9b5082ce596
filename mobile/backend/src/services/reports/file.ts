import type { CreationAttributes } from 'sequelize';
import { enqueue } from '../../jobs/enqueue';
import { Report } from '../../models';

/** Puts something on the operator's list, and mails it to them. */
export async function fileReport(fields: CreationAttributes<Report>): Promise<void> {
  const report = await Report.create(fields);
  await enqueue('mailReport', report.id);
}

/** Takes reports off the list once what they were about has passed. */
export async function closeReports(
  about: Pick<Report, 'kind'> & { amountCents?: number } & ({ orderId: string } | { userId: string }),
): Promise<void> {
  await Report.update({ status: 'done' }, { where: { ...about, status: 'open' } });
}
