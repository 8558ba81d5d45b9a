import { printable, quoted } from '../terminal.js';

test('characters that steer a terminal or forge a log line are spelled out', () => {
  expect(printable('a\u001B[2J\r\nb\u009B\u202Ec')).toBe('a\\u001b[2J\\u000d\\u000ab\\u009b\\u202ec');
});

test('other scripts and emoji print as they are', () => {
  expect(printable('Маяк 灯台 👩\u200D🚀')).toBe('Маяк 灯台 👩\u200D🚀');
});

test('a long value is quoted by its start', () => {
  expect(quoted('x'.repeat(5000))).toBe(`"${'x'.repeat(60)}…"`);
});
