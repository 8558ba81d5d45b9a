import { cleanText } from '../messages.js';

test.each([
  ['spaces of any kind at the ends', '\u00a0 hi\u3000', 'hi'],
  ['Windows line breaks', 'a\r\nb\rc', 'a\nb\nc'],
  ['control characters', 'a\u0000b\u001b', 'ab'],
  ['half an emoji', 'ok \ud83d', 'ok'],
  ['joined emoji', '👩‍👩‍👧', '👩‍👩‍👧'],
  ['nothing that can be seen', '\u200b\u3164\u2060 \n', ''],
])('text with %s is stored cleanly', (_, typed, stored) => {
  expect(cleanText(typed)).toBe(stored);
});
