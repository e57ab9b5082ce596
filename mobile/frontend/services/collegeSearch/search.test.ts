import fc from 'fast-check';
import { buildIndex, CollegeIndex } from './buildIndex';
import { MOST_RESULTS } from './best';
import { searchColleges } from './search';

const college = (id, name, city, state, domain, size, fields = {}) => ({
  id,
  name,
  city,
  state,
  domains: [domain],
  size,
  aliases: [],
  active: false,
  ...fields,
});

const colleges = [
  college('twin', 'University of Marlow-Twin Rivers', 'Eastport', 'MN', 'umar.edu', 5),
  college('dunmore', 'University of Marlow-Dunmore', 'Dunmore', 'MN', 'd.umar.edu', 3),
  college('state', 'Marlow State University', 'Kettering', 'MN', 'mstate.edu', 5),
  college('tech', 'Garland Institute of Technology-Main Campus', 'Alder', 'GA', 'gartech.edu', 4),
  college('odile', 'St Odile’s College', 'Northfield', 'VT', 'odile.edu', 1),
  college('brendan', 'Saint Brendan University', 'Harbor', 'MA', 'sbu.edu', 2),
  college('hale', 'Hale & Whitcomb College', 'Lanark', 'PA', 'hw.edu', 2),
  college('farm', 'Tolliver A & M University', 'Tolliver', 'TX', 'tolliver.edu', 4, {
    aliases: ['Ole Tolly/Aggies'],
  }),
  college('belen', 'Universidad de Belén', 'Añasco', 'PR', 'belen.edu', 2),
  college('iowa', 'Corwin College', 'Vernon', 'IA', 'corwincollege.edu', 2),
  college('york', 'Corwin College', 'Ithaca', 'NY', 'corwin-ny.edu', 3),
  college('park', 'Pellam University-Main Campus', 'Park', 'PA', 'pellam.edu', 5),
  college('alto', 'Pellam University-Alto', 'Alto', 'PA', 'pellam.edu', 2),
];

function indexOf(list) {
  const index = new CollegeIndex();
  for (const one of list) index.add(one);
  return index;
}
const index = indexOf(colleges);
const idsFor = (query, within = index) => searchColleges(within, query).map(({ id }) => id);
const check = (property) => fc.assert(property, { seed: 1, numRuns: 200 });

test.each([
  ['umtr', 'twin'],
  ['U.M.T.R.', 'twin'],
  ['um dunmore', 'dunmore'],
  ['garland tech', 'tech'],
  ['ole tolly', 'farm'],
  ['umarlow', 'twin'],
  ['umar dunmore', 'dunmore'],
  ['h&w', 'hale'],
  ['whitc', 'hale'],
  ['marlow', 'twin'],
  ['marlow sta', 'state'],
  ['tolivar', 'farm'],
  ['witco', 'hale'],
  ['marlowstate', 'state'],
  ['dunmore univeristy marlow', 'dunmore'],
  ['saint odiles', 'odile'],
  ['st.brendan', 'brendan'],
  ['hale and whitcomb', 'hale'],
  ['tolliver a&m', 'farm'],
  ['BELEN', 'belen'],
  ['anasco', 'belen'],
  ['corwin', 'york'],
  ['corwin iowa', 'iowa'],
  ['corwin college, IA', 'iowa'],
  ['https://www.gartech.edu/apply', 'tech'],
  ['sam@gart', 'tech'],
])('%s finds %s first', (query, id) => expect(idsFor(query)[0]).toBe(id));

test('a slip that makes another college’s initials is read by the words around it', () => {
  const withInitials = indexOf([
    college('initials', 'University of Alder at Harbor', 'Harbor', 'AL', 'uah.edu', 4),
    college('slip', 'Utah State University', 'Logan', 'UT', 'usu.edu', 4),
  ]);
  expect(idsFor('uah state', withInitials)[0]).toBe('slip');
  expect(idsFor('uah', withInitials)[0]).toBe('initials');
});

