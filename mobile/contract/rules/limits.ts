export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const CURRENCY = 'USD';

export const LIMITS = {
  activeJobs: 3,
  activeOrders: 10,
  giveBacksPerDay: 3,
  savedLocations: 50,
  waitlists: 5,
  placesPerCampus: 5000,

  estimateCents: 100_00,
  actualCostCents: 150_00,
  tipCents: 50_00,
  /** Card processors refuse smaller charges. */
  minimumChargeCents: 50,
  unrecoveredTipCutCents: 20_00,

  itemPounds: 15,
  itemValueCents: 200_00,
  handoffCodeDigits: 4,
  handoffCodeTries: 5,

  signInCodeDigits: 6,
  signInCodeTriesPerHour: 5,
  codeMailsPerHour: 6,
  passwordTriesPerHour: 10,
  passwordMinChars: 8,
  /** bcrypt reads no further. */
  passwordMaxBytes: 72,

  nameChars: 80,
  placeChars: 120,
  descriptionChars: 500,
  noteChars: 300,
  messageChars: 1000,
  reportChars: 1000,

  photosPerOrder: 3,
  photoBytes: 8 * 1024 * 1024,
  photoPixels: 50_000_000,
  bodyBytes: 32 * 1024,
  pageSize: 200,
} as const;

export const WINDOWS = {
  openOrder: HOUR,
  readyAhead: 3 * HOUR,
  costAnswer: 10 * MINUTE,
  nobodyThere: 5 * MINUTE,
  stall: 45 * MINUTE,
  tipChange: DAY,
  purchaseClaim: DAY,
  linkAfterEnd: DAY,
  unclaimedHold: 15 * MINUTE,
  unclaimedPhoto: DAY,
  payoutRetry: HOUR,
  signInCode: 10 * MINUTE,
  unprovenSignUp: DAY,
  session: 30 * DAY,
} as const;

export const PAYOUT_RETRIES = 24;
