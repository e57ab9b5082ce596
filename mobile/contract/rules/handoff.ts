import { LIMITS } from './limits';

export const PARTIES = ['sender', 'recipient'] as const;
export type Party = (typeof PARTIES)[number];

export const ITEM_SIZES = ['pocket', 'backpack', 'two_hands'] as const;
export type ItemSize = (typeof ITEM_SIZES)[number];

export const NO_CODE_REASONS = ['no_link', 'no_phone', 'code_refused', 'someone_else'] as const;
export type NoCodeReason = (typeof NO_CODE_REASONS)[number];

export const HANDOFF_CODE = new RegExp(`^\\d{${LIMITS.handoffCodeDigits}}$`);

const QR_PREFIX = 'Quadhop code ';

export const codeToQr = (code: string): string => QR_PREFIX + code;

/** Null for any QR code that is not one of ours. */
export function codeFromQr(text: string): string | null {
  const code = text.slice(QR_PREFIX.length);
  return text.startsWith(QR_PREFIX) && HANDOFF_CODE.test(code) ? code : null;
}
