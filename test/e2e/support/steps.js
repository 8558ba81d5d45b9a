import { expect } from '@playwright/test';
import randomId from '../../../src/utils/randomId.js';
import admin from '../../support/admin.js';
import { latestCodeFor, readAll } from '../../support/database.js';

export const PERMISSION_PROMPT = 'Allow Seenroom to send you notifications?';

export const newcomer = () => {
  const handle = `new_${randomId().slice(0, 8)}`;
  return { handle, email: `${handle}@example.com`, password: 'a fine password' };
};

export const enterCode = async (phone, email) => {
  await phone.field('Code').waitFor();
  await phone.field('Code').fill(await latestCodeFor(email));
};

export const signInByCode = async (phone, email, typed = email) => {
  await phone.field('E-mail').fill(typed);
  await phone.tap('Send me a code');
  await enterCode(phone, email);
  await phone.tap('Continue');
};

export const giveBirthDate = async (phone, day = '1990-04-12') => {
  await phone.tap(/^Date of birth/);
  await phone.field('Date').fill(day);
  await phone.tap('Done', 'Continue');
};

export const chooseHandle = async (phone, handle) => {
  await phone.field('Handle').fill(handle);
  await phone.tap('Join Seenroom');
};

// The first post brings the prompt. This resolves once the server knows the device.
export const postAndAllowPushes = async (phone, { uid }, words) => {
  await phone.say(words);
  await phone.tap('Allow');
  await expect.poll(() => readAll('devices', 'userId', uid)).toHaveLength(1);
};

export const replyTo = async (phone, words, answer) => {
  await phone.chooseFor(words, 'Reply');
  await phone.say(answer);
};

export const report = async (phone, words, reason) => {
  await phone.chooseFor(words, 'Report');
  await phone.role('radio', reason).click();
  await phone.tap('Send report');
  await expect(phone.text('Report sent')).toBeVisible();
};

// The queue is the one thing that tests cannot keep apart by making their own data.
export const emptyTheQueue = () => admin.db.recursiveDelete(admin.db.collection('cases'));

// A `prepare` that counts, in `window.soundsPlayed`, each sound that the page starts.
export const countSounds = (page) => page.addInitScript(() => {
  const { play } = HTMLMediaElement.prototype;
  window.soundsPlayed = 0;
  HTMLMediaElement.prototype.play = function () {
    window.soundsPlayed += 1;
    return play.call(this);
  };
});
