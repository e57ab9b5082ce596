import { z } from 'zod';

const isSecure = (address: string) => {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
};

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}`, abort: true });
const webAddress = address(/^https?$/, 'https://example.com')
  .refine(isSecure, 'must use https, unless it is on this machine')
  .transform((url) => url.replace(/\/+$/, ''));
const secret = (length: number) =>
  z
    .string()
    .refine(
      (value) => value.length >= length && new Set(value).size >= 8,
      `is too weak: use at least ${length} random characters (openssl rand -base64 32)`,
    );

const DatabaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user@host/quadhop'),
});

const Settings = DatabaseSettings.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  PUBLIC_URL: webAddress,
  /** How many proxies stand in front of the server. */
  TRUSTED_PROXIES: z.coerce.number('must be a number').int().min(0).default(0),
  SECRET_KEY: secret(32),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  PAYMENTS_URL: webAddress,
  PAYMENTS_KEY: secret(16),
  COURIER_API_KEY: z.string().optional(),
  COURIER_BASE_URL: webAddress.optional(),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  OPERATOR_EMAIL: z.email('must be an email address'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.output<typeof Settings>;

type Environment = Record<string, string | undefined>;

function read<S extends z.ZodType>(schema: S, environment: Environment): z.output<S> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is not set'}`;
  });
  throw new Error(problems.join('\n'));
}

/** Throws an error that names each missing or bad setting. */
export const readSettings = (environment: Environment): Settings => read(Settings, environment);

export const readDatabaseUrl = (environment: Environment): string =>
  read(DatabaseSettings, environment).DATABASE_URL;
