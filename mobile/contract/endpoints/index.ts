import type { z } from 'zod';
import { accountEndpoints, authEndpoints, safetyEndpoints } from './account';
import { campusEndpoints, courierEndpoints } from './campus';
import { API_PREFIX, type Endpoint } from './endpoint';
import { jobEndpoints } from './job';
import { chatEndpoints, handoffEndpoints, orderEndpoints, photoEndpoints } from './order';
import { paymentEndpoints } from './payment';

export * from './endpoint';

/** Routes are tried in this order, so the busiest come first. */
const table = {
  ...jobEndpoints,
  ...orderEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...safetyEndpoints,
  ...campusEndpoints,
  ...courierEndpoints,
  ...handoffEndpoints,
  ...chatEndpoints,
  ...photoEndpoints,
  ...paymentEndpoints,
};

type Table = typeof table;
export type EndpointName = keyof Table;
export type PublicEndpointName = {
  [N in EndpointName]: Table[N] extends { public: true } ? N : never;
}[EndpointName];

/** The one source of the server's routes, the app's client and docs/openapi.json. */
export const endpoints: Record<EndpointName, Endpoint> = table;
export const endpointNames = Object.keys(table) as EndpointName[];

type PathOf<N extends EndpointName> = Table[N]['path'] extends `${string}:id${string}`
  ? { id: string }
  : unknown;

/** What a caller passes: the path's `id`, the input's fields, and an upload's `form`. */
export type Args<N extends EndpointName> = PathOf<N> &
  (Table[N] extends { input: infer S extends z.ZodType } ? z.input<S> : unknown) &
  (Table[N] extends { upload: true } ? { form: FormData } : unknown);

/** The same once the server has parsed it. */
export type Input<N extends EndpointName> = PathOf<N> &
  (Table[N] extends { input: infer S extends z.ZodType } ? z.output<S> : unknown) &
  (Table[N] extends { upload: true } ? { photo: Uint8Array } : unknown);

export type Output<N extends EndpointName> = Table[N]['output'] extends z.ZodType
  ? z.output<Table[N]['output']>
  : Uint8Array;

/** Calls an endpoint by name. It rejects with a `Refusal` when the server refuses. */
export type Call = <N extends EndpointName>(
  name: N,
  ...args: Record<never, never> extends Args<N> ? [args?: Args<N>] : [args: Args<N>]
) => Promise<Output<N>>;

export const pathTo = (name: EndpointName, id = ''): string =>
  API_PREFIX + endpoints[name].path.replace(':id', encodeURIComponent(id));

/** The HTTP request for a call, in the shape that axios takes. */
export function requestFor(name: EndpointName, args: unknown = {}) {
  const { id, form, ...fields } = args as { id?: string; form?: FormData };
  const { method, input } = endpoints[name];
  const data = form ?? (input && fields);
  return { method, url: pathTo(name, id), ...(method === 'get' ? { params: data } : { data }) };
}
