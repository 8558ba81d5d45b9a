import { birthDateSchema, isAdult } from '../age.js';

test.each([
  ['the day before an 18th birthday', '2009-06-15', '2027-06-14T23:59Z', 0, false],
  ['an 18th birthday', '2009-06-15', '2027-06-15T00:00Z', 0, true],
  ['that morning in Auckland, while it is still the day before in UTC', '2009-06-15', '2027-06-14T13:00Z', 720, true],
  ['the evening before in Los Angeles', '2009-06-15', '2027-06-15T02:00Z', -420, false],
  ['28 February for someone born on the 29th', '2008-02-29', '2026-02-28T12:00Z', 0, false],
  ['1 March for someone born on 29 February', '2008-02-29', '2026-03-01T00:00Z', 0, true],
  ['a date of birth in the future', '2030-01-01', '2027-01-01T00:00Z', 0, false],
])('age is right on %s', (_, birthDate, now, utcOffset, adult) => {
  expect(isAdult(birthDate, Date.parse(now), utcOffset)).toBe(adult);
});

test.each(['', '2001-02-29', '1990-4-2', '12/04/1990', '0090-04-12'])('"%s" is no date of birth', (typed) => {
  expect(birthDateSchema.safeParse(typed).success).toBe(false);
});
