import { createStore } from 'zustand/vanilla';
import { hasSeenFurther } from '../../../domain/episodes.js';
import { cleanText, isPostable } from '../../../domain/messages.js';
import { failureText, Outage } from '../../utils/failures.js';
import randomId from '../../utils/randomId.js';

const EMPTY = { text: '', replyToId: null, failed: null };
const INTERRUPTED = "This wasn't sent before the app closed.";

// A failed post goes back into the composer. While the viewer is writing something else there, it waits in the list.
const withFailedInComposer = ({ draft, outgoing }) => {
  const failed = draft.text === '' && outgoing.find(({ failure }) => failure);
  if (!failed) {
    return { draft, outgoing };
  }
  const { text, replyToId } = failed;
  return { draft: { text, replyToId, failed }, outgoing: outgoing.filter((post) => post !== failed) };
};

// The draft is still the failed post, so sending it is a retry under the same id.
export const isRetry = ({ text, replyToId, failed }) => (
  failed !== null && failed.text === cleanText(text) && failed.replyToId === replyToId
);

// What the viewer is writing in one room, and their posts that the room does not show yet. Both outlive the app.
const createComposer = (context, room, { unsent, save, onFailed }) => {
  const { services, session, connection, tracker, catalogue, push, uid } = context;
  let sending = Promise.resolve();

  const update = (change) => {
    const state = withFailedInComposer({ ...store.getState(), ...change(store.getState()) });
    store.setState(state);
    save({ draft: state.draft, outgoing: state.outgoing.filter(({ accepted }) => !accepted) });
  };
  const amend = (id, fields) => update(({ outgoing }) => ({
    outgoing: outgoing.map((post) => (post.id === id ? { ...post, ...fields } : post)),
  }));
  const isOutgoing = ({ id }) => store.getState().outgoing.some((post) => post.id === id);

  const deliver = async (post) => {
    try {
      await services.posting.post(post);
      amend(post.id, { accepted: true });
      push.getState().notePosted();
    } catch (failure) {
      if (isOutgoing(post)) {
        amend(post.id, { failure: failureText(failure) });
        onFailed();
        if (failure instanceof Outage) {
          connection.getState().checkLine();
        }
      }
    }
  };

  // One at a time, so that the room gets a viewer's posts in the order they were written.
  const enqueue = (post) => {
    sending = sending.then(() => isOutgoing(post) && deliver(post));
    return sending;
  };

  const compose = (draft) => ({
    id: isRetry(draft) ? draft.failed.id : randomId(),
    episodeId: room.episodeId,
    authorId: uid,
    authorHandle: session.getState().profile.handle,
    authorAhead: hasSeenFurther(
      catalogue.getState().episodesOf(room.showId) ?? [],
      tracker.getState().shows[room.showId].watched,
      room.episodeId,
    ),
    text: cleanText(draft.text),
    replyToId: draft.replyToId,
    createdAt: Date.now(),
  });

  const store = createStore((_, get) => ({
    ...withFailedInComposer({
      draft: unsent?.draft ?? EMPTY,
      outgoing: (unsent?.outgoing ?? []).map((post) => ({ ...post, failure: post.failure ?? INTERRUPTED })),
    }),

    write: (text) => update(({ draft }) => ({ draft: { ...draft, text, failed: text === '' ? null : draft.failed } })),
    replyTo: (replyToId) => update(({ draft }) => ({ draft: { ...draft, replyToId } })),

    send: async () => {
      const post = compose(get().draft);
      if (isPostable(post.text)) {
        update(({ outgoing }) => ({ draft: EMPTY, outgoing: [...outgoing, post] }));
        await enqueue(post);
      }
    },

    retry: (post) => {
      amend(post.id, { failure: null });
      return enqueue(post);
    },

    // The room has these messages, so any of them that seemed to fail or to be on its way has in fact arrived.
    settle: (messages) => {
      const { draft, outgoing } = get();
      const hasArrived = (post) => post && messages.findLast(({ id }) => id === post.id);
      if (hasArrived(draft.failed) || outgoing.some(hasArrived)) {
        const settledDraft = isRetry(draft) ? EMPTY : { ...draft, failed: null };
        update(() => ({
          draft: hasArrived(draft.failed) ? settledDraft : draft,
          outgoing: outgoing.filter((post) => !hasArrived(post)),
        }));
        push.getState().notePosted();
      }
    },

    // By the next visit an accepted post may lie further back than the room loads.
    dropAccepted: () => update(({ outgoing }) => ({ outgoing: outgoing.filter(({ accepted }) => !accepted) })),

    clear: () => update(() => ({ draft: EMPTY, outgoing: [] })),
  }));
  return store;
};

export default createComposer;