test.each([
  ['Sam+x@Mail.UMAR.edu', ['twin']],
  ['sam@d.umar.edu', ['dunmore']],
  ['pellam.edu', ['park', 'alto']],
  ['sam@notumar.edu', []],
  ['umar.edu.example.com', []],
  ['marlow@gmail.com', []],
  ['hogwarts', []],
  ['  ', []],
  ['&', []],
])('%j finds exactly %j', (query, ids) => expect(idsFor(query)).toEqual(ids));

const rivals = indexOf(
  [
    ['Fox Valley Technical College', 'Dale', 'OH', 'evu.edu'],
    ['Eastern Virginia Technical College', 'Shore', 'VA', 'eastern.edu'],
    ['Missouri State University', 'Spring', 'MO', 'most.edu'],
    ['Mississippi State University', 'Stark', 'MS', 'msst.edu'],
    ['Dune College', 'Dune', 'KY', 'dune.edu'],
    ['Sandy College', 'Dune', 'KY', 'sc.kctcs.edu'],
    ['West Amarillo Community College', 'Amarillo', 'TX', 'west.edu'],
    ['Vandermeer University', 'Nash', 'TN', 'vu.edu'],
    ['Marietta College', 'River', 'OH', 'mc.edu'],
    ['Marquette College', 'Lake', 'WI', 'mq.edu'],
    ['SUNY Broome College', 'Bingham', 'NY', 'broome.edu'],
    ['Bingham University', 'Vestal', 'NY', 'bing.edu', 'State University of New York at Bingham'],
    ['Tarrant University', 'Bingham', 'NY', 'tu.edu'],
    ['Amarillo College', 'Amarillo', 'TX', 'ac.edu'],
    ['Texas A&M University', 'Station', 'TX', 'tamu.edu'],
    ['University of Colorado-Aspen', 'Aspen', 'CO', 'uca.edu'],
    ['University of Colorado Boulder', 'Boulder', 'CO', 'colorado.edu'],
    ['Aspen College', 'Aspen', 'CO', 'aspen.edu'],
    ['University of Wisconsin-Stout', 'Stout', 'WI', 'stout.edu'],
    ['University of Wisconsin-Madison', 'Madison', 'WI', 'wisc.edu'],
    ['Corwin College', 'Vernon', 'IA', 'corwin.edu'],
    ['Corwin University', 'San Francisco', 'CA', 'cwu.edu'],
    ...Array.from({ length: 40 }, (_, at) => [`Peak College ${at}`, 'Peak', 'CO', `p${at}.edu`]),
  ].map(([name, city, state, domain, ...aliases]) =>
    college(name, name, city, state, domain, 3, { aliases }),
  ),
);

test.each([
  ['a state’s code inside a name', 'va tech', 'Eastern Virginia Technical College'],
  ['a customary short form', 'miss state', 'Mississippi State University'],
  ['the start of a word as a nickname', 'vandy', 'Vandermeer University'],
  ['a nickname spelled as it is said', 'mizzou', 'Missouri State University'],
  ['the end of a word as a nickname', 'rillo', 'Amarillo College'],
  ['a spelling by ear', 'markette', 'Marquette College'],
  ['the initials of an alias', 'suny bingham', 'Bingham University'],
  ['a system that only the domain names', 'kctcs dune', 'Sandy College'],
  ['“cc” for a community college', 'amarillo cc', 'West Amarillo Community College'],
  ['two single letters run together', 'texas am', 'Texas A&M University'],
  ['initials turned round', 'cu aspen', 'University of Colorado-Aspen'],
  ['a city’s initials', 'corwin sf', 'Corwin University'],
  ['the campus whose domain is the name', 'colorado university', 'University of Colorado Boulder'],
  ['a domain that starts the name', 'university of wisc', 'University of Wisconsin-Madison'],
  ['a name before a nearby place', 'tarrant aspen', 'Tarrant University'],
  ['a name beside a word that matches nothing', 'colorado buffaloes', 'University of Colorado Boulder'],
])('among close rivals it understands %s: %s', (_, query, name) =>
  expect(idsFor(query, rivals)[0]).toBe(name),
);

