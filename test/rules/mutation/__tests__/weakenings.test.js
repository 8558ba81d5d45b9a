import { weakeningsOf } from '../weakenings.js';

describe('weakeningsOf', () => {
  it.each([
    ['does no more to a plain comparison', 'parts[1] == 2', []],
    ['raises a most', 'text.size() <= 1000', ['text.size() <= 1001']],
    ['lowers a least', 'age >= 18', ['age >= 17']],
    ['shortens a wait', "at + duration.value(60, 's') <= now", ["at + duration.value(48, 's') <= now"]],
    ['adds to a list of values', "kind in ['a']", ["kind in ['unlisted', 'a']"]],
    ['adds to a list of fields', "hasOnly(['a'])", ["hasOnly(['unlisted', 'a'])", "hasOnly(['b', 'a'])"]],
    [
      'widens each part of a pattern that must match',
      "id.matches('[a-z]{3,20}')",
      ["id.matches('.{3,20}')", "id.matches('[a-z]{2,20}')", "id.matches('[a-z]{3,21}')"],
    ],
    [
      'narrows a pattern that must not match',
      String.raw`!text.matches('[\\s\\p{Cf}]*')`,
      [String.raw`!text.matches('[\\p{Cf}]*')`, String.raw`!text.matches('[\\s]*')`],
    ],
  ])('makes an operand true and %s', (_title, operand, others) => {
    expect(weakeningsOf(operand, ['a', 'b'])).toEqual(['true', ...others]);
  });
});
