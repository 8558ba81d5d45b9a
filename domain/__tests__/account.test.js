import { codeSchema, emailSchema, handleSchema } from '../account.js';

test('what people type is tidied', () => {
  expect(emailSchema.parse(" Ann.O'Neil+TV@Example.co.uk\u00a0")).toBe("ann.o'neil+tv@example.co.uk");
  expect(codeSchema.parse(' 012-345 ')).toBe('012345');
  expect(handleSchema.parse('Night_Owl9 ')).toBe('Night_Owl9');
});

test.each([
  'ann', 'ann@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com', 'A <a@example.com>',
])('%j is not one address', (typed) => {
  expect(emailSchema.safeParse(typed).success).toBe(false);
});

test.each([
  ['ab', 'Use at least 3 characters.'],
  ['a'.repeat(21), 'Use at most 20 characters.'],
  ['zoë', 'Use only letters, digits and underscores.'],
  ['__ann__', "A handle can't both start and end with two underscores."],
  ['a/b', 'Use only letters, digits and underscores.'],
])('the handle %j is refused with its reason', (typed, reason) => {
  expect(handleSchema.safeParse(typed).error.issues[0].message).toBe(reason);
});
