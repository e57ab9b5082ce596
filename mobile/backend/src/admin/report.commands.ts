import { Refusal } from '@quadhop/contract';
import type { Command } from 'commander';
import type { Report } from '../models';
import { restartPayouts } from '../services/earnings/payouts';
import { listActions, listDebts, listFailedPayouts, listReports } from '../services/reports/lists';
import { allowTipCut, closeReport, repayClaim } from '../services/reports/resolve';
import { parseDollars, parseId } from './arguments';
import { recorded } from './audit';
import { limitedList, say } from './output';

interface RepayOptions {
  amount?: number;
  chargeOrderer?: boolean;
  withoutReceipt?: boolean;
}

export function addReportCommands(program: Command): void {
  const reports = program.command('reports').description('answer what waits for the operator');
  const onReport = (name: string, description: string) =>
    reports.command(name).description(description).argument('<report>', 'its id', parseId);

  limitedList(reports, 'list', 'list open reports', listReports);

  onReport('repay', 'repay a courier’s claim for items')
    .option('--amount <dollars>', 'by default, all that was claimed', parseDollars)
    .option('--charge-orderer', 'record it as the orderer’s debt')
    .option('--without-receipt', 'repay it although the courier sent no receipt')
    .action(async (id: string, { amount, ...options }: RepayOptions) => {
      await recorded(
        'reports repay',
        (claim: Report) => ({ subjectId: id, amountCents: amount ?? claim.amountCents ?? 0 }),
        () => repayClaim(id, { amountCents: amount, ...options }),
      );
      say('The courier’s repayment is on its way.');
    });

  onReport('allow', 'allow a lowered tip that is under review').action(async (id: string) => {
    await recorded('reports allow', { subjectId: id }, () => allowTipCut(id));
    say('The tip is lowered, and the difference will be refunded.');
  });

  onReport('close', 'close a report; this refuses a claim or a lowered tip').action(async (id: string) => {
    await recorded('reports close', { subjectId: id }, () => closeReport(id));
    say('The report is closed.');
  });

  limitedList(
    program.command('debts').description('what orderers owe'),
    'list',
    'list unpaid debts',
    listDebts,
  );

  const payouts = program.command('payouts').description('what couriers are owed');
  limitedList(payouts, 'failed', 'list failed payouts', listFailedPayouts);
  payouts
    .command('retry')
    .description('send a failed payout again, with a fresh day of retries')
    .argument('<payout>', 'its id', parseId)
    .action(async (id: string) => {
      await recorded('payouts retry', { subjectId: id }, async () => {
        if ((await restartPayouts({ id })) === 0)
          throw new Refusal('not_found', { message: 'No failed payout has that id' });
      });
      say('The payout is on its way again.');
    });

  limitedList(program, 'history', 'list operators’ actions, newest first', listActions);
}
