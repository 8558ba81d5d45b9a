import { createStore } from 'zustand/vanilla';
import createReactions from '../createReactions.js';
import tallyReactions from '../tallyReactions.js';

test("a count that someone else's change left the same stops being adjusted for the viewer's", async () => {
  jest.useFakeTimers();
  const message = { id: 'm1', createdAt: 1, reactionCounts: { '🔥': 3 } };
  const viewer = { uid: 'me', blocked: new Map() };
  let hearReactions;
  const watchReactions = (_, listener) => {
    hearReactions = listener;
    return () => {};
  };
  const addReaction = async () => hearReactions([{ messageId: 'm1', emoji: '🔥', userId: 'me' }]);
  const reactions = createReactions({
    uid: 'me',
    services: { rooms: { watchReactions }, posting: { addReaction } },
    blocks: createStore(() => viewer),
    timeline: createStore(() => ({ messages: [message], heard: true, hasOlder: false })),
    savedReactions: { reactors: {}, userIds: [], knownFrom: Infinity },
    onClose: () => {},
  });
  const shown = () => tallyReactions(message, reactions.getState(), viewer);

  await reactions.getState().toggle(message, '🔥');
  expect(shown()).toEqual([{ emoji: '🔥', mine: true, count: 4 }]);

  jest.runAllTimers();
  expect(shown()).toEqual([{ emoji: '🔥', mine: true, count: 3 }]);
});
