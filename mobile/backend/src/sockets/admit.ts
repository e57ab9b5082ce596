import { HOUR, isRefusal } from '@quadhop/contract';
import { authenticate } from '../services/accounts/sessions';
import type { Hub } from './hub';
import { courierRoomOf, sessionRoom, userRoom } from './rooms';

/** A socket is dropped after this long and signs in afresh, which mends any change of rooms that it missed. */
const LONGEST_STAY = HOUR;

/** The server alone chooses a socket's rooms. */
export function admitSockets(io: Hub): void {
  io.use((socket, next) => {
    authenticate(socket.handshake.auth.token).then(
      (viewer) => {
        socket.data = viewer;
        next();
      },
      (error: unknown) => next(new Error(isRefusal(error) ? error.code : 'unavailable')),
    );
  });

  io.on('connection', (socket) => {
    const viewer = socket.data;
    const rooms = [userRoom(viewer.id), sessionRoom(viewer.sessionId), courierRoomOf(viewer)];
    void socket.join(rooms.filter((room) => room !== null));
    const stay = Math.min(
      LONGEST_STAY * (1 - Math.random() / 4),
      viewer.sessionExpiresAt.getTime() - Date.now(),
    );
    const timer = setTimeout(() => socket.conn.close(), stay);
    socket.on('disconnect', () => clearTimeout(timer));
  });
}
