import type { z } from 'zod';
import type { PaymentGateway, PaymentOutcome, PaymentRequest } from './payment.gateway';
import { methodAnswer, operationAnswer, setupAnswer } from './payment.protocol';

interface Options {
  url: string;
  key: string;
  timeoutMs?: number;
  /** Hears why an outcome is unknown, so that a wrong key or address shows in the log. */
  onUnknown?: (cause: unknown) => void;
}

class ProviderRefusal extends Error {
  constructor(readonly providerStatus: number) {
    super(`The payment provider answered with status ${providerStatus}`);
  }
}

/** A client for the protocol in docs/payment-protocol.md. */
export function createHttpPaymentGateway(options: Options): PaymentGateway {
  const { url, key: secret, timeoutMs = 10_000, onUnknown } = options;
  const base = `${url.replace(/\/$/, '')}/v1`;

  async function call<T>(method: string, path: string, answer: z.ZodType<T>, body?: object): Promise<T> {
    const response = await fetch(base + path, {
      method,
      headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // Reading a refusal too frees its connection.
    const text = await response.text();
    if (!response.ok) throw new ProviderRefusal(response.status);
    return answer.parse(JSON.parse(text));
  }

  async function operation(method: string, key: string, request?: PaymentRequest): Promise<PaymentOutcome> {
    try {
      return await call(method, `/operations/${encodeURIComponent(key)}`, operationAnswer, request);
    } catch (cause) {
      // Even a 4xx says nothing of an earlier attempt with this key, so it is not a failure.
      onUnknown?.(cause);
      return { status: 'unknown' };
    }
  }

  return {
    startSetup: (setup) => call('POST', '/setups', setupAnswer, setup),
    async describeMethod(token) {
      try {
        return await call('GET', `/methods/${encodeURIComponent(token)}`, methodAnswer);
      } catch (error) {
        if (error instanceof ProviderRefusal && error.providerStatus === 404) return null;
        throw error;
      }
    },
    perform: (key, request) => operation('PUT', key, request),
    lookUp: (key) => operation('GET', key),
  };
}
