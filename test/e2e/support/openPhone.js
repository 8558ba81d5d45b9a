import { HOST } from '../../../dev/emulators/project.js';
import { TEST_PORTS } from '../../../dev/emulators/testEmulators.js';
import { closeLater } from '../../support/opened.js';

// Finds things as a viewer would, by what they say, and only on the screen in front.
const drive = (page) => {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const button = (name) => role('button', name);
  const text = (words) => page.locator('#phone').getByText(words, { exact: true }).filter({ visible: true });
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  const message = (words) => page.getByRole('article').filter({ has: page.getByText(words, { exact: true }) });
  const tap = async (...names) => {
    for (const name of names) {
      await button(name).click();
    }
  };

  return {
    page,
    role,
    button,
    text,
    field,
    message,
    tap,

    signIn: async ({ email, password }) => {
      await field('E-mail').fill(email);
      await tap('Use a password');
      await field('Password').fill(password);
      await tap('Sign in');
      await role('heading', 'My Shows').waitFor();
    },

    openRoom: async (code = 'S1E1') => {
      await tap(new RegExp(`^Open the ${code} room`));
      await field('Message').waitFor();
    },

    say: async (words) => {
      await field('Message').fill(words);
      await tap('Send');
    },

    chooseFor: async (words, option) => {
      await message(words).getByRole('button', { name: /^Options/ }).click();
      await tap(option);
    },

    // The dev platform hears these events, and its switch keeps its state through a reload.
    setOnline: (online) => page.evaluate((type) => dispatchEvent(new Event(type)), online ? 'online' : 'offline'),
    relaunch: () => page.reload(),
    storage: () => page.evaluate(() => JSON.stringify(sessionStorage)),
  };
};

// A fresh install of the app in a browser of its own, signed in through the real form if a `member` is given.
const openPhone = async (browser, member, { ports = {}, prepare, ...options } = {}) => {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, locale: 'en-GB', ...options });
  closeLater(() => context.close());
  const phone = drive(await context.newPage());
  await prepare?.(phone.page);
  await phone.page.goto(`http://${HOST}:${TEST_PORTS.preview}/?${new URLSearchParams(ports)}`);
  if (member) {
    await phone.signIn(member);
  }
  return phone;
};

export default openPhone;
