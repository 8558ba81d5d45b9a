import fc from 'fast-check';
import { splitLinks } from '../messageParts.js';

const linksIn = (text) => splitLinks(text).map(({ url }) => url).filter(Boolean);

test('only http and https addresses become links, without the punctuation around them', () => {
  expect(linksIn('See (https://example.com/a_(b)), then http://example.org.'))
    .toEqual(['https://example.com/a_(b)', 'http://example.org']);
  expect(linksIn('javascript:alert(1) file:///etc/hosts ann@example.com the.end tel:5550100')).toEqual([]);
});

test('the pieces always make up the text again', () => {
  const pieces = fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constant('\n')));
  fc.assert(fc.property(pieces, (parts) => {
    expect(splitLinks(parts.join(' ')).map(({ text }) => text).join('')).toBe(parts.join(' '));
  }), { seed: 7 });
});
