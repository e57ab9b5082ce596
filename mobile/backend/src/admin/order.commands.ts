import { formatCents, formatSpan, GIVE_BACK_REASONS, WINDOWS, type GiveBackReason } from '@quadhop/contract';
import { Option, type Command } from 'commander';
import { lockOrder } from '../services/orders/access';
import { closeOrder } from '../services/orders/cancel';
import { BY_OPERATOR } from '../services/orders/history';
import { refundOrder } from '../services/orders/refund';
import { releaseOrder } from '../services/orders/release';
import { listStalled } from '../services/reports/lists';
import { parseDollars, parseId, parseReason } from './arguments';
import { recorded } from './audit';
import { limitedList, say } from './output';
import { showOrder } from './showOrder';

export function addOrderCommands(program: Command): void {
  const orders = program
    .command('orders')
    .description('look into orders, and end those that cannot end by themselves');
  const onOrder = (name: string, description: string) =>
    orders.command(name).description(description).argument('<order>', 'its id', parseId);

  limitedList(
    orders,
    'stalled',
    `list orders that have not moved for ${formatSpan(WINDOWS.stall)}`,
    listStalled,
  );

  onOrder('show', 'print an order with its history, chat and payments')
    .option('--photos <folder>', 'also save its photos there')
    .action((id: string, options: { photos?: string }) =>
      recorded('orders show', { subjectId: id }, () => showOrder(id, options.photos)),
    );

  onOrder('release', 'take an accepted order from its courier and open it again')
    .addOption(
      new Option('--reason <reason>', 'the first three hide it until the orderer confirms')
        .choices(GIVE_BACK_REASONS)
        .default('other'),
    )
    .action(async (id: string, { reason }: { reason: GiveBackReason }) => {
      await recorded('orders release', { subjectId: id }, async () =>
        releaseOrder(await lockOrder(id), BY_OPERATOR, reason),
      );
      say('The order is open again.');
    });

  onOrder('close', 'cancel an order, even after pickup, and release its hold')
    .requiredOption('--reason <text>', 'shown to the orderer', parseReason)
    .action(async (id: string, { reason }: { reason: string }) => {
      await recorded('orders close', { subjectId: id }, () => closeOrder(id, reason));
      say('The order is cancelled, and its hold will be released.');
    });

  onOrder('refund', 'give the orderer money back; the courier keeps their pay')
    .option('--amount <dollars>', 'by default, all that is left', parseDollars)
    .action(async (id: string, { amount }: { amount?: number }) => {
      const refunded = await recorded(
        'orders refund',
        (amountCents: number) => ({ subjectId: id, amountCents }),
        () => refundOrder(id, amount),
      );
      say(`${formatCents(refunded)} will be refunded.`);
    });
}
