import type { User } from '../models';

export const userRoom = (userId: string) => `user:${userId}`;
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;
export const campusRoom = (campusId: string) => `couriers:${campusId}`;

export type Member = Pick<User, 'id' | 'campusId' | 'courierStatus' | 'onDuty'>;

export const isWorking = (user: Member): boolean => user.courierStatus === 'approved' && user.onDuty;

/** Only an approved courier who is switched on hears of open jobs. */
export const courierRoomOf = (user: Member): string | null =>
  user.campusId && isWorking(user) ? campusRoom(user.campusId) : null;
