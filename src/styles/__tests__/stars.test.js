import { starOf } from '../stars.js';
import { STAR_COLORS } from '../theme.js';

test("a person's star is the same each time in one room, and elsewhere in another", () => {
  expect(starOf('ann', 'e1')).toEqual(starOf('ann', 'e1'));
  expect(starOf('ann', 'e2').x).not.toBe(starOf('ann', 'e1').x);
});

test('ids that differ by one character still spread over the whole sky and every colour', () => {
  const stars = Array.from({ length: 100 }, (_, index) => starOf(`user${index}`, 'e1'));
  expect(new Set(stars.map(({ color }) => color))).toEqual(new Set(STAR_COLORS));
  expect(new Set(stars.map(({ x, y }) => `${Math.floor(x * 3)},${Math.floor(y * 3)}`)).size).toBe(9);
});
