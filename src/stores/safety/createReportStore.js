import { createStore } from 'zustand/vanilla';

const BLANK = { messageId: null, reason: null, note: '' };

export const reportDraftFor = ({ draft }, message) => (draft.messageId === message.id ? draft : BLANK);

// The report being written is kept here, so neither a failed send nor a stray swipe of its sheet loses it.
const createReportStore = ({ services }) => createStore((set, get) => ({
  draft: BLANK,

  edit: (message, fields) => set({ draft: { ...reportDraftFor(get(), message), ...fields, messageId: message.id } }),

  send: async ({ episodeId }) => {
    await services.moderation.fileReport({ ...get().draft, episodeId });
    set({ draft: BLANK });
  },
}));

export default createReportStore;
