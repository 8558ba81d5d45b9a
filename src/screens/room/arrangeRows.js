import { endOfDay } from 'date-fns/endOfDay';
import mapBy from '../../../domain/mapBy.js';
import { hasText } from '../../../domain/messages.js';
import tallyReactions from '../../stores/rooms/tallyReactions.js';
import messageVeil from '../../utils/messageVeil.js';
import { authorName } from '../../utils/wording.js';

export const removalNote = ({ hidden }) => (hidden ? 'Removed by moderators' : 'Erased by its author');

// A message on one line. It shows no more than the message itself would, and nothing at all of someone blocked.
export const quoteLine = (message, viewer) => {
  if (!message || viewer.blocked.has(message.authorId)) {
    return null;
  }
  const text = hasText(message) ? messageVeil(message, viewer) ?? message.text : removalNote(message);
  return `${authorName(message)}: ${text.replace(/\s+/g, ' ')}`;
};

export const countUnread = (messages, { uid, blocked }, readAt) => (
  messages.filter(({ authorId, createdAt }) => createdAt > readAt && authorId !== uid && !blocked.has(authorId)).length
);

// The marker goes above the first message that was unread on entering, once it is certain which one that is.
const markerFor = ({ shown, hasOlder, viewer, unreadSpan }) => {
  const unread = shown.filter(({ authorId, createdAt }) => (
    createdAt > unreadSpan.from && createdAt <= unreadSpan.to && authorId !== viewer.uid
  ));
  const certain = !hasOlder || shown[0]?.createdAt <= unreadSpan.from;
  return certain && unread.length > 0 ? { id: unread[0].id, label: `${unread.length} new` } : null;
};

// The room's list, newest first. Each row is plain values, so one that has not changed compares equal.
const arrangeRows = ({ messages, outgoing, parents, reactions, hasOlder, viewer, unreadSpan }) => {
  const loaded = mapBy(messages, 'id');
  const shown = [...messages, ...outgoing.filter(({ id }) => !loaded.has(id))]
    .filter(({ authorId }) => !viewer.blocked.has(authorId));
  const marker = markerFor({ shown, hasOlder, viewer, unreadSpan });
  let dayEnd = 0;

  return shown.map((message) => {
    const startsDay = message.createdAt > dayEnd;
    dayEnd = startsDay ? endOfDay(message.createdAt).getTime() : dayEnd;
    const posted = loaded.has(message.id);
    return {
      id: message.id,
      message,
      posted,
      startsDay,
      marker: marker?.id === message.id ? marker.label : null,
      veil: hasText(message) ? messageVeil(message, viewer) : null,
      quote: quoteLine(loaded.get(message.replyToId) ?? parents.get(message.replyToId), viewer),
      tallies: posted && hasText(message) ? tallyReactions(message, reactions, viewer) : [],
    };
  }).reverse();
};

export const takesReactions = ({ posted, message }) => posted && hasText(message);

export default arrangeRows;
