import { createStore } from 'zustand/vanilla';
import { ACCOUNT_DELETED } from '../../../domain/account.js';
import createSessionService from '../../services/createSessionService.js';
import createLifetime from '../createLifetime.js';
import createSavedData, { savedAccountId } from '../createSavedData.js';
import createMemberStores from './createMemberStores.js';
import createSignInStore from './createSignInStore.js';
import { PROFILE, readSavedProfile, readSavedUser, saveProfile, saveUser } from './savedProfile.js';

// Whoever holds the phone before signing in.
const VISITOR = 'visitor';

// `stage` is `starting`, `signedOut`, `joining` (signed in, with no profile yet) or `member`.
// `stores` are those of the stage, and `farewell` says why the last session ended, if the viewer should know.
const createSessionStore = (app) => {
  const service = createSessionService(app.firebase);
  const { noteSync } = app.connection.getState();
  const visit = createLifetime();
  let accountId = null;

  const session = createStore((set) => ({
    stage: 'starting',
    stores: {},
    user: null,
    profile: null,
    farewell: null,

    // Auth announces another user, but not that the same one has confirmed their address.
    refreshUser: () => set({ user: service.currentUser() }),

    signOut: (farewell = null) => {
      visit.close();
      set({ farewell });
      return service.signOut();
    },
  }));

  const admit = (context, profile) => {
    saveUser(context.saved, session.getState().user);
    saveProfile(context.saved, profile);
    session.setState({ profile });
    if (session.getState().stage !== 'member') {
      session.setState({ stage: 'member', stores: createMemberStores({ ...context, uid: profile.id }) });
    }
  };

  const followProfile = (context, profile) => {
    const { stage, signOut } = session.getState();
    if (profile) {
      admit(context, PROFILE.parse(profile));
    } else if (stage === 'member') {
      signOut(ACCOUNT_DELETED);
    } else if (stage === 'starting') {
      session.setState({ stage: 'joining', stores: { signIn: createSignInStore(context) } });
    }
  };

  const beginVisit = (user) => {
    visit.close();
    accountId = user?.uid ?? VISITOR;
    const saved = createSavedData(app.platform.storage, accountId);
    const context = { ...app, session, saved, onClose: visit.onClose };
    saved.eraseOtherAccounts();
    visit.onClose(saved.seal);
    visit.onClose(app.toasts.getState().dismiss);
    if (!user) {
      app.platform.pushChannel.clearShown();
      session.setState({ stage: 'signedOut', stores: { signIn: createSignInStore(context) }, user, profile: null });
      return;
    }

    session.setState({ stage: 'starting', stores: {}, user, profile: null, farewell: null });
    noteSync(false);
    visit.onClose(() => noteSync(true));
    visit.onClose(service.watchSync(user.uid, noteSync));
    visit.onClose(service.watchProfile(user.uid, (profile) => followProfile(context, profile)));
    const savedProfile = readSavedProfile(saved);
    if (savedProfile) {
      admit(context, savedProfile);
    }
  };

  // Auth asks its server before it names the user, which on a dead line takes a minute. A member need not wait.
  const lastUser = readSavedUser(createSavedData(app.platform.storage, savedAccountId(app.platform.storage)));
  if (lastUser) {
    beginVisit(lastUser);
  }
  app.onClose(visit.close);
  app.onClose(service.watchUser((user) => {
    if ((user?.uid ?? VISITOR) === accountId) {
      session.setState({ user });
    } else {
      beginVisit(user);
    }
  }));
  return session;
};

export default createSessionStore;
