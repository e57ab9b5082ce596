import type { Hub } from './hub';

/** Something done to the sockets in `rooms`, on every process. */
export type Step = { rooms: string[]; except?: string[] } & (
  { emit: [event: string, ...args: unknown[]] } | { join: string } | { leave: string } | { disconnect: true }
);

export function applySteps(io: Hub, steps: Step[]): void {
  for (const step of steps) {
    // To socket.io, no rooms means everyone.
    if (step.rooms.length === 0) continue;
    const sockets = io.local.in(step.rooms).except(step.except ?? []);
    if ('emit' in step) Reflect.apply(sockets.emit, sockets, step.emit);
    else if ('join' in step) sockets.socketsJoin(step.join);
    else if ('leave' in step) sockets.socketsLeave(step.leave);
    else sockets.disconnectSockets(true);
  }
}
