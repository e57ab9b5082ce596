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
  ['commons 2 apt 310', 'Commons 2', '310'],
])('“%s” is %s with the room %s', (typed, place, room) => {
  expect(searchPlaces(NAMES, (name) => name, typed)).toEqual({ found: [place], room });
});
