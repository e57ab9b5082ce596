/** The form under which an address is unique: letter case and a `+tag` make no new one. */
export const canonicalEmail = (email: string): string =>
  email
    .trim()
    .toLowerCase()
    .replace(/(.)\+[^@]*@/, '$1@');

export const domainOf = (email: string): string => canonicalEmail(email).replace(/^.*@/, '');

const ALUMNI_LABEL = /^alum(n(i|ae|a|us)|s)?$/;

/**
 * The domains under which an address may belong to a campus, closest first:
 * terpmail.umd.edu, then umd.edu. An alumni address has none.
 */
export function schoolDomainsOf(email: string): string[] {
  const labels = domainOf(email).split('.');
  if (labels.slice(0, -2).some((label) => ALUMNI_LABEL.test(label))) return [];
  return labels.slice(0, -1).map((_, start) => labels.slice(start).join('.'));
}

/** The campuses that hold the closest match to the address. Several may share it. */
export function campusesForEmail<C extends { domains: readonly string[] }>(
  email: string,
  campuses: readonly C[],
): C[] {
  for (const domain of schoolDomainsOf(email)) {
    const holders = campuses.filter((campus) => campus.domains.includes(domain));
    if (holders.length > 0) return holders;
  }
  return [];
}
