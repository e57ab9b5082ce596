import type { z } from 'zod';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below `API_PREFIX`. The only parameter is `:id`, a UUID. */
  path: string;
  summary: string;
  /** Every other endpoint needs a bearer token. */
  public?: true;
  /** The query of a `get`, otherwise the JSON body. */
  input?: z.ZodType;
  /** The body is a form with one JPEG, named `photo`. */
  upload?: true;
  output: z.ZodType | 'jpeg';
}

export type EndpointTable = Record<string, Endpoint>;

export const API_PREFIX = '/api';
