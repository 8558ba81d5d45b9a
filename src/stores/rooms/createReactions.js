import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../../domain/durations.js';
import { failureText } from '../../utils/failures.js';
import { reactionKey } from './tallyReactions.js';
import watchReactors from './watchReactors.js';

// Someone else's opposite change can leave a count as it was, so a new count is awaited only this long.
const RECOUNT_PATIENCE_MS = 4 * SECOND;

// `reactors` is what the server has confirmed. `toggles` are the viewer's taps that it has yet to show in full.
const createReactions = (context) => {
  const { services, uid, toasts, timeline, savedReactions, onClose } = context;
  const timers = new Set();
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

  const replaceToggle = (key, toggle, next) => store.getState().toggles[key] === toggle && putToggle(key, next);

  const send = async (key, message, toggle) => {
    try {
      await services.posting[toggle.on ? 'addReaction' : 'removeReaction'](message, toggle.emoji);
      const written = { ...toggle, written: true };
      replaceToggle(key, toggle, written);
      timers.add(setTimeout(() => replaceToggle(key, written, null), RECOUNT_PATIENCE_MS));
    } catch (failure) {
      toasts.getState().show(failureText(failure));
      replaceToggle(key, toggle, null);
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
  onClose(() => timers.forEach((timer) => clearTimeout(timer)));
  return store;
};

export default createReactions;
