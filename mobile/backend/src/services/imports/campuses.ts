import { distanceMeters, field, LIMITS, parseOrRefuse, Refusal } from '@quadhop/contract';
import { Campus } from '../../models';
import { checkInhabited } from '../campuses/position';
import {
  aliasList,
  domainList,
  latitude,
  longitude,
  nameKey,
  placeName,
  sizeClass,
} from '../campuses/values';
import { domainsForSite, type DomainIndex } from './domains';
import { compare, type ImportPlan } from './plan';
import { POSITION_HEADINGS, readRows } from './rows';

/** Ours first, then the usual synonyms and those of the federal IPEDS directory. */
const HEADINGS = {
  name: [
    'name',
    'instnm',
    'collegename',
    'institutionname',
    'schoolname',
    'college',
    'institution',
    'university',
    'school',
  ],
  aliases: ['aliases', 'ialias', 'alias', 'nicknames'],
  city: ['city', 'town'],
  state: ['state', 'stabbr', 'province'],
  domains: ['emaildomains', 'emaildomain', 'domains', 'domain'],
  site: ['webaddr', 'website', 'webaddress', 'url'],
  size: ['size', 'instsize'],
  sourceId: ['unitid'],
  sector: ['sector'],
  activity: ['cyactive'],
  ...POSITION_HEADINGS,
};

/** Namesakes with no state to tell them apart are one college only within this distance. */
const SAME_TOWN_METERS = 50_000;

const optionalLine = field.line(LIMITS.placeChars).transform((text) => text.normalize('NFC') || undefined);
const unusable = (message: string) => new Refusal('invalid', { message });

function parseCollege(values: Record<keyof typeof HEADINGS, string>, index: DomainIndex) {
  if (values.sourceId && values.sector === '0') throw unusable('An administrative office, not a campus');
  if (values.sourceId && values.activity === '3') throw unusable('Closed or merged');
  const college = {
    name: parseOrRefuse(placeName, values.name),
    lat: parseOrRefuse(latitude, values.lat),
    lng: parseOrRefuse(longitude, values.lng),
    aliases: values.aliases ? parseOrRefuse(aliasList, values.aliases) : undefined,
    city: parseOrRefuse(optionalLine, values.city),
    state: parseOrRefuse(
      optionalLine,
      values.state.replace(/^(\w)\.?(\w)\.?$/, (_, a, b) => (a + b).toUpperCase()),
    ),
    size: values.size ? parseOrRefuse(sizeClass, values.size) : undefined,
    sourceId: parseOrRefuse(optionalLine, values.sourceId),
  };
  const mail = values.domains
    ? { domains: parseOrRefuse(domainList, values.domains), domainsSuggested: false }
    : domainsForSite(values.site, index);
  if (!mail) throw unusable('No email domain or web address');
  return { ...college, ...mail };
}
type College = ReturnType<typeof parseCollege>;

export const readColleges = (bytes: Buffer, index: DomainIndex = new Map()) =>
  readRows(bytes, {
    headings: HEADINGS,
    required: ['name', 'lat', 'lng'],
    parse: (values) => parseCollege(values, index),
    checkPosition: checkInhabited,
    identify: ({ sourceId, name, state, city }) => sourceId ?? nameKey([name, state, city].join()),
  });

function gap(college: College, campus: Campus): number | null {
  if (college.sourceId && campus.sourceId) return college.sourceId === campus.sourceId ? -1 : null;
  const meters = distanceMeters(college, { lat: campus.centerLat, lng: campus.centerLng });
  return college.state === campus.state || meters < SAME_TOWN_METERS ? meters : null;
}

const campusFields = ({ lat, lng, ...college }: College) => ({ ...college, centerLat: lat, centerLng: lng });

export async function planCampusImport(bytes: Buffer, index?: DomainIndex): Promise<ImportPlan> {
  const { rows, problems } = readColleges(bytes, index);
  const { fresh, updates, summary } = compare(rows, await Campus.findAll({ raw: true }), {
    keysOf: (item) =>
      [item.sourceId, item.name, 'formerName' in item && item.formerName].flatMap((key) =>
        key ? nameKey(key) : [],
      ),
    gap,
    // A guess never replaces a known domain.
    wanted: (college, campus) => ({
      ...campusFields(college),
      ...(college.domainsSuggested &&
        !campus.domainsSuggested && { domains: undefined, domainsSuggested: undefined }),
    }),
  });
  const guessed = fresh.filter((college) => college.domainsSuggested).length;

  return {
    ...summary,
    problems,
    notes:
      guessed > 0
        ? [`${guessed} have only a domain suggested by their web address, to be confirmed on opening.`]
        : [],
    async apply() {
      const complete = fresh
        .map(campusFields)
        .map(({ aliases = [], city = '', state = '', size = 0, ...campus }) => ({
          ...campus,
          aliases,
          city,
          state,
          size,
        }));
      await Campus.bulkCreate(complete, { returning: false });
      for (const { item, changes } of updates)
        await Campus.update(changes, { where: { id: item.id, edited: false } });
    },
  };
}
