import { nearestTimeOfDay } from './readyTime';

const at = (day, hours, minutes) => new Date(2026, 9, day, hours, minutes);

test.each([
  ['later today', at(5, 12, 0), at(5, 12, 30), at(5, 12, 30)],
  ['after midnight', at(5, 23, 50), at(5, 0, 15), at(6, 0, 15)],
  ['before midnight, on a picker that opened on tomorrow', at(5, 23, 50), at(6, 23, 55), at(5, 23, 55)],
  ['just passed', at(5, 12, 0), at(5, 11, 55), at(5, 11, 55)],
  ['just passed, yesterday', at(5, 0, 5), at(5, 23, 55), at(4, 23, 55)],
])('a time of day %s', (_name, now, picked, meant) => {
  expect(nearestTimeOfDay(picked, now)).toEqual(meant);
});
