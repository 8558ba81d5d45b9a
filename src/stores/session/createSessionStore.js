import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import createSessionService from '../../services/createSessionService.js';
import log from '../../utils/log.js';
import createLifetime from '../createLifetime.js';
import createMemberStores from '../createMemberStores.js';
import createSavedData from '../createSavedData.js';

const PROFILE = z.object({
  id: z.string(),
  handle: z.string(),
  role: z.enum(['viewer', 'moderator']),
  status: z.enum(['active', 'warned', 'suspended']),
  suspendedUntil: z.number().nullable().default(null),
});
const NOBODY = { stage: 'signedOut', user: null, profile: null, memberStores: null };

// `stage` runs from `starting` to `signedOut`, `joining` (signed in, no profile yet) or `member`.
const createSessionStore = (context) => {
  const service = createSessionService(context.firebase);
  const visit = createLifetime();
  let saved = null;

  const session = createStore(() => ({ ...NOBODY, stage: 'starting', signOut: service.signOut }));

  const admit = (profile) => {
    saved.write('profile', profile);
    session.setState({ profile });
    if (!session.getState().memberStores) {
      const member = createMemberStores({ ...context, session, saved, uid: profile.id });
      visit.onClose(member.close);
      session.setState({ stage: 'member', memberStores: member.stores });
    }
  };

  const followUser = (user) => {
    visit.close();
    saved?.erase();
    saved = user && createSavedData(context.platform.storage, user.uid);
    session.setState({ ...NOBODY, user, stage: user ? 'starting' : 'signedOut' });
    if (!user) {
      return;
    }
    const savedProfile = saved.read('profile', PROFILE);
    if (savedProfile) {
      admit(savedProfile);
    }
    visit.onClose(service.watchProfile(
      user.uid,
      (profile) => (profile ? admit(PROFILE.parse(profile)) : session.setState({ stage: 'joining' })),
      (error) => log.warn(`The profile stopped updating: ${error.name}`),
    ));
  };

  context.onClose(visit.close);
  context.onClose(service.watchUser(followUser));
  return session;
};

export default createSessionStore;
