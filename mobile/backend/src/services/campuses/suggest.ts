import { after, DAY, Refusal, type Input } from '@quadhop/contract';
import { Op } from 'sequelize';
import { lockName, Report, transaction } from '../../models';
import { spendAllowance } from '../rateLimit';
import { fileReport } from '../reports/file';

/** Suggestions need no account, so a day’s are capped. */
export const SUGGESTIONS = { mailed: 10, listed: 100 };

export async function suggestCollege(ip: string, { name, city, email }: Input<'suggestCollege'>) {
  await spendAllowance('suggestions', ip);
  const kind = 'missing_college';
  const text = `${[name, city].filter(Boolean).join(', ')}. Asked for by ${email} (address not proven)`;

  await transaction(async () => {
    await lockName(kind);
    const today = await Report.findAll({
      where: { kind, status: 'open', createdAt: { [Op.gt]: after(Date.now(), -DAY) } },
      raw: true,
    });
    if (today.some((report) => report.text === text)) return;
    if (today.length >= SUGGESTIONS.listed) {
      throw new Refusal('rate_limited', { message: 'We have had a lot of these today. Try again tomorrow' });
    }
    if (today.length < SUGGESTIONS.mailed) await fileReport({ kind, text });
    else await Report.create({ kind, text });
  });
}
