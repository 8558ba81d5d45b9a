import { MINUTE } from '../../../domain/durations.js';
import paths from '../../../domain/paths.js';
import { newMessage, newReaction, newStamp, post, react, reactionId } from '../support/actions.js';
import { can, cannot } from '../support/cases.js';
import { ADA, BEN } from '../support/people.js';
import { remove, set, together } from '../support/requests.js';
import { ALSO_OPEN, messageBy, OPEN } from '../support/world.js';

const upTo = (length) => Array.from({ length }, (_, index) => index);

// The same messages in both open rooms, so that a reaction has the same id in either.
const TARGETS = Object.fromEntries([OPEN, ALSO_OPEN].flatMap((room) => (
  upTo(31).map((index) => [paths.message(room, `target-${index}`), messageBy(BEN, room)])
)));

const POSTS = {
  noun: 'post',
  limit: 10,
  slots: paths.postSlots(ADA),
  otherSlots: paths.reactionSlots(ADA),
  idOf: (index) => `post-${index}`,
  itemsIn: paths.messages,
  dataOf: (_index, slot, episodeId) => newMessage({ episodeId, slot }),
};

const REACTIONS = {
  noun: 'reaction',
  limit: 30,
  slots: paths.reactionSlots(ADA),
  otherSlots: paths.postSlots(ADA),
  idOf: (index) => reactionId(newReaction({ messageId: `target-${index}` })),
  itemsIn: paths.reactions,
  dataOf: (index, slot) => newReaction({ messageId: `target-${index}`, slot }),
  given: TARGETS,
};

const limitCases = ({ noun, limit, slots, otherSlots, idOf, itemsIn, dataOf, given }) => {
  const item = (index, slot, room = OPEN) => set(`${itemsIn(room)}/${idOf(index)}`, dataOf(index, slot, room));
  const stamp = (index, slot, room) => set(`${slots}/${slot}`, newStamp(idOf(index), room));
  const paid = (...choice) => together(item(...choice), stamp(...choice));
  const first = paid(0, '0');
  const burst = upTo(limit).map((index) => paid(index, String(index)));
  const firstSlotFreed = () => (
    { ...given, [`${slots}/0`]: { ...newStamp('earlier'), at: new Date(Date.now() - MINUTE) } }
  );

  const unpaid = {
    'with no stamp': item(0, '0'),
    'that names a slot other than the stamped one': together(item(0, '1'), stamp(0, '0')),
    'that names its slot by a number': together(item(0, 0), stamp(0, '0')),
    'that names its slot by a path': together(item(0, '0/'), stamp(0, '0')),
    'on the other kind of slot': together(item(0, '0'), set(`${otherSlots}/0`, newStamp(idOf(0)))),
    'to two rooms on one stamp': together(first, item(0, '0', ALSO_OPEN)),
    'and a second one on one stamp': together(first, item(1, '0')),
    'and a second one by stamping a slot twice in one commit': together(first, paid(1, '0')),
  };

  return [
    can(`send ${limit} ${noun}s in a minute`, first, { given, after: burst.slice(1) }),
    cannot(`send one more ${noun} on a used slot, in any room`, paid(limit, '0', ALSO_OPEN), { given, after: burst }),
    cannot(`send one more ${noun} on an extra slot`, paid(limit, String(limit)), { given }),
    can(`send one more ${noun} once the oldest is a minute old`, first, {
      given: firstSlotFreed,
      after: burst.slice(1),
    }),
    can(`send a ${noun} to two rooms on two stamps`, together(first, paid(0, '1', ALSO_OPEN)), { given }),
    cannot(`send a ${noun} on a stamp from an earlier commit`, item(0, '0'), { given, after: [stamp(0, '0')] }),
    ...Object.entries(unpaid).map(([how, request]) => cannot(`send a ${noun} ${how}`, request, { given })),
  ];
};

export default [
  ...limitCases(POSTS),
  ...limitCases(REACTIONS),
  can('post and react on slots of the same number', react(), { after: [post()] }),
  cannot('win a slot back by taking back its reaction', react(), {
    after: [react(), remove(paths.reaction(OPEN, newReaction()))],
  }),
];
