import { createStore } from 'zustand/vanilla';
import { failureText } from '../../utils/failures.js';
import { reactionKey } from './tallyReactions.js';
import watchReactors from './watchReactors.js';

// `reactors` is what the server has confirmed. `toggles` are the viewer's taps that it has yet to show in full.
const createReactions = (context) => {
  const { services, uid, toasts, timeline, savedReactions, onClose } = context;
  let sending = Promise.resolve();

  const isConfirmed = (key) => store.getState().reactors[key]?.includes(uid) ?? false;

  const countOf = (messageId, emoji) => (
    timeline.getState().messages.findLast(({ id }) => id === messageId)?.reactionCounts?.[emoji] ?? 0
  );

  const putToggle = (key, toggle) => store.setState(({ toggles: { [key]: _, ...others } }) => ({
    toggles: toggle ? { ...others, [key]: toggle } : others,
  }));

  // A toggle has done its job once the server shows the reaction and, if it was a change, a new count.
  const dropSettled = () => Object.entries(store.getState().toggles)
    .filter(([key, { messageId, emoji, on, wasOn, countBefore, written }]) => (
      written && isConfirmed(key) === on && (on === wasOn || countOf(messageId, emoji) !== countBefore)
    ))
    .forEach(([key]) => putToggle(key, null));

  const send = async (key, message, toggle) => {
    const isLatest = () => store.getState().toggles[key] === toggle;
    try {
      await services.posting[toggle.on ? 'addReaction' : 'removeReaction'](message, toggle.emoji);
      if (isLatest()) {
        putToggle(key, { ...toggle, written: true });
      }
    } catch (failure) {
      toasts.getState().show(failureText(failure));
      if (isLatest()) {
        putToggle(key, null);
      }
    }
  };

  const store = createStore((_, get) => ({
    ...savedReactions,
    toggles: {},

    toggle: (message, emoji) => {
      const key = reactionKey(message.id, emoji);
      const { on, wasOn, countBefore } = get().toggles[key]
        ?? { on: isConfirmed(key), wasOn: isConfirmed(key), countBefore: countOf(message.id, emoji) };
      const toggle = { messageId: message.id, emoji, on: !on, wasOn, countBefore };
      putToggle(key, toggle);
      sending = sending.then(() => send(key, message, toggle));
      return sending;
    },
  }));

  watchReactors(context, store);
  onClose(store.subscribe(dropSettled));
  onClose(timeline.subscribe(dropSettled));
  return store;
};

export default createReactions;
