import { z } from 'zod';
import { domainList } from '../campuses/values';
import { refuseFile } from './table';

const PublishedList = z.array(z.object({ domains: z.array(z.string()), web_pages: z.array(z.string()) }));

function siteOf(webAddress: string): { host: string; isHomePage: boolean } | null {
  const address = `https://${webAddress.trim().replace(/^\w+:\/\//, '')}`;
  if (!URL.canParse(address)) return null;
  const { hostname, pathname } = new URL(address);
  const host = hostname.replace(/^www\d*\./, '');
  return z.regexes.domain.test(host) ? { host, isHomePage: pathname === '/' } : null;
}

/** Email domains by web site. */
export type DomainIndex = Map<string, string[]>;

function parseList(bytes: Buffer) {
  try {
    return PublishedList.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw refuseFile(
      'The domains file must be a JSON list whose entries each have “domains” and “web_pages”',
    );
  }
}

/** Reads Hipo's university-domains-list. */
export function readDomainIndex(bytes: Buffer): DomainIndex {
  const byDomain: DomainIndex = new Map();
  const byHomePage: DomainIndex = new Map();
  for (const entry of parseList(bytes)) {
    const domains = entry.domains.flatMap((domain) => domainList.safeParse(domain).data ?? []);
    for (const domain of domains) byDomain.set(domain, [domain]);
    // A page deep in a site says nothing of who owns that site.
    for (const site of entry.web_pages.map(siteOf)) {
      if (!site?.isHomePage || domains.length === 0) continue;
      if (!byHomePage.get(site.host)?.includes(site.host)) byHomePage.set(site.host, domains);
    }
  }
  return new Map([...byDomain, ...byHomePage]);
}

/** The listed domains of a college's site, or of the .edu site above it. Otherwise the site's own name, as a guess. */
export function domainsForSite(
  webAddress: string,
  index: DomainIndex,
): { domains: string[]; domainsSuggested: boolean } | null {
  const host = siteOf(webAddress)?.host;
  if (!host) return null;
  const labels = host.split('.');
  const sites = host.endsWith('.edu')
    ? labels.slice(0, -1).map((_, start) => labels.slice(start).join('.'))
    : [host];
  const domains = sites.map((site) => index.get(site)).find(Boolean);
  return { domains: domains ?? [host], domainsSuggested: !domains };
}
