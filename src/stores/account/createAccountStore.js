import { createStore } from 'zustand/vanilla';
import { ACCOUNT_DELETED } from '../../../domain/account.js';

const createAccountStore = ({ services, session, tracker, blocks, settings, push }) => createStore(() => ({
  countUnsynced: () => [tracker, blocks, settings].reduce((sum, store) => sum + store.getState().unsynced, 0),

  emailData: services.account.emailData,

  // The device goes first, while there is still a token to remove it with.
  signOut: async () => {
    await push.getState().removeDevice();
    await session.getState().signOut();
  },

  deleteAccount: async (choice) => {
    await services.account.deleteAccount(choice);
    if (session.getState().stage === 'member') {
      await session.getState().signOut(ACCOUNT_DELETED);
    }
  },
}));

export default createAccountStore;
