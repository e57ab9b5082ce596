import { field, LIMITS, PLACE_KINDS, type PlaceKind } from '@quadhop/contract';
import { z } from 'zod';

// Values as operators type them, in a command or in a file.

/** What stays the same however a name is capitalized, accented or punctuated. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

const read = <T>(parse: (text: string) => T | undefined, complaint: (text: string) => string) =>
  z.string().transform((text, context) => {
    const value = parse(text.normalize('NFKC').trim());
    if (value === undefined) context.addIssue({ code: 'custom', message: complaint(text.trim()) });
    return value ?? z.NEVER;
  });

export const placeName = field
  .line(LIMITS.placeChars, 'The name is empty')
  .overwrite((name) => name.normalize('NFC'));

function degrees(label: string, [positive, negative]: string) {
  const form = new RegExp(
    `^([-+−–]?)((?:\\d{1,3}(?:[.,]\\d*)?|[.,]\\d+)(?:E[-+]?\\d{1,2})?)\\s*°?\\s*([${positive}${negative}]?)$`,
  );
  return read(
    (text) => {
      const [, sign, digits, side] = form.exec(text.toUpperCase()) ?? [];
      if (!digits || (sign && side)) return undefined;
      return Number(digits.replace(',', '.')) * (side === negative || (sign && sign !== '+') ? -1 : 1);
    },
    (text) =>
      text ? `The ${label} “${text}” is not in decimal degrees, like -76.94` : `The ${label} is empty`,
  );
}

/** Not yet checked for range, so that a swapped pair can be recognized as one. */
export const latitude = degrees('latitude', 'NS');
export const longitude = degrees('longitude', 'EW');

const KINDS = new Map<string, PlaceKind>([
  ...PLACE_KINDS.map((kind) => [nameKey(kind), kind] as const),
  ['dining', 'dining_hall'],
  ['mail', 'mail_room'],
]);

export const placeKind = read(
  (text) => KINDS.get(nameKey(text)),
  (text) => `The kind “${text}” is not one of ${PLACE_KINDS.join(', ')}`,
);

export const domainList = read(
  (text) => {
    const domains = [
      ...new Set(
        text
          .toLowerCase()
          .split(/[|;,\s]+/)
          .map((domain) => domain.replace(/^(@|www\.)/, '')),
      ),
    ].filter(Boolean);
    return domains.length > 0 && domains.every((domain) => z.regexes.domain.test(domain))
      ? domains
      : undefined;
  },
  (text) => `“${text}” is not a list of email domains, like umd.edu`,
);

/** The federal directory also separates aliases by commas, slashes and double spaces. */
export const aliasList = field.text(2000).transform((text) => {
  const aliases = text
    .split(text.includes('|') ? '|' : /[;,/]|\s{2,}/)
    .map((alias) => alias.trim().replace(/\s+/g, ' '));
  return [...new Set(aliases)].filter((alias) => /\p{L}/u.test(alias) && !/^(inc|llc)\.?$/i.test(alias));
});

export const sizeClass = read(
  // The federal directory marks an unknown size with a negative number.
  (text) => (/^(-\d|[0-5])([.,]0+)?$/.test(text) ? Math.max(0, parseInt(text)) : undefined),
  (text) => `The size “${text}” is not a class from 1 to 5`,
);

export const radiusKm = read(
  (text) => [Number(text.replace(',', '.').replace(/\s*km$/i, ''))].find((km) => km >= 0.1 && km <= 25),
  (text) => `“${text}” is not a radius from 0.1 to 25 km`,
);

function canonicalZone(timeZone: string): string | undefined {
  try {
    // An abbreviation such as EST would ignore daylight saving.
    return timeZone.includes('/')
      ? new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone
      : undefined;
  } catch {
    return undefined;
  }
}

export const timeZone = read(
  (text) => (text.toUpperCase() === 'UTC' ? 'UTC' : canonicalZone(text.replaceAll(' ', '_'))),
  (text) => `“${text}” is not a time zone, like America/New_York`,
);
