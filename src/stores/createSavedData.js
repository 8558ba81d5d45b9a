import log from '../utils/log.js';

const FORMAT = 1;
const ACCOUNTS = 'account/';

// The phone holds the data of one account at most.
export const savedAccountId = (storage) => storage.keys().find((key) => key.startsWith(ACCOUNTS))?.split('/')[1];

// One account's share of the phone's storage: named JSON values, each stamped with the format's version.
const createSavedData = (storage, accountId) => {
  const prefix = `${ACCOUNTS}${accountId}/`;
  const keysFrom = (start) => storage.keys().filter((key) => key.startsWith(start));
  let writable = true;

  return {
    // What follows `start` in each saved name that begins with it.
    namesAfter: (start) => keysFrom(prefix + start).map((key) => key.slice((prefix + start).length)),

    // Undefined where nothing is saved, or what is saved does not pass the zod `schema`.
    read: (name, schema) => {
      const text = storage.get(prefix + name);
      if (text === undefined) {
        return undefined;
      }
      try {
        return schema.parse(JSON.parse(text).value);
      } catch {
        log.warn(`The saved "${name}" is damaged and was left out.`);
        return undefined;
      }
    },

    write: (name, value) => {
      if (writable) {
        storage.set(prefix + name, JSON.stringify({ format: FORMAT, value }));
      }
    },

    remove: (name) => storage.remove(prefix + name),

    // Final, so that an answer which arrives after sign-out saves nothing.
    seal: () => {
      writable = false;
    },

    eraseOtherAccounts: () => keysFrom(ACCOUNTS)
      .filter((key) => !key.startsWith(prefix))
      .forEach((key) => storage.remove(key)),
  };
};

export default createSavedData;
