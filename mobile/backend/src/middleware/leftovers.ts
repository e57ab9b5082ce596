import type { IncomingMessage, ServerResponse } from 'node:http';
import { LIMITS } from '@quadhop/contract';

/** Many clients read the answer only once they have sent everything, so hanging up at once would hide it. */
const LEFTOVER_BYTES = 2 * LIMITS.photoBytes;

/** Node discards the rest of an answered request however long it runs. This hangs up on too long a rest. */
export function limitLeftovers(request: IncomingMessage, response: ServerResponse): void {
  const { 'transfer-encoding': chunked, 'content-length': announced = 0 } = request.headers;
  if (!chunked && Number(announced) <= LEFTOVER_BYTES) return;

  // A body that nothing has begun to read would be discarded without `data` events.
  request.read(0);
  response.once('finish', () => {
    let discarded = 0;
    request.on('data', (chunk: Buffer) => {
      discarded += chunk.length;
      if (discarded > LEFTOVER_BYTES) request.socket.destroy();
    });
    request.resume();
  });
}
