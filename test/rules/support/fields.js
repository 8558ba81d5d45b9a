import { Bytes } from 'firebase/firestore';
import { can, cannot } from './cases.js';
import { BEN } from './people.js';
import { FUTURE, PAST } from './world.js';

// Tables of values, each under the words that finish a title.
export const NOT_THE_CALLER = { 'another member': BEN, null: null };
export const NOT_NOW = { 'in the past': PAST, 'in the future': FUTURE, 'a number': 1 };
export const NOT_A_BOOLEAN = { 'a text': 'true', 'a number': 1, null: null };
export const NOT_A_TEXT = {
  'a number': 7,
  'a list': ['a'],
  'a map': { a: 'a' },
  bytes: Bytes.fromBase64String('YQ=='),
};

export const ofLength = (length) => ({ [`of length ${length}`]: 'a'.repeat(length) });

export const AN_ID = { ...ofLength(1), ...ofLength(128), 'letters, digits and hyphens': 'Az-09' };
export const NOT_AN_ID = { ...ofLength(0), ...ofLength(129), 'two ids joined': 'a_b', ...NOT_A_TEXT };

const without = (data, field) => Object.fromEntries(Object.entries(data).filter(([name]) => name !== field));

// Changes one field at a time in `valid`, the least that `write` may send, so a refusal has no other cause.
export const fieldCases = (noun, { valid, write, accepted = {}, refused, given }) => {
  const tryValues = (expectation, table) => Object.entries(table).flatMap(([field, values]) => (
    Object.entries(values).map(([words, value]) => (
      expectation(`write ${noun} whose ${field} is ${words}`, write({ ...valid, [field]: value }), { given })
    ))
  ));

  return [
    can(`write ${noun} with just the required fields`, write(valid), { given }),
    cannot(`write ${noun} with an unlisted field`, write({ ...valid, unlisted: true }), { given }),
    ...Object.keys(valid).map((field) => (
      cannot(`write ${noun} with no ${field}`, write(without(valid, field)), { given })
    )),
    ...tryValues(can, accepted),
    ...tryValues(cannot, refused),
  ];
};
