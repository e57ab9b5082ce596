import { isRefusal } from '@quadhop/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readColleges } from './campuses';
import { readPlaces } from './places';

const area = { centerLat: 40, centerLng: -75, radiusKm: 3 };
const read = (text) => readPlaces(Buffer.from(text), area);

const clean = [
  { name: 'Café Noël', lat: 40.001, lng: -75.002, kind: 'dining_hall' },
  { name: 'Smith, Jones Hall', lat: 40.01, lng: -75 },
];

test.each(
  Object.entries({
    commas: 'name,lat,lng,kind\nCafé Noël,40.001,-75.002,dining_hall\n"Smith, Jones Hall",40.01,-75,\n',
    'semicolons and decimal commas':
      'name;lat;lng;kind\nCafé Noël;40,001;-75,002;Dining Hall\nSmith, Jones Hall;40,01;-75;',
    'tabs, a byte-order mark and CRLF':
      '\ufeffname\tlat\tlng\tkind\r\nCafé Noël\t40.001\t-75.002\tdining\r\nSmith, Jones Hall\t40.01\t-75\t\r\n',
    'tabs around an empty cell':
      'name\tkind\tlat\tlng\nCafé Noël\tdining\t40.001\t-75.002\nSmith, Jones Hall\t\t40.01\t-75\n',
    'a title, empty rows and synonyms':
      'Our buildings,,,\n\n LONG ,Building Name,Type,Latitude\n-75.002,Café Noël,dining-hall,40.001\n,,,\n-75, "Smith, Jones Hall",,40.01\n\n',
    'hemispheres and exponents':
      'name|lat|lng|kind\nCafé Noël|40.001° N|75.002° W|DINING_HALL\nSmith, Jones Hall|4.001E+01|−75|',
  }),
)('reads a file with %s', (_form, text) => {
  expect(read(text)).toEqual({ rows: clean, problems: [] });
});

test('names each unusable row by its line and cause', () => {
  const { rows, problems } = read(
    [
      'name,lat,lng,kind',
      '"Two',
      'lines",40,-75,',
      '',
      ',40,-75,',
      'Far,41,-75,',
      'Odd,40,-75,gym',
      'Split,40,01,-75,01',
      'Word,n/a,-75,',
      'Turned,-75,40,',
      'Two lines,40,-75,',
    ].join('\r\n'),
  );
  expect(rows).toEqual([{ name: 'Two lines', lat: 40, lng: -75 }]);
  expect(problems.map(({ line, cause }) => `${line} ${cause}`)).toEqual([
    '5 The name is empty',
    expect.stringMatching(/^6 Outside the delivery area: 111.2 km/),
    expect.stringMatching(/^7 The kind “gym”/),
    expect.stringMatching(/^8 More values than columns/),
    expect.stringMatching(/^9 The latitude “n\/a”/),
    '10 Latitude and longitude are swapped',
    '11 Repeats line 2',
  ]);
});

test.each([
  ['name,LAT,LONG\nA,-75,40\nB,-75.001,40', /swapped in 2 of 2 rows/],
  ['name,lat,lng\nA,50,8\nB,50,9', /2 of 2 rows cannot be used/],
  ['name,lat\nA,40', /No column is headed lng/],
  ['name,lat,lng,Lat\nA,40,-75,41', /Two columns are headed “lat”/],
  ['name,lat,lng\n"A,40,-75\nB,40,-75', /not sound CSV/],
  ['name,lat,lng\n', /no rows/],
  ['', /empty/],
  [Buffer.from('name,lat,lng\nCafé,40,-75', 'latin1'), /Line 2 is not UTF-8/],
])('refuses a file that is wrong as a whole: %#', (text, cause) => {
  expect(() => read(text)).toThrow(cause);
});

test('any file gives storable rows or a refusal', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ',',
      ',',
      ';',
      '\t',
      '"',
      '\n',
      '\r',
      '\0',
      '40',
      '-75',
      '1e9',
      'a.edu',
      '\nA,40,-75,a.edu',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const file = fc.oneof(
    fc
      .array(piece, { maxLength: 40, size: 'max' })
      .map((pieces) => Buffer.from(`name,lat,lng,domains\n${pieces.join('')}`)),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
  fc.assert(
    fc.property(
      file,
      fc.constantFrom(read, (bytes) => readColleges(bytes)),
      (bytes, reader) => {
        try {
          return reader(bytes).rows.every(
            ({ name, lat, lng }) => /^[^\p{Cc}]+$/u.test(name) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180,
          );
        } catch (error) {
          return isRefusal(error, 'invalid');
        }
      },
    ),
    { numRuns: 1000 },
  );
});
