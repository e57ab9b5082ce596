import type { Settings } from '../mobile/backend/src/settings';

/** Everything but the addresses. These keys are public, and guard only test data. */
export const devSettings = {
  TRUSTED_PROXIES: 0,
  SECRET_KEY: 'development',
  PAYMENTS_KEY: 'sandbox',
  MAIL_FROM: 'Quadhop <hello@quadhop.example>',
  OPERATOR_NAME: 'Quadhop Development',
  OPERATOR_ADDRESS: '1 College Green, Alder Hill, PA',
  OPERATOR_EMAIL: 'operator@quadhop.example',
  LOG_LEVEL: 'warn',
} satisfies Partial<Settings>;
