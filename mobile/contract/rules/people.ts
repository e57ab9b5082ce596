import { parsePhoneNumberFromString } from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/min/metadata';

/** The number in E.164, or null. One without a country code is read as American. */
export function parsePhone(text: string): string | null {
  // The library reads neither "(+44)" nor the invisible marks of a number copied from a contact card.
  const plain = text.replace(/[()\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').trim();
  const phone = parsePhoneNumberFromString(plain, { defaultCountry: 'US', extract: false }, metadata);
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164, metadata);
  if (!phone) return e164;
  return phone.countryCallingCode === '1' ? phone.formatNational() : phone.formatInternational();
}

export const firstName = (name: string): string => name.trim().split(/\s+/)[0] ?? '';
