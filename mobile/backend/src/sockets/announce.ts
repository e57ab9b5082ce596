import type { JobCard, LiveEvents } from '@quadhop/contract';
import { afterCommit } from '../models';
import { hub } from './hub';
import { campusRoom, courierRoomOf, sessionRoom, userRoom, type Member } from './rooms';
import { applySteps, type Step } from './steps';

const waiting: Step[] = [];

function send(): void {
  const steps = waiting.splice(0);
  hub().serverSideEmit('steps', steps);
  // The other processes get going while this one writes to its own sockets.
  setImmediate(applySteps, hub(), steps);
}

/** Never sent after a rollback. All of one commit's steps travel as one message, in order. */
const publish = (step: Step) =>
  afterCommit(() => {
    if (waiting.push(step) === 1) queueMicrotask(send);
  });

const event = <E extends keyof LiveEvents>(
  name: E,
  ...args: Parameters<LiveEvents[E]>
): [string, ...unknown[]] => [name, ...args];

export function tell<E extends keyof LiveEvents>(
  userIds: (string | null)[],
  name: E,
  ...args: Parameters<LiveEvents[E]>
): void {
  publish({ rooms: userIds.filter((id) => id !== null).map(userRoom), emit: event(name, ...args) });
}

export function announceListed(campusId: string, card: JobCard, hiddenFrom: string[]): void {
  publish({
    rooms: [campusRoom(campusId)],
    except: hiddenFrom.map(userRoom),
    emit: event('job:listed', card),
  });
}

export function announceUnlisted(campusId: string, id: string): void {
  publish({ rooms: [campusRoom(campusId)], emit: event('job:unlisted', { id }) });
}

/** Call it whenever a user's campus, courier status or switch changes: it also moves their sockets. */
export function announceAccount(user: Member, formerCampusId = user.campusId): void {
  const rooms = [userRoom(user.id)];
  const room = courierRoomOf(user);
  if (formerCampusId) publish({ rooms, leave: campusRoom(formerCampusId) });
  if (room) publish({ rooms, join: room });
  tell([user.id], 'account:changed');
}

export function disconnectSessions(sessionIds: string[]): void {
  publish({ rooms: sessionIds.map(sessionRoom), disconnect: true });
}
