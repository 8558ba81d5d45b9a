import { expect } from '@playwright/test';
import createFaultProxy from '../support/createFaultProxy.js';
import seed from '../support/seed.js';
import { chooseHandle, enterCode, giveBirthDate, newcomer, signInByCode } from './support/steps.js';
import test from './support/test.js';

test('a password sign-up proves the address, and resumes where it was after each quit', async ({ phoneOf }) => {
  const { email, password, handle } = newcomer();
  const taken = await seed.member();
  const phone = await phoneOf(null);
  await phone.tap('Use a password', 'Create an account');
  await phone.field('E-mail').fill(email);
  await phone.field('Password').fill('short');
  await phone.tap('Create account');
  await expect(phone.text('Use at least 8 characters.')).toBeVisible();
  await phone.field('Password').fill(password);
  await phone.tap('Create account');

  await phone.text('Check your e-mail').waitFor();
  await phone.relaunch();
  await enterCode(phone, email);
  await phone.tap('Continue');
  await phone.text('When were you born?').waitFor();
  await phone.relaunch();
  await giveBirthDate(phone);
  await phone.text('Choose a handle').waitFor();
  await phone.relaunch();

  await chooseHandle(phone, 'no spaces');
  await expect(phone.text('Use only letters, digits and underscores.')).toBeVisible();
  await chooseHandle(phone, taken.handle.toUpperCase());
  await expect(phone.text('That handle is taken. Try another.')).toBeVisible();
  await chooseHandle(phone, handle);
  await phone.tap('Settings', 'Sign out');
  await phone.signIn({ email: `${email.toUpperCase()} `, password });
});

test('a returning member goes from a code straight to My Shows', async ({ phoneOf }) => {
  const { email } = await seed.member();
  const phone = await phoneOf(null);
  await signInByCode(phone, email, ` ${email.toUpperCase()}`);
  await expect(phone.role('heading', 'My Shows')).toBeVisible();
});

test('a wrong password is refused, and a forgotten one is replaced with a code', async ({ phoneOf }) => {
  const { email } = await seed.member();
  const phone = await phoneOf(null);
  await phone.field('E-mail').fill(email);
  await phone.tap('Use a password');
  await phone.field('Password').fill('a wrong guess');
  await phone.tap('Sign in');
  await expect(phone.text("That e-mail and password don't match an account.")).toBeVisible();

  await phone.tap('Forgot your password?');
  await enterCode(phone, email);
  await phone.field('New password').fill('one to remember');
  await phone.tap('Save password and sign in', 'Settings', 'Sign out');

  await phone.signIn({ email, password: 'one to remember' });
});

test('a slow service shows progress, and an unreachable one a retry that keeps what was typed', async ({ phoneOf }) => {
  const functions = await createFaultProxy('functions');
  const { email } = newcomer();
  const phone = await phoneOf(null, { ports: functions.ports });
  functions.hang();
  await phone.field('E-mail').fill(email);
  await phone.tap('Send me a code');
  await expect(phone.text(/taking longer than usual/)).toBeVisible();

  functions.cut();
  await expect(phone.text(/Can't reach Seenroom/)).toBeVisible();
  await expect(phone.field('E-mail')).toHaveValue(email);

  functions.mend();
  await phone.tap('Try again');
  await expect(phone.text('Check your e-mail')).toBeVisible();
});
