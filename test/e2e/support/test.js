import { test as base, expect } from '@playwright/test';
import { forgetCallers } from '../../support/database.js';
import { closeOpened } from '../../support/opened.js';
import openPhone from './openPhone.js';

// `phoneOf(member, options)` opens a phone. An uncaught error on any of them fails the test.
const test = base.extend({
  phoneOf: async ({ browser }, provide) => {
    const uncaught = [];
    await forgetCallers();
    await provide((member, { prepare, ...options } = {}) => openPhone(browser, member, {
      ...options,
      prepare: (page) => {
        page.on('pageerror', (error) => uncaught.push(error.stack));
        return prepare?.(page);
      },
    }));
    await closeOpened();
    expect(uncaught).toEqual([]);
  },

  inRoom: ({ phoneOf }, provide) => provide(async (member, options) => {
    const phone = await phoneOf(member, options);
    await phone.openRoom('S\\d+E\\d+');
    await phone.page.getByRole('article').or(phone.text("It's quiet in here")).first().waitFor();
    return phone;
  }),
});

export default test;
