import { Refusal, requestFor, type Call, type EndpointName, endpoints } from '@quadhop/contract';
import { io } from 'socket.io-client';
import { deepStrictEqual } from 'node:assert';

/** Calls the API as the app does. Every answer must match the contract exactly, with no extra field. */
export function apiClient(serverUrl: string, token?: string): Call {
  return (async (name: EndpointName, args: unknown) => {
    const { method, url, ...payload } = requestFor(name, args);
    const { params = {}, data } = payload as { params?: object; data?: object };
    const query = new URLSearchParams(JSON.parse(JSON.stringify(params)));
    const isJson = data && !(data instanceof FormData);
    const response = await fetch(`${serverUrl}${url}?${query}`, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(data) : (data as FormData | undefined),
    });
    const { output } = endpoints[name];
    if (response.ok && output === 'jpeg') return Buffer.from(await response.arrayBuffer());
    const body = await response.json();
    if (!response.ok || output === 'jpeg') throw new Refusal(body.code, body);
    deepStrictEqual(body, output.parse(body));
    return body;
  }) as Call;
}

/** A signed-in socket that keeps all that it hears. */
export async function listen(serverUrl: string, token: string) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  const events: { name: string; payload: Record<string, unknown> }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return {
    socket,
    events,
    heard: (name: string) => events.filter((event) => event.name === name).map((event) => event.payload),
  };
}
