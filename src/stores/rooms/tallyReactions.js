import { joinIds } from '../../../domain/ids.js';
import { EMOJI } from '../../../domain/messages.js';

export const reactionKey = (messageId, emoji) => joinIds(messageId, emoji);

// One emoji on one message, as this viewer should see it: the server's count, less the people they block,
// plus a toggle of their own that the count does not include yet.
const tallyOne = (message, emoji, { reactors, toggles }, { uid, blocked }) => {
  const key = reactionKey(message.id, emoji);
  const people = reactors[key] ?? [];
  const toggle = toggles[key];
  const counted = message.reactionCounts?.[emoji] ?? 0;

  const mine = toggle?.on ?? people.includes(uid);
  const uncounted = toggle?.countBefore === counted ? Number(toggle.on) - Number(toggle.wasOn) : 0;
  const count = counted + uncounted - people.filter((id) => blocked.has(id)).length;
  return { emoji, mine, count: Math.max(count, Number(mine)) };
};

// Until the blocked people's reactions to a message are known, its counts could include them, and so are held back.
const tallyReactions = (message, reactions, viewer) => {
  if (viewer.blocked.size > 0 && message.createdAt < reactions.knownFrom) {
    return [];
  }
  return EMOJI.map((emoji) => tallyOne(message, emoji, reactions, viewer)).filter(({ count }) => count > 0);
};

export default tallyReactions;