test('of two equal matches, the open campus comes first', () => {
  const twins = [false, true].map((active) =>
    college(`${active}`, 'Elm College', 'Elm', 'OH', 'elm.edu', 2, { active }),
  );
  expect(idsFor('elm', indexOf(twins))).toEqual(['true', 'false']);
});

const named = fc.constantFrom(...colleges.map(({ name }) => name));
const firstName = (query) => searchColleges(index, query)[0]?.name;

test('any name is found with a letter dropped or two swapped', () =>
  check(
    fc.property(named, fc.nat(), fc.boolean(), (name, place, swap) => {
      const at = place % (name.length - 1);
      expect(firstName(name.slice(0, at) + name[at + 1] + (swap ? name[at] : '') + name.slice(at + 2))).toBe(
        name,
      );
    }),
  ));

test('any name is found with its words in any order', () => {
  const shuffled = named.chain((name) => {
    const words = name.split(/[ -]/);
    return fc.tuple(fc.constant(name), fc.shuffledSubarray(words, { minLength: words.length }));
  });
  check(fc.property(shuffled, ([name, words]) => void expect(firstName(words.join(' '))).toBe(name)));
});

test('a college stays in the list at each letter of its name', () => {
  for (const { id, name } of colleges)
    for (let length = 1; length <= name.length; length++) expect(idsFor(name.slice(0, length))).toContain(id);
});

test('any text gives a list without repeats', () =>
  check(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem({ maxCount: 60 })), (text) => {
      expect(idsFor(text)).toEqual([...new Set(idsFor(text))]);
    }),
  ));

test('a large index is built in slices, between which other work runs', async () => {
  const many = Array.from({ length: 450 }, (_, at) =>
    college(`${at}`, `Elm College ${at}`, 'Elm', 'OH', `e${at}.edu`, 1),
  );
  const order = [];
  const building = buildIndex(many).finally(() => order.push('built'));
  setTimeout(() => order.push('key press'));
  await jest.runAllTimersAsync();
  expect(order).toEqual(['key press', 'built']);
  expect(idsFor('elm', await building)).toHaveLength(MOST_RESULTS);
  expect(idsFor('elm 449', await building)[0]).toBe('449');
});

test('one letter lists the colleges that start with it, the largest first', () => {
  expect(idsFor('C')).toEqual(['york', 'iowa']);
  expect(idsFor('m')).toEqual(['state']);
});

const crowd = ['Beauty College', 'Academy College', 'Texas College'].flatMap((kind) =>
  Array.from({ length: 400 }, (_, at) =>
    college(`${kind} ${at}`, `${kind} ${at}`, 'Elm', 'OH', 'elm.edu', 3),
  ),
);
const small = college('small', 'Texas Beauty Academy', 'Quill', 'TX', 'tba.edu', 1);
const large = college('large', 'Rowan College', 'Elm', 'OH', 'rowan.edu', 5);

test('a word that many share finds the largest, and several such words find a small college', async () => {
  const crowded = buildIndex([small, ...crowd, large]);
  await jest.runAllTimersAsync();
  for (const query of ['co', 'college']) expect(idsFor(query, await crowded)[0]).toBe('large');
  for (const query of ['academy beauty texas', 'beauty quill', 'aca bea tex'])
    expect(idsFor(query, await crowded)[0]).toBe('small');
});

test('the largest colleges can be searched first, and the same search later finds the rest', async () => {
  let early;
  const building = buildIndex([small, ...crowd, large], (part) => {
    early = ['rowan', 'quill'].map((query) => idsFor(query, part));
  });
  await jest.runAllTimersAsync();
  expect(early).toEqual([['large'], []]);
  expect(idsFor('quill', await building)).toEqual(['small']);
});
