import { documentId, limit, orderBy, where } from 'firebase/firestore';
import paths from '../../../domain/paths.js';
import { erase, mark, post, react, unmark } from '../support/actions.js';
import { can, cannot, nobodyCan, only, writtenByServer } from '../support/cases.js';
import { ADA, otherMember, owner } from '../support/people.js';
import { count, get, list, listGroup, remove, together } from '../support/requests.js';
import { ADAS_REACTION, ALSO_LOCKED, BENS_POST, LOCKED, OPEN, PAST, SHOW } from '../support/world.js';

const THIRTY_PEOPLE = Array.from({ length: 30 }, (_, index) => `person-${index}`);

const READS = Object.entries({
  'get a message': (room) => get(paths.message(room, BENS_POST)),
  'look for a message that was never sent': (room) => get(paths.message(room, 'unsent')),
  'list the newest messages': (room) => list(paths.messages(room), orderBy('createdAt', 'desc'), limit(50)),
  'count the messages': (room) => count(paths.messages(room)),
  'get a reaction': (room) => get(paths.reaction(room, ADAS_REACTION)),
  "list thirty people's reactions": (room) => (
    list(paths.reactions(room), where('userId', 'in', THIRTY_PEOPLE), where('messageCreatedAt', '>=', PAST))
  ),
  'get the message count': (room) => get(paths.roomStats(room)),
});

const WRITES = Object.entries({
  post: (room) => post({ room }),
  'erase a post': erase,
  react: (room) => react({ room }),
  'take back a reaction': (room) => remove(paths.reaction(room, ADAS_REACTION)),
});

const enter = (room) => list(paths.messages(room));

export default [
  ...READS.flatMap(([action, inRoom]) => [
    ...only([owner, otherMember], `${action} where two viewers have the mark`, inRoom(OPEN)),
    cannot(`${action} in a locked room`, inRoom(LOCKED)),
  ]),
  ...WRITES.map(([action, inRoom]) => cannot(`${action} in a locked room`, inRoom(LOCKED))),
  ...[...READS, ...WRITES].flatMap(([action, inRoom]) => [
    can(`${action} once the episode is marked`, inRoom(LOCKED), { after: [mark(LOCKED)] }),
    cannot(`${action} once the episode is unmarked`, inRoom(OPEN), { after: [unmark(OPEN)] }),
  ]),

  can('enter a room after unfollowing its show', enter(OPEN), { after: [remove(paths.follow(ADA, SHOW))] }),
  cannot('enter a room by marking a later episode', enter(LOCKED), { after: [mark(ALSO_LOCKED)] }),
  cannot('post in the commit that marks the episode', together(mark(LOCKED), post({ room: LOCKED }))),
  cannot('list their own posts in a locked room', list(paths.messages(LOCKED), where('authorId', '==', ADA))),

  ...nobodyCan('query the messages of every room', listGroup('messages')),
  ...nobodyCan('query the reactions of every room', listGroup('reactions')),
  cannot("query every room for an open episode's messages", listGroup('messages', where('episodeId', '==', OPEN))),
  cannot('query every room for their own messages', listGroup('messages', where('authorId', '==', ADA))),
  cannot('query every room for their own reactions', listGroup('reactions', where('userId', '==', ADA))),

  ...writtenByServer(paths.roomStats(OPEN), { getters: [owner, otherMember], listers: [] }),
  cannot('query message counts by id, even of open rooms', list('roomStats', where(documentId(), 'in', [OPEN]))),
];
