import { COURIER_STATUSES, type CourierStatus } from '@quadhop/contract';
import { Option, type Command } from 'commander';
import { transaction, type User } from '../models';
import { findCampus } from '../services/campuses/find';
import { listCouriers, lockByEmail } from '../services/couriers/read';
import { approveCourier, reinstateCourier, rejectCourier, suspendCourier } from '../services/couriers/review';
import { parseReason } from './arguments';
import { recorded } from './audit';
import { limitedList, say } from './output';
import { describeCourier } from './showCourier';

type Act = (user: User, options: { reason: string }) => Promise<string>;

export function addCourierCommands(program: Command): void {
  const couriers = program.command('couriers').description('review applications, and suspend couriers');

  const list: Command = limitedList(couriers, 'list', 'list applicants, then couriers', async (limit) => {
    const { status, campus } = list.opts<{ status?: CourierStatus; campus?: string }>();
    return listCouriers(limit, { status, campusId: campus ? (await findCampus(campus)).id : undefined });
  })
    .addOption(
      new Option('--status <status>', 'only these').choices(
        COURIER_STATUSES.filter((name) => name !== 'none'),
      ),
    )
    .option('--campus <campus>', 'only those of this campus, by its id, name or domain');

  const onPerson = (name: string, description: string, act: Act) =>
    couriers
      .command(name)
      .description(description)
      .argument('<email>', 'the address of their account')
      .action(async (email: string, options: Parameters<Act>[1]) => {
        const outcome = await transaction(async () => {
          const user = await lockByEmail(email);
          return recorded(`couriers ${name}`, { subjectId: user.id }, () => act(user, options));
        });
        say(outcome);
      });

  onPerson('show', 'print an application; the whole student ID needs SECRET_KEY', describeCourier);

  onPerson('approve', 'let an applicant take jobs', async (user) => {
    await approveCourier(user);
    return `${user.email} is approved, and will be told by email.`;
  });

  onPerson('reject', 'turn an application down; they may apply again', async (user, { reason }) => {
    await rejectCourier(user, reason);
    return `${user.email} is rejected, and may apply again.`;
  }).requiredOption('--reason <text>', 'shown to the applicant', parseReason);

  onPerson(
    'suspend',
    'stop a courier, and release their jobs not yet picked up',
    async (user, { reason }) => {
      const released = await suspendCourier(user, reason);
      return `${user.email} is suspended. Jobs released: ${released}. They can finish any that they picked up.`;
    },
  ).requiredOption('--reason <text>', 'shown to the courier', parseReason);

  onPerson('reinstate', 'lift a suspension', async (user) => {
    await reinstateCourier(user);
    return user.courierStatus === 'approved'
      ? `${user.email} can deliver again.`
      : `${user.email} is no longer suspended. They were not approved at their present campus, so they must apply.`;
  });
}
