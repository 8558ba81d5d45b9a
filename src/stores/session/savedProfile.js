import { z } from 'zod';

// The date of birth is left out: the app has no use for it after sign-up.
export const PROFILE = z.object({
  id: z.string(),
  handle: z.string(),
  role: z.enum(['viewer', 'moderator']),
  claimedRole: z.string().optional(),
  status: z.enum(['active', 'warned', 'suspended']),
  suspendedUntil: z.number().nullable().default(null),
});

const USER = z.object({ uid: z.string(), email: z.string(), emailVerified: z.boolean() });

export const readSavedUser = (saved) => saved.read('user', USER);

export const saveUser = (saved, user) => saved.write('user', user);

export const readSavedProfile = (saved) => saved.read('profile', PROFILE);

export const saveProfile = (saved, profile) => saved.write('profile', profile);
