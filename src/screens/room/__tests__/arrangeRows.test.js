import { HOUR } from '../../../../domain/durations.js';
import arrangeRows from '../arrangeRows.js';

const at = (hours) => new Date(2027, 0, 8).getTime() + hours * HOUR;

const message = (hours, fields) => (
  { id: `at${hours}`, authorId: 'ann', authorHandle: 'ann', text: 'The butler', createdAt: at(hours), ...fields }
);

// Oldest first, as they read on screen.
const rowsOf = (messages, { viewer, ...room } = {}) => arrangeRows({
  messages,
  outgoing: [],
  parents: new Map(),
  reactions: { reactors: {}, toggles: {}, knownFrom: 0 },
  hasOlder: false,
  unreadSpan: { from: Infinity, to: null },
  viewer: { uid: 'me', blocked: new Map([['pest', 'pest']]), foldSeenFurther: false, ...viewer },
  ...room,
}).reverse();

test('each day starts at its first message that the viewer can see', () => {
  const rows = rowsOf([message(1), message(23), message(24, { authorId: 'pest' }), message(25)]);
  expect(rows.map(({ id, startsDay }) => [id, startsDay])).toEqual([['at1', true], ['at23', false], ['at25', true]]);
});

test("the marker counts others' messages that were unread on entering, once the first of them is loaded", () => {
  const messages = [message(1), message(2, { authorId: 'me' }), message(3), message(4), message(5)];
  const room = { hasOlder: true, unreadSpan: { from: at(1), to: at(4) } };

  expect(rowsOf(messages, room).map(({ marker }) => marker)).toEqual([null, null, '2 new', null, null]);
  expect(rowsOf(messages.slice(3), room).map(({ marker }) => marker)).toEqual([null, null]);
});

test.each([
  ['plain', { text: 'Two\nlines' }, 'ann: Two lines'],
  ['hidden', { hidden: true, text: '' }, 'ann: Removed by moderators'],
  ['erased', { erased: true, text: '' }, 'ann: Erased by its author'],
  ['veiled', { veiled: true }, 'ann: Reported as a spoiler.'],
  ['folded', { authorAhead: true }, 'ann: From someone who has seen further.'],
  ['by a deleted account', { authorHandle: undefined }, 'deleted user: The butler'],
  ['by someone blocked', { authorId: 'pest' }, null],
])('a quote of a message that is %s shows no more than the message would', (_, fields, quote) => {
  const room = { parents: new Map([['at1', message(1, fields)]]), viewer: { foldSeenFurther: true } };
  expect(rowsOf([message(2, { replyToId: 'at1' })], room)[0].quote).toBe(quote);
});

test('a post on its way is listed last, and only once when it has arrived', () => {
  const rows = rowsOf([message(1), message(3)], { outgoing: [message(3), message(2)] });
  expect(rows.map(({ id, posted }) => [id, posted])).toEqual([['at1', true], ['at3', true], ['at2', false]]);
});
