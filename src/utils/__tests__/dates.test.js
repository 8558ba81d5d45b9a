import { DAY, HOUR, MINUTE } from '../../../domain/durations.js';
import { ageOf, clockTime, dayAndTime, dayName, isUnaired } from '../dates.js';

const NOW = new Date(2027, 0, 8, 0, 30).getTime();

test('days are named by the calendar, not by how many hours ago they were', () => {
  expect([0, -HOUR, -3 * DAY, -10 * DAY].map((shift) => dayName(NOW + shift, NOW)))
    .toEqual(['Today', 'Yesterday', '5 January', '29 December 2026']);
  expect(dayAndTime(NOW + DAY, NOW)).toBe(`tomorrow, ${clockTime(NOW)}`);
});

test('an age is given in its largest whole unit', () => {
  expect([-MINUTE, 59_000, 4 * MINUTE, 2.9 * HOUR, 3 * DAY].map((age) => ageOf(NOW - age, NOW)))
    .toEqual(['now', 'now', '4 min', '2 h', '3 d']);
});

test('an episode is unaired until its day begins, and one with no date is not', () => {
  expect(['2027-01-09', '2027-01-08', null].map((airDate) => isUnaired({ airDate }, NOW)))
    .toEqual([true, false, false]);
});
