import type { JobCard, LiveEvents } from '@quadhop/contract';
import { afterCommit } from '../models';
import { hub } from './hub';
import { campusRoom, courierRoomOf, sessionRoom, userRoom, type Member } from './rooms';

// Everything here waits for the commit, and is never sent after a rollback.

export function tell<E extends keyof LiveEvents>(
  userIds: (string | null)[],
  event: E,
  ...args: Parameters<LiveEvents[E]>
): void {
  const rooms = userIds.filter((id) => id !== null).map(userRoom);
  // To socket.io, no rooms means everyone.
  if (rooms.length === 0) return;
  afterCommit(() => {
    const audience: { emit(event: string, ...args: unknown[]): boolean } = hub().to(rooms);
    audience.emit(event, ...args);
  });
}

export function announceListed(campusId: string, card: JobCard, hiddenFrom: string[]): void {
  afterCommit(() => hub().to(campusRoom(campusId)).except(hiddenFrom.map(userRoom)).emit('job:listed', card));
}

export function announceUnlisted(campusId: string, id: string): void {
  afterCommit(() => hub().to(campusRoom(campusId)).emit('job:unlisted', { id }));
}

/** Call it whenever a user's campus, courier status or switch changes: it also moves their sockets. */
export function announceAccount(user: Member, formerCampusId = user.campusId): void {
  const room = courierRoomOf(user);
  afterCommit(() => {
    const sockets = hub().in(userRoom(user.id));
    if (formerCampusId && campusRoom(formerCampusId) !== room)
      sockets.socketsLeave(campusRoom(formerCampusId));
    if (room) sockets.socketsJoin(room);
    sockets.emit('account:changed');
  });
}

export function disconnectSessions(sessionIds: string[]): void {
  if (sessionIds.length > 0) afterCommit(() => hub().in(sessionIds.map(sessionRoom)).disconnectSockets(true));
}
