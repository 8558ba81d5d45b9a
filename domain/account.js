import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_HANDLE_LENGTH = 20;
export const DELETED_AUTHOR = 'deleted user';
export const ACCOUNT_DELETED = 'Your account has been deleted.';

const NOT_AN_ADDRESS = 'Enter an e-mail address, like you@example.com.';

// Each input's rules stand here once, for the form and for the Function behind it.

export const emailSchema = z.string().trim().toLowerCase().max(254, NOT_AN_ADDRESS)
  .regex(/^[\w.!#$%&'*+/=?^`{|}~-]+@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/, NOT_AN_ADDRESS);

// People copy a code with the spaces or dash they see in it.
export const codeSchema = z.string().max(32).overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the e-mail.`);

export const newPasswordSchema = z.string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(128, 'Use at most 128 characters.');

export const handleSchema = z.string().trim()
  .regex(/^\w*$/, 'Use only letters, digits and underscores.')
  // Firestore keeps names of this form for itself, and a handle is also a document's name.
  .refine((handle) => !/^__.*__$/.test(handle), "A handle can't both start and end with two underscores.")
  .min(3, 'Use at least 3 characters.')
  .max(MAX_HANDLE_LENGTH, `Use at most ${MAX_HANDLE_LENGTH} characters.`);
