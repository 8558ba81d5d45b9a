import log from '../utils/log.js';

const FORMAT = 1;

// One account's share of the phone's storage: named JSON values, each stamped with the format's version.
const createSavedData = (storage, uid) => {
  const prefix = `account/${uid}/`;
  let writable = true;

  const names = (start = '') => storage.keys()
    .filter((key) => key.startsWith(prefix + start))
    .map((key) => key.slice(prefix.length));

  const remove = (name) => storage.remove(prefix + name);

  return {
    names,
    remove,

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

    // Final, so that an answer which arrives after sign-out saves nothing.
    erase: () => {
      writable = false;
      names().forEach(remove);
    },
  };
};

export default createSavedData;
