import { io } from 'socket.io-client';
import type { LiveConnection } from './backend';

const RETRY_MS = 2_000;

export function createLiveSocket(serverUrl: string, token: string): LiveConnection {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
  });

  return {
    open(onState) {
      let retry: ReturnType<typeof setTimeout> | undefined;
      const connected = () => onState('connected');
      const dropped = () => {
        onState('dropped');
        // socket.io reconnects by itself, except when the server closed or refused the connection.
        if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_MS);
      };
      const failed = (error: Error) => (error.message === 'signed_out' ? onState('signed_out') : dropped());

      socket.on('connect', connected).on('disconnect', dropped).on('connect_error', failed).connect();
      return () => {
        clearTimeout(retry);
        socket.off('connect', connected).off('disconnect', dropped).off('connect_error', failed).disconnect();
      };
    },
    on(name, handler) {
      socket.on<string>(name, handler);
      return () => void socket.off<string>(name, handler);
    },
  };
}
