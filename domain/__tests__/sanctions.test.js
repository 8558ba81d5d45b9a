import fc from 'fast-check';
import { DAY } from '../durations.js';
import { SANCTIONS } from '../reports.js';
import { afterSanction, GOOD_STANDING, isSuspended } from '../sanctions.js';

test('a suspension of 7 days ends by itself, and a warning after that is only a warning', () => {
  const suspended = afterSanction(GOOD_STANDING, 'suspendWeek', 0);
  expect([7 * DAY - 1, 7 * DAY].map((now) => isSuspended(suspended, now))).toEqual([true, false]);
  expect(afterSanction(suspended, 'warn', 8 * DAY)).toEqual({ status: 'warned', suspendedUntil: null });
});

test('no sanction frees an account at a time when it would have been suspended', () => {
  const history = fc.array(fc.tuple(fc.constantFrom(...SANCTIONS), fc.nat(10 * DAY), fc.nat(10 * DAY)));
  fc.assert(fc.property(history, (steps) => {
    let account = GOOD_STANDING;
    let now = 0;
    for (const [sanction, wait, ahead] of steps) {
      now += wait;
      const was = isSuspended(account, now + ahead);
      account = afterSanction(account, sanction, now);
      expect(isSuspended(account, now + ahead) || !was).toBe(true);
    }
  }), { seed: 7 });
});
