import { searchPlaces } from './searchPlaces';

const NAMES = [
  'Easton Hall',
  'South Campus Dining Hall',
  'St. Mary’s Hall',
  'Café Olé',
  'A.V. Williams Building',
];

test.each([
  ['  ', NAMES],
  ['DINING south', ['South Campus Dining Hall']],
  ['st marys', ['St. Mary’s Hall']],
  ["mary's", ['St. Mary’s Hall']],
  ['cafe', ['Café Olé']],
  ['av will', ['A.V. Williams Building']],
  ['eastin', ['Easton Hall']],
  ['zzzz', []],
])('“%s” finds its places', (typed, found) => {
  expect(searchPlaces(NAMES, (name) => name, typed)).toEqual(found);
});
