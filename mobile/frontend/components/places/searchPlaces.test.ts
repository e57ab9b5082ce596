import { searchPlaces } from './searchPlaces';

const NAMES = [
  'Easton Hall',
  'South Campus Dining Hall',
  'St. Mary’s Hall',
  'Café Olé',
  'A.V. Williams Building',
  'Commons 2',
];

test.each([
  ['  ', NAMES],
  ['DINING south', ['South Campus Dining Hall']],
  ['st marys', ['St. Mary’s Hall']],
  ["mary's", ['St. Mary’s Hall']],
  ['cafe', ['Café Olé']],
  ['av will', ['A.V. Williams Building']],
  ['eastin', ['Easton Hall']],
  ['the williams bldg', ['A.V. Williams Building']],
  ['dinning south', ['South Campus Dining Hall']],
  ['the', []],
  ['4102', []],
  ['zzzz', []],
])('“%s” finds its places', (typed, found) => {
  expect(searchPlaces(NAMES, (name) => name, typed).found).toEqual(found);
});

test.each([
  ['easton 4102', 'Easton Hall', '4102'],
  ['#4102 Eastin Hall', 'Easton Hall', '4102'],
  ['Easton, room B-12', 'Easton Hall', 'B-12'],
  ['commons 2', 'Commons 2', undefined],
  ['easton lounge 4102', 'Easton Hall', '4102'],
  ['commons 2 mailroom', 'Commons 2', undefined],
  ['commons 2 apt 310', 'Commons 2', '310'],
])('“%s” is %s with the room %s', (typed, place, room) => {
  expect(searchPlaces(NAMES, (name) => name, typed)).toEqual({ found: [place], room });
});

describe('when no place has every word', () => {
  const CAMPUS = [
    ...Array.from({ length: 20 }, (_, index) => `Parking Lot ${index + 1}`),
    'Indoor Track',
    'Engineering Annex',
    'Kim Engineering Building',
    'Eppley Recreation Center',
    'School of Public Health',
  ];

  test.each([
    ['eppley gym', ['Eppley Recreation Center']],
    ['epley gym', ['Eppley Recreation Center']],
    ['in front of eppley', ['Eppley Recreation Center']],
    ['parking by eppley', ['Eppley Recreation Center']],
    ['kim engineering lobby', ['Kim Engineering Building', 'Engineering Annex']],
    ['health fair outside kim', ['School of Public Health', 'Kim Engineering Building']],
    ['taco truck', []],
  ])('“%s” goes by its distinctive ones, best first', (typed, found) => {
    expect(searchPlaces(CAMPUS, (name) => name, typed).found).toEqual(found);
  });
});
