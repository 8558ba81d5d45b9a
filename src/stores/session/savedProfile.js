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

export const readSavedProfile = (saved) => saved.read('profile', PROFILE);

export const saveProfile = (saved, profile) => saved.write('profile', profile);
