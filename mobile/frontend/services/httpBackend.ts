import { endpoints, ErrorBody, Refusal, requestFor, type Call } from '@quadhop/contract';
import axios, { isAxiosError } from 'axios';
import { Unreachable, type Backend } from './backend';
import { createLiveSocket } from './liveSocket';

const TIMEOUTS = { health: 4_000, read: 15_000, write: 40_000, upload: 120_000 };

/** A newer server may refuse with a code that this version lacks. Its message still serves. */
const AnyRefusal = ErrorBody.extend({
  code: ErrorBody.shape.message.pipe(ErrorBody.shape.code.catch('invalid')),
});

function failureOf(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { data: body } = AnyRefusal.safeParse(error.response?.data);
  // Any other answer is a proxy's, or a Wi-Fi sign-in page.
  return body ? new Refusal(body.code, body) : new Unreachable();
}

export const healthUrl = (serverUrl: string): string => axios.getUri({ baseURL: serverUrl, url: '/health' });

export function createHttpBackend(serverUrl: string): Backend {
  // On a phone axios sends by XMLHttpRequest which, unlike `fetch`, takes a file as a `{ uri }` form part.
  const http = axios.create({ baseURL: serverUrl });

  const caller =
    (headers: Record<string, string>): Call =>
    async (name, ...[args]) => {
      const { method, upload } = endpoints[name];
      const timeout = TIMEOUTS[upload ? 'upload' : method === 'get' ? 'read' : 'write'];
      try {
        const { data } = await http.request({ ...requestFor(name, args), headers, timeout });
        if (typeof data !== 'object') throw new Unreachable();
        return data;
      } catch (error) {
        throw failureOf(error);
      }
    };

  return {
    call: caller({}),
    withToken(token) {
      const headers = { Authorization: `Bearer ${token}` };
      return {
        call: caller(headers),
        live: createLiveSocket(serverUrl, token),
        photoSource: (path) => ({ uri: http.getUri({ url: path, allowAbsoluteUrls: false }), headers }),
      };
    },
    async readDirectory(known) {
      const { status, data, headers } = await http
        .request({
          ...requestFor('listCampuses'),
          headers: known && { 'If-None-Match': known.etag },
          timeout: TIMEOUTS.read,
          validateStatus: (code) => code === 200 || code === 304,
        })
        .catch((error: unknown) => Promise.reject(failureOf(error)));
      if (known && status === 304) return known;
      if (!Array.isArray(data)) throw new Unreachable();
      return { etag: headers.etag, colleges: data };
    },
    isUp: () =>
      http.head(healthUrl(serverUrl), { timeout: TIMEOUTS.health }).then(
        () => true,
        () => false,
      ),
    pageUrl: (page) => http.getUri({ url: `/${page}` }),
  };
}
