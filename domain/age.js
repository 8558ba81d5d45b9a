import { z } from 'zod';
import { MINUTE } from './durations.js';

const ADULT_AGE = 18;

export const TOO_YOUNG = 'You must be 18 or older.';

export const birthDateSchema = z.iso.date('Choose your date of birth.')
  .refine((day) => day >= '1900-01-01', 'Check the year of your date of birth.');

// Minutes ahead of UTC, from the world's last time zone to its first.
export const utcOffsetSchema = z.int().min(-12 * 60).max(14 * 60);

// Days are compared as `YYYY-MM-DD` text, so 29 February in a common year is passed on 1 March.
export const isAdult = (birthDate, now, utcOffset) => {
  const today = new Date(now + utcOffset * MINUTE).toISOString().slice(0, 10);
  return birthDate <= `${today.slice(0, 4) - ADULT_AGE}${today.slice(4)}`;
};
