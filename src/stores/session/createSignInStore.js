import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { CODE_MINUTES } from '../../../domain/account.js';
import { birthDateSchema, isAdult, TOO_YOUNG } from '../../../domain/age.js';
import { MINUTE } from '../../../domain/durations.js';
import createSignInService from '../../services/createSignInService.js';
import { Refusal } from '../../utils/failures.js';

const CODE_REQUEST = z.object({
  requestId: z.string(),
  email: z.string(),
  resetsPassword: z.boolean(),
  at: z.number(),
});

const utcOffset = () => -new Date().getTimezoneOffset();

// Each step is saved, because people leave for their inbox and the phone may end the app meanwhile.
const createSignInStore = ({ firebase, session, saved }) => {
  const service = createSignInService(firebase);
  const earlier = saved.read('codeRequest', CODE_REQUEST);
  // A code works once. If signing in with its token fails, the retry starts from the token.
  let redeemed = null;

  return createStore((set, get) => {
    const keep = (name, value) => {
      set({ [name]: value });
      saved.write(name, value);
    };

    const createProfile = async (profile) => {
      try {
        await service.createProfile({ ...profile, utcOffset: utcOffset() });
      } catch (failure) {
        if (failure.reason === 'too-young' && session.getState().stage === 'joining') {
          session.getState().signOut(TOO_YOUNG);
        }
        throw failure;
      }
    };

    return {
      codeRequest: earlier?.at > Date.now() - CODE_MINUTES * MINUTE ? earlier : null,
      birthDate: saved.read('birthDate', birthDateSchema) ?? null,

      signInWithPassword: ({ email, password }) => service.signInWithPassword(email, password),
      signUpWithPassword: ({ email, password }) => service.signUpWithPassword(email, password),

      requestCode: async ({ email, resetsPassword = false }) => {
        const { requestId } = await service.requestCode(email);
        redeemed = null;
        keep('codeRequest', { requestId, email, resetsPassword, at: Date.now() });
      },

      redeemCode: async ({ code, newPassword = null }) => {
        const { requestId, email } = get().codeRequest;
        redeemed ??= await service.redeemCode({ requestId, email, code, newPassword });
        await service.signInWithToken(redeemed.token);
        saved.remove('codeRequest');
        session.getState().refreshUser();
      },

      // The server is told of a refusal too, so that it deletes the credential. The answer is the same if it cannot be.
      giveBirthDate: async (birthDate) => {
        if (!isAdult(birthDate, Date.now(), utcOffset())) {
          createProfile({ birthDate }).catch(() => {});
          throw new Refusal('too-young', TOO_YOUNG);
        }
        keep('birthDate', birthDate);
      },

      claimHandle: async (handle) => {
        await createProfile({ birthDate: get().birthDate, handle });
        saved.remove('birthDate');
      },
    };
  });
};

export default createSignInStore;
