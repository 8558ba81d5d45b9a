import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import log from '../../utils/log.js';
import createOutbox from '../createOutbox.js';

const AT_A_TIME = 5;

// `warning` is one that the member has yet to see. That they saw it is queued, so it shows once even offline.
const createWarningStore = (context) => {
  const { notices } = context.services;
  let unread = [];

  const outbox = createOutbox(context, {
    name: 'seenWarnings',
    schema: z.object({ noticeId: z.string() }),
    send: ({ noticeId }) => notices.markRead([{ id: noticeId }]),
    onChange: () => showNext(),
    onRefused: () => log.warn('A warning expired before it could be marked read.'),
  });
  const seen = new Set(outbox.changes().map(({ noticeId }) => noticeId));

  const store = createStore(() => ({
    warning: null,
    acknowledge: ({ id }) => {
      seen.add(id);
      outbox.add({ noticeId: id });
    },
  }));
  const showNext = () => store.setState({ warning: unread.findLast(({ id }) => !seen.has(id)) ?? null });

  context.onClose(notices.watch({ kind: 'warning', unreadOnly: true, most: AT_A_TIME }, (warnings) => {
    unread = warnings;
    showNext();
  }));
  return store;
};

export default createWarningStore;
