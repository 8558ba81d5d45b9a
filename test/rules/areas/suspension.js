import paths from '../../../domain/paths.js';
import { block, erase, mark, post, react, unmark } from '../support/actions.js';
import { can, cannot } from '../support/cases.js';
import { ADA } from '../support/people.js';
import { list, merge, remove, update } from '../support/requests.js';
import { ADAS_REACTION, FUTURE, LOCKED, OPEN, PAST, profileOf } from '../support/world.js';

const TAKING_PART = Object.entries({
  post: post(),
  react: react(),
  'take back a reaction': remove(paths.reaction(OPEN, ADAS_REACTION)),
});

const ALWAYS_ALLOWED = Object.entries({
  'read messages': list(paths.messages(OPEN)),
  'read reactions': list(paths.reactions(OPEN)),
  'erase a post': erase(),
  'mark an episode': mark(LOCKED),
  'unmark an episode': unmark(OPEN),
  'block someone': block(),
  'change a setting': merge(paths.settings(ADA), { userId: ADA, soundsOn: true }),
});

const standing = (status, suspendedUntil) => ({ given: profileOf(ADA, { status, suspendedUntil }) });

const TIMED = standing('suspended', FUTURE);
const PERMANENT = standing('suspended', null);

export default [
  ...TAKING_PART.flatMap(([action, request]) => [
    can(`${action} after a warning`, request, standing('warned', null)),
    cannot(`${action} during a timed suspension`, request, TIMED),
    can(`${action} once a suspension has lapsed`, request, standing('suspended', PAST)),
    cannot(`${action} under a permanent suspension`, request, PERMANENT),
  ]),
  ...ALWAYS_ALLOWED.map(([action, request]) => can(`${action} under a permanent suspension`, request, PERMANENT)),
  cannot('lift their own suspension', update(paths.user(ADA), { status: 'active' }), PERMANENT),
  cannot('shorten their own suspension', update(paths.user(ADA), { suspendedUntil: PAST }), TIMED),
];
